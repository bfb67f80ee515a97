import {
  AYYAM_I_HA,
  addDays,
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

const planDayOf = (
  date: CivilDate
): { dayIndex: number; holyDayId: HolyDayId | null } => ({
  dayIndex: dayIndexOf(date),
  holyDayId: holyDayOn(date)?.id ?? null,
});

/** What selects a date's texts. Its Evening is that of the Badí‘ day that begins at sunset. */
export const devotionDayOf = (date: CivilDate) => ({
  ...planDayOf(date),
  evening: planDayOf(addDays(date, 1)),
});

/**
 * Entries store their question's id, so an id's words never change. Ids 0 to
 * 365 are day indexes, and any other question is added here.
 */
export const ADDED_QUESTION_IDS = {
  "birth-of-the-bab": 366,
  "birth-of-bahaullah": 367,
  "day-215": 368,
  "self-account": 369,
};

export const QUESTION_COUNT =
  Math.max(...Object.values(ADDED_QUESTION_IDS)) + 1;

/** The evening's prompt to bring oneself to account, and the verse that asks it. */
export const SELF_ACCOUNT = {
  questionId: ADDED_QUESTION_IDS["self-account"],
  reference: "hidden-words.arabic-31",
};

/** The journal's question for a date. A fixed Holy Day's own stands at its index. */
export function questionIdOf(date: CivilDate): number {
  const { dayIndex, holyDayId } = planDayOf(date);
  const added: Record<string, number> = ADDED_QUESTION_IDS;
  return added[holyDayId ?? `day-${dayIndex}`] ?? dayIndex;
}
