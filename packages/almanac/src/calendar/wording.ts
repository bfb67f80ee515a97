import { AYYAM_I_HA, fromBadi } from "../badi";
import { type CivilDate, civilYear } from "../civil-date";
import { civilParts, feastName } from "../names";
import { CLOCK_DAY } from "../sun";
import { formatTime, type HourCycle } from "../time-of-day";
import type { CalendarDay } from "./months";

const FIRST_FIXED_YEAR = 172;
const LAST_FIXED_YEAR = 221;

/** For small spaces: "Wed", 6, "Jan". */
export function shortParts(date: CivilDate) {
  const { weekday, day, month } = civilParts(date);
  return { weekday: weekday.slice(0, 3), day, month: month.slice(0, 3) };
}

/** "Wed 6 Jan" */
export function formatShort(date: CivilDate): string {
  const { weekday, day, month } = shortParts(date);
  return `${weekday} ${day} ${month}`;
}

/** "2–20 Mar 2027", "26 Feb – 1 Mar 2027" or "31 Dec 2026 – 18 Jan 2027" */
export function formatSpan(span: {
  first: CivilDate;
  last: CivilDate;
}): string {
  const first = { ...shortParts(span.first), year: civilYear(span.first) };
  const last = { ...shortParts(span.last), year: civilYear(span.last) };
  const end = `${last.day} ${last.month} ${last.year}`;
  if (first.year !== last.year) {
    return `${first.day} ${first.month} ${first.year} – ${end}`;
  }
  return first.month === last.month
    ? `${first.day}–${end}`
    : `${first.day} ${first.month} – ${end}`;
}

/** "2026–2027" */
export function gregorianYearsOf(year: number): string {
  const first = civilYear(fromBadi({ year, month: 1, day: 1 }));
  return `${first}–${first + 1}`;
}

/** What a day is kept as, the most important first. */
export const observancesOf = (day: CalendarDay): string[] =>
  [
    day.holyDay?.name,
    day.isFeast && feastName(day.badi.month),
    day.isFast && "Day of fasting",
    day.badi.month === AYYAM_I_HA && "Intercalary Day",
  ].filter((name) => typeof name === "string");

/** A caution for years whose dates the Bahá’í World Centre has not published. */
export function cautionFor(year: number): string | null {
  if (year < FIRST_FIXED_YEAR) {
    return `Computed by the rule in use since ${FIRST_FIXED_YEAR} B.E. (2015). The dates kept at the time may differ.`;
  }
  return year > LAST_FIXED_YEAR
    ? `Computed. Dates after ${LAST_FIXED_YEAR} B.E. have yet to be fixed by the Universal House of Justice.`
    : null;
}

export const FAST_EXEMPTIONS = {
  reference: "aqdas.note-31.1",
  citation: "The Kitáb-i-Aqdas, note 31",
};

export const NO_SUN = "No sunrise/sunset";

export function clockRule(hourCycle: HourCycle): string {
  const hours = [CLOCK_DAY.begins, CLOCK_DAY.ends]
    .map((time) => formatTime(time, hourCycle))
    .join("–");
  return `Where the sun does not rise and set, the clock is followed instead: ${hours}. Your National Spiritual Assembly can advise on local practice.`;
}
