import {
  addDays,
  type CivilDate,
  daysBetween,
  fromBadi,
} from "@devotional/almanac";

/** The civil dates of a Badí‘ year, from Naw-Rúz to the last day of the Fast. */
export function datesOfYear(year: number): CivilDate[] {
  const first = fromBadi({ year, month: 1, day: 1 });
  const next = fromBadi({ year: year + 1, month: 1, day: 1 });
  return Array.from({ length: daysBetween(first, next) }, (_, day) =>
    addDays(first, day)
  );
}
