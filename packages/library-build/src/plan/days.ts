import type { HolyDayId } from "@devotional/almanac";
import { MONTHS } from "./rules";
import type { Season, Theme } from "./tags";

/** A Badí‘ day to be filled, from its eve to its sunset: a day index, or a Holy Day. */
export interface Day {
  /** The indexes it can fall on; several only for the Twin Birthdays. */
  earliest: number;
  holyDay: HolyDayId | null;
  /** False where a Birthday may take its place, or the year may skip it. */
  isInEveryYear: boolean;
  latest: number;
  monthThemes: Theme[];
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
    const feast: Season[] = index === FAST ? ["feast-19"] : [];
    return [...feast, `fast-${index - FAST + 1}`, "fast"];
  }
  if (index >= AYYAM_I_HA) {
    return [`ayyam-i-ha-${index - AYYAM_I_HA + 1}`, "ayyam-i-ha"];
  }
  if (index % MONTH_LENGTH === 0) {
    return [`feast-${monthAt(index)}`];
  }
  return index > RIDVAN.first && index < RIDVAN.last ? ["ridvan"] : [];
}

function dayAt(index: number): Day {
  const holyDay = FIXED_HOLY_DAYS.get(index) ?? null;
  return {
    earliest: index,
    latest: index,
    holyDay,
    isInEveryYear:
      index !== FIFTH_OF_AYYAM_I_HA &&
      (index < BIRTHDAY_SPAN.earliest || index > BIRTHDAY_SPAN.latest),
    seasons: holyDay ? [holyDay] : seasonsAt(index),
    monthThemes: holyDay ? [] : (MONTHS[monthAt(index) - 1]?.themes ?? []),
  };
}

export const DAYS: Day[] = [
  ...Array.from({ length: DAY_COUNT }, (_, index) => dayAt(index)),
  ...TWIN_BIRTHDAYS.map((holyDay) => ({
    ...BIRTHDAY_SPAN,
    holyDay,
    isInEveryYear: true,
    seasons: [holyDay],
    monthThemes: [],
  })),
];

/** Days from one index on to another, in a year with four days of Ayyám-i-Há. */
function daysForward(from: number, to: number): number {
  const span = (to - from + DAY_COUNT) % DAY_COUNT;
  const toSkipped = (FIFTH_OF_AYYAM_I_HA - from + DAY_COUNT) % DAY_COUNT;
  return toSkipped > 0 && toSkipped < span ? span - 1 : span;
}

interface Time {
  day: Day;
  isEvening: boolean;
}

/**
 * The fewest civil dates that ever lie between two times, across the turn of
 * the year too; none within one Badí‘ day. An evening falls on its day's eve.
 */
export function gapBetween(one: Time, other: Time): number {
  const [from, to] = [one.day, other.day];
  if (from === to) {
    return 0;
  }
  const shift = Number(one.isEvening) - Number(other.isEvening);
  if (from.earliest <= to.latest && to.earliest <= from.latest) {
    return shift === 0 ? 1 : 0;
  }
  return Math.min(
    daysForward(from.latest, to.earliest) + shift,
    daysForward(to.latest, from.earliest) - shift
  );
}
