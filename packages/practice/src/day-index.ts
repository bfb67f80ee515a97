import {
  AYYAM_I_HA,
  type CivilDate,
  type HolyDayId,
  holyDayOn,
  MONTH_OF_FASTING,
  toBadi,
} from "@devotional/almanac";

const DAYS_IN_MONTH = 19;
const FIRST_OF_AYYAM_I_HA = 18 * DAYS_IN_MONTH;
/** A four-day Ayyám-i-Há skips an index, so the Fast's readings stay in the Fast. */
const FIRST_OF_FAST = FIRST_OF_AYYAM_I_HA + 5;

/** The date's place, 0 to 365, in the year's round of readings. */
export function dayIndexOf(date: CivilDate): number {
  const { month, day } = toBadi(date);
  if (month === AYYAM_I_HA) {
    return FIRST_OF_AYYAM_I_HA + day - 1;
  }
  if (month === MONTH_OF_FASTING) {
    return FIRST_OF_FAST + day - 1;
  }
  return (month - 1) * DAYS_IN_MONTH + day - 1;
}

/** What selects a date's passage and devotions; a Holy Day has its own. */
export const devotionDayOf = (
  date: CivilDate
): { dayIndex: number; holyDayId: HolyDayId | null } => ({
  dayIndex: dayIndexOf(date),
  holyDayId: holyDayOn(date)?.id ?? null,
});
