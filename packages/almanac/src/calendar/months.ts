import {
  AYYAM_I_HA,
  type BadiDate,
  type BadiMonth,
  daysInMonth,
  fromBadi,
  isFastDay,
  isFeastDay,
  MONTH_OF_FASTING,
  toBadi,
} from "../badi";
import { type CivilDate, civilYear, isCivilDate } from "../civil-date";
import { type HolyDay, holyDayOn } from "../holy-days";
import { monthOf } from "../names";

/** Ayyám-i-Há comes between the eighteenth month and the last. */
const MONTH_ORDER = [
  ...Array.from({ length: 18 }, (_, at) => at + 1),
  AYYAM_I_HA,
  MONTH_OF_FASTING,
];

const LAST_YEAR = 1000;

/** For what a link asks to see: the calendar shows the years 1 to 1000. */
export const isCalendarYear = (year: number) =>
  Number.isInteger(year) && year >= 1 && year <= LAST_YEAR;

export const isCalendarDate = (text: string) =>
  isCivilDate(text) &&
  // A rough test first, since the astronomy is not meant for far centuries.
  Math.abs(civilYear(text) - 2000) < LAST_YEAR &&
  isCalendarYear(toBadi(text).year);

export interface CalendarDay {
  badi: BadiDate;
  date: CivilDate;
  holyDay: HolyDay | null;
  isFast: boolean;
  isFeast: boolean;
}

export interface CalendarMonth extends BadiMonth {
  days: CalendarDay[];
  first: CivilDate;
  last: CivilDate;
  meaning: string;
  name: string;
}

export const calendarDay = (date: CivilDate): CalendarDay => ({
  date,
  badi: toBadi(date),
  holyDay: holyDayOn(date),
  isFast: isFastDay(date),
  isFeast: isFeastDay(date),
});

export function calendarMonth({ year, month }: BadiMonth): CalendarMonth {
  const length = daysInMonth({ year, month });
  const dateOf = (day: number) => fromBadi({ year, month, day });
  return {
    year,
    month,
    ...monthOf(month),
    first: dateOf(1),
    last: dateOf(length),
    days: Array.from({ length }, (_, at) => calendarDay(dateOf(at + 1))),
  };
}

export const calendarYear = (year: number): CalendarMonth[] =>
  MONTH_ORDER.map((month) => calendarMonth({ year, month }));

/** Ayyám-i-Há counts as one step. */
export function shiftMonth(from: BadiMonth, steps: number): BadiMonth {
  const position = MONTH_ORDER.indexOf(from.month) + steps;
  return {
    year: from.year + Math.floor(position / MONTH_ORDER.length),
    month: MONTH_ORDER.at(position % MONTH_ORDER.length) ?? from.month,
  };
}
