import type { HolyDayId } from "@devotional/almanac";
import { MONTH_THEMES } from "./rules";
import type { Season, Theme } from "./tags";

/** A day to be filled: a day index, or a Holy Day. */
export interface Day {
  /** The indexes it can fall on; several only for the Twin Birthdays. */
  earliest: number;
  holyDay: HolyDayId | null;
  latest: number;
  leaning: Theme[];
  /** Whose texts it takes, the most particular first; none on an ordinary day. */
  seasons: Season[];
}

export const DAY_COUNT = 366;
const MONTH_LENGTH = 19;
const AYYAM_I_HA = 342;
const FIFTH_OF_AYYAM_I_HA = 346;
const FAST = 347;

const indexOf = (month: number, day: number) =>
  (month - 1) * MONTH_LENGTH + day - 1;

const RIDVAN = { first: indexOf(2, 13), last: indexOf(3, 5) };
const FIXED_HOLY_DAYS = new Map<number, HolyDayId>([
  [indexOf(1, 1), "naw-ruz"],
  [RIDVAN.first, "ridvan-first"],
  [indexOf(3, 2), "ridvan-ninth"],
  [RIDVAN.last, "ridvan-twelfth"],
  [indexOf(4, 8), "declaration-of-the-bab"],
  [indexOf(4, 13), "ascension-of-bahaullah"],
  [indexOf(6, 17), "martyrdom-of-the-bab"],
  [indexOf(14, 4), "day-of-the-covenant"],
  [indexOf(14, 6), "ascension-of-abdul-baha"],
]);
const TWIN_BIRTHDAYS: HolyDayId[] = ["birth-of-the-bab", "birth-of-bahaullah"];
const BIRTHDAY_SPAN = { earliest: indexOf(11, 18), latest: indexOf(13, 12) };

function monthAt(index: number): number {
  if (index < AYYAM_I_HA) {
    return Math.floor(index / MONTH_LENGTH) + 1;
  }
  return index < FAST ? 0 : MONTH_LENGTH;
}

function seasonsAt(index: number): Season[] {
  if (index >= FAST) {
    return index === FAST ? ["fast-first-day", "fast"] : ["fast"];
  }
  if (index >= AYYAM_I_HA) {
    return index === AYYAM_I_HA
      ? ["ayyam-i-ha-first-day", "ayyam-i-ha"]
      : ["ayyam-i-ha"];
  }
  return index > RIDVAN.first && index < RIDVAN.last ? ["ridvan"] : [];
}

function dayAt(index: number): Day {
  const holyDay = FIXED_HOLY_DAYS.get(index) ?? null;
  return {
    earliest: index,
    latest: index,
    holyDay,
    seasons: holyDay ? [holyDay] : seasonsAt(index),
    leaning: holyDay ? [] : (MONTH_THEMES[monthAt(index)] ?? []),
  };
}

export const DAYS: Day[] = [
  ...Array.from({ length: DAY_COUNT }, (_, index) => dayAt(index)),
  ...TWIN_BIRTHDAYS.map((holyDay) => ({
    ...BIRTHDAY_SPAN,
    holyDay,
    seasons: [holyDay],
    leaning: [],
  })),
];

/** Days from one index on to another, in a year with four days of Ayyám-i-Há. */
function daysForward(from: number, to: number): number {
  const span = (to - from + DAY_COUNT) % DAY_COUNT;
  const toSkipped = (FIFTH_OF_AYYAM_I_HA - from + DAY_COUNT) % DAY_COUNT;
  return toSkipped > 0 && toSkipped < span ? span - 1 : span;
}

/** The closest that two days ever come, across the turn of the year too. */
export function gapBetween(one: Day, other: Day): number {
  if (one === other) {
    return 0;
  }
  if (one.earliest <= other.latest && other.earliest <= one.latest) {
    return 1;
  }
  return Math.min(
    daysForward(one.latest, other.earliest),
    daysForward(other.latest, one.earliest)
  );
}
