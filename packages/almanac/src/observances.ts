import {
  AYYAM_I_HA,
  daysInMonth,
  fromBadi,
  isFeastDay,
  MONTH_OF_FASTING,
  toBadi,
} from "./badi";
import { type CivilDate, daysBetween } from "./civil-date";
import { firstDayOfRidvan, holyDaysOf } from "./holy-days";
import { feastName } from "./names";

const DAYS_OF_RIDVAN = 12;

/** "Feast of Jalál", or null on any day but a month's first. */
export const feastOn = (date: CivilDate): string | null =>
  isFeastDay(date) ? feastName(toBadi(date).month) : null;

export const feastsOf = (year: number) =>
  Array.from({ length: MONTH_OF_FASTING }, (_, at) => {
    const month = at + 1;
    return {
      month,
      name: feastName(month),
      date: fromBadi({ year, month, day: 1 }),
    };
  });

export interface Observance {
  date: CivilDate;
  kind: "holyDay" | "feast";
  name: string;
  workSuspended: boolean;
}

const observancesIn = (year: number): Observance[] => [
  ...holyDaysOf(year).map((day) => ({ ...day, kind: "holyDay" as const })),
  ...feastsOf(year).map((day) => ({
    ...day,
    kind: "feast" as const,
    workSuspended: false,
  })),
];

/**
 * At least a year of Holy Days and Feasts on or after a date, soonest first.
 * Naw-Rúz comes before the Feast that shares its day.
 */
export function observancesFrom(first: CivilDate): Observance[] {
  const { year } = toBadi(first);
  return [year, year + 1]
    .flatMap(observancesIn)
    .filter(({ date }) => date >= first)
    .sort(
      (a, b) =>
        daysBetween(b.date, a.date) ||
        Number(a.kind === "feast") - Number(b.kind === "feast")
    );
}

export interface SeasonDay {
  /** Counted from 1. */
  day: number;
  id: "ridvan" | "ayyam-i-ha" | "fast";
  length: number;
  name: string;
}

/** Which day of Riḍván, Ayyám-i-Há or the Fast a date is, if any. */
export function seasonDayOf(date: CivilDate): SeasonDay | null {
  const badi = toBadi(date);
  const inMonth = { day: badi.day, length: daysInMonth(badi) };
  if (badi.month === AYYAM_I_HA) {
    return { ...inMonth, id: "ayyam-i-ha", name: "Ayyám-i-Há" };
  }
  if (badi.month === MONTH_OF_FASTING) {
    return { ...inMonth, id: "fast", name: "The Fast" };
  }
  const day = daysBetween(firstDayOfRidvan(badi.year), date) + 1;
  return day >= 1 && day <= DAYS_OF_RIDVAN
    ? { day, length: DAYS_OF_RIDVAN, id: "ridvan", name: "Riḍván" }
    : null;
}

/** "Riḍván, day 3 of 12" */
export const formatSeasonDay = ({ name, day, length }: SeasonDay) =>
  `${name}, day ${day} of ${length}`;
