import { birthOfTheBabByRule, nawRuzByRule } from "./astronomical-rule";
import {
  type CivilDate,
  civilYear,
  dateOfDayNumber,
  dayNumber,
} from "./civil-date";
import { YEAR_TABLE } from "./year-table";

/** Months are 1 to 19, and 0 is Ayyám-i-Há. */
export interface BadiDate {
  day: number;
  month: number;
  year: number;
}

export type BadiMonth = Omit<BadiDate, "day">;

export const AYYAM_I_HA = 0;
export const MONTH_OF_FASTING = 19;

const MONTH_LENGTH = 19;
const DAYS_BEFORE_AYYAM_I_HA = 18 * MONTH_LENGTH;
/** Year 1 began in 1844. */
const GREGORIAN_LEAD = 1843;

function oncePerYear<T>(compute: (year: number) => T) {
  const known = new Map<number, T>();
  return (year: number): T => {
    let value = known.get(year);
    if (value === undefined) {
      if (!Number.isInteger(year)) {
        throw new RangeError(`${year} is not a Badí‘ year`);
      }
      value = compute(year);
      known.set(year, value);
    }
    return value;
  };
}

/** The day number of Naw-Rúz. The table decides; the rule serves beyond it. */
const startOf = oncePerYear((year) =>
  dayNumber(YEAR_TABLE[year]?.[0] ?? nawRuzByRule(year + GREGORIAN_LEAD))
);

export const birthOfTheBab = oncePerYear(
  (year) =>
    YEAR_TABLE[year]?.[1] ?? birthOfTheBabByRule(dateOfDayNumber(startOf(year)))
);

const startOfFast = (year: number) => startOf(year + 1) - MONTH_LENGTH;

export const daysInMonth = ({ year, month }: BadiMonth): number =>
  month === AYYAM_I_HA
    ? startOfFast(year) - startOf(year) - DAYS_BEFORE_AYYAM_I_HA
    : MONTH_LENGTH;

/** The Badí‘ day whose daylight falls on a date. It began at the sunset before. */
export function toBadi(date: CivilDate): BadiDate {
  const today = dayNumber(date);
  const latest = civilYear(date) - GREGORIAN_LEAD;
  const year = today < startOf(latest) ? latest - 1 : latest;
  const elapsed = today - startOf(year);
  if (elapsed < DAYS_BEFORE_AYYAM_I_HA) {
    return {
      year,
      month: Math.floor(elapsed / MONTH_LENGTH) + 1,
      day: (elapsed % MONTH_LENGTH) + 1,
    };
  }
  const fasted = today - startOfFast(year);
  return fasted < 0
    ? { year, month: AYYAM_I_HA, day: elapsed - DAYS_BEFORE_AYYAM_I_HA + 1 }
    : { year, month: MONTH_OF_FASTING, day: fasted + 1 };
}

function startOfMonth({ year, month }: BadiMonth): number {
  if (month === MONTH_OF_FASTING) {
    return startOfFast(year);
  }
  return month === AYYAM_I_HA
    ? startOf(year) + DAYS_BEFORE_AYYAM_I_HA
    : startOf(year) + (month - 1) * MONTH_LENGTH;
}

const isWhole = (value: number, least: number, most: number) =>
  Number.isInteger(value) && value >= least && value <= most;

export function fromBadi(date: BadiDate): CivilDate {
  const { year, month, day } = date;
  if (
    !(
      isWhole(month, AYYAM_I_HA, MONTH_OF_FASTING) &&
      isWhole(day, 1, daysInMonth(date))
    )
  ) {
    throw new RangeError(`Year ${year} has no day ${day} of month ${month}`);
  }
  return dateOfDayNumber(startOfMonth(date) + day - 1);
}

export const isFastDay = (date: CivilDate) =>
  toBadi(date).month === MONTH_OF_FASTING;

/** The first day of each month. Ayyám-i-Há is not a month and has no Feast. */
export function isFeastDay(date: CivilDate): boolean {
  const { month, day } = toBadi(date);
  return day === 1 && month !== AYYAM_I_HA;
}
