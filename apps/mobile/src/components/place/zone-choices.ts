import { clockIn, isKnownZone, MS_PER_DAY } from "@devotional/almanac";
import type { City } from "@devotional/library";
import type { Moment } from "@devotional/practice";

export interface ZoneChoice extends Pick<City, "zone" | "utcOffsetMinutes"> {
  description: string;
  /** "HH:mm" there now. */
  time: string;
}

/** Some neighbours change their clocks only two days apart. */
const FINE_STEP_DAYS = 2;
const COARSE_STEP_DAYS = 28;

const offsetAt = (instant: Date, zone: string) =>
  clockIn({ instant, zone }).utcOffsetMinutes;

const yearFrom = (start: Date, stepDays: number) =>
  Array.from(
    { length: Math.ceil(366 / stepDays) },
    (_, step) => new Date(start.getTime() + step * stepDays * MS_PER_DAY)
  );

/**
 * Coordinates carry no zone. It is settled only if the phone and the nearest
 * town agree all year; otherwise the user picks from those and the neighbours'.
 */
export function zoneChoices(nearby: City[], moment: Moment): ZoneChoice[] {
  const { instant } = moment;
  const agreeAllYear = (a: { zone: string }, b: { zone: string }) =>
    a.zone === b.zone ||
    yearFrom(instant, FINE_STEP_DAYS).every(
      (day) => offsetAt(day, a.zone) === offsetAt(day, b.zone)
    );
  const phone = { ...moment, name: "This device’s clock" };
  const towns = nearby
    .filter(({ zone }) => isKnownZone(zone))
    .map((city) => ({ ...city, name: `As in ${city.name}` }));
  const [nearest = phone, ...others] = towns;
  const candidates = agreeAllYear(nearest, phone)
    ? [nearest]
    : [nearest, phone, ...others];

  return candidates
    .filter(
      (one) => candidates.find((other) => agreeAllYear(one, other)) === one
    )
    .map(({ name, zone, utcOffsetMinutes }) => {
      const offsets = yearFrom(instant, COARSE_STEP_DAYS).map((day) =>
        offsetAt(day, zone)
      );
      const rule =
        new Set(offsets).size > 1 ? "with summer time" : "the same all year";
      const { time } = clockIn({ instant, zone });
      return { zone, utcOffsetMinutes, time, description: `${name}, ${rule}` };
    });
}
