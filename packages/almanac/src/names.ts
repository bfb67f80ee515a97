import { AYYAM_I_HA, type BadiDate } from "./badi";
import { type CivilDate, civilYear, dayNumber, MS_PER_DAY } from "./civil-date";

/** Indexed by month number. */
const MONTHS = [
  { name: "Ayyám-i-Há", meaning: "Intercalary Days" },
  { name: "Bahá", meaning: "Splendour" },
  { name: "Jalál", meaning: "Glory" },
  { name: "Jamál", meaning: "Beauty" },
  { name: "‘Aẓamat", meaning: "Grandeur" },
  { name: "Núr", meaning: "Light" },
  { name: "Raḥmat", meaning: "Mercy" },
  { name: "Kalimát", meaning: "Words" },
  { name: "Kamál", meaning: "Perfection" },
  { name: "Asmá’", meaning: "Names" },
  { name: "‘Izzat", meaning: "Might" },
  { name: "Mashíyyat", meaning: "Will" },
  { name: "‘Ilm", meaning: "Knowledge" },
  { name: "Qudrat", meaning: "Power" },
  { name: "Qawl", meaning: "Speech" },
  { name: "Masá’il", meaning: "Questions" },
  { name: "Sharaf", meaning: "Honour" },
  { name: "Sulṭán", meaning: "Sovereignty" },
  { name: "Mulk", meaning: "Dominion" },
  { name: "‘Alá’", meaning: "Loftiness" },
];

// Hermes mislabels Intl's names of months and days, so these are our own.
const WEEKDAYS =
  "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const CIVIL_MONTHS =
  "January February March April May June July August September October November December".split(
    " "
  );

export function monthOf(month: number): { name: string; meaning: string } {
  const names = MONTHS[month];
  if (!names) {
    throw new RangeError(`There is no Badí‘ month ${month}`);
  }
  return names;
}

export const feastName = (month: number) => `Feast of ${monthOf(month).name}`;

/** "7 Sharaf", or "Ayyám-i-Há 5". */
export function formatBadiDay({ month, day }: Omit<BadiDate, "year">): string {
  const { name } = monthOf(month);
  return month === AYYAM_I_HA ? `${name} ${day}` : `${day} ${name}`;
}

/** "7 Sharaf 183", or "Ayyám-i-Há 5, 182". */
export const formatBadi = (date: BadiDate): string =>
  `${formatBadiDay(date)}${date.month === AYYAM_I_HA ? "," : ""} ${date.year}`;

/** The words of a Gregorian date, for a caller to arrange. */
export function civilParts(date: CivilDate) {
  const midnight = new Date(dayNumber(date) * MS_PER_DAY);
  return {
    weekday: WEEKDAYS[midnight.getUTCDay()] ?? "",
    day: midnight.getUTCDate(),
    month: CIVIL_MONTHS[midnight.getUTCMonth()] ?? "",
  };
}

/** "Wednesday 6 January" */
export function formatWithoutYear(date: CivilDate): string {
  const { weekday, day, month } = civilParts(date);
  return `${weekday} ${day} ${month}`;
}

/** "Wednesday 6 January 2027" */
export const formatCivil = (date: CivilDate): string =>
  `${formatWithoutYear(date)} ${civilYear(date)}`;
