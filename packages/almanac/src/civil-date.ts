/** A Gregorian date with no time and no zone, written "YYYY-MM-DD". */
export type CivilDate = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

const SHAPE = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH = 28;

export const civilYear = (date: CivilDate) => Number(date.slice(0, 4));

/** Midnight UTC on that date, or null if there is no such date. */
function utcMidnight(text: string): number | null {
  if (!SHAPE.test(text)) {
    return null;
  }
  const year = civilYear(text);
  const month = Number(text.slice(5, 7));
  const day = Number(text.slice(8));
  const midnight = Date.UTC(year, month - 1, day);
  const spillsOver = day > SHORTEST_MONTH && midnight >= Date.UTC(year, month);
  return spillsOver ? null : midnight;
}

export const isCivilDate = (text: string) => utcMidnight(text) !== null;

/** Days since 1 January 1970. */
export function dayNumber(date: CivilDate): number {
  const midnight = utcMidnight(date);
  if (midnight === null) {
    throw new RangeError(`"${date}" is not a date in the form YYYY-MM-DD`);
  }
  return midnight / MS_PER_DAY;
}

export const dateOfDayNumber = (day: number): CivilDate =>
  new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date: CivilDate, days: number): CivilDate =>
  dateOfDayNumber(dayNumber(date) + days);

/** Positive when `to` is the later date. */
export const daysBetween = (from: CivilDate, to: CivilDate) =>
  dayNumber(to) - dayNumber(from);
