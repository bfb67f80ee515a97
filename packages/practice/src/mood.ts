import {
  addDays,
  type CivilDate,
  holyDayOn,
  seasonDayOf,
  sunClocks,
} from "@devotional/almanac";
import { isAfterSunset, localPlace, type MomentAtPlace } from "./nightfall";
import type { DevotionKey } from "./occasion";

export type Mood = "ordinary" | "festive" | "solemn";

/** The mood of the Badí‘ day whose daylight falls on `date`. */
export function moodOf(date: CivilDate): Mood {
  const holyDay = holyDayOn(date);
  if (holyDay) {
    return holyDay.solemn ? "solemn" : "festive";
  }
  const season = seasonDayOf(date);
  return season && season.id !== "fast" ? "festive" : "ordinary";
}

/** An Evening belongs to the Badí‘ day that begins at its sunset. */
export const observedDateOf = ({ date, occasion }: DevotionKey): CivilDate =>
  occasion === "evening" ? addDays(date, 1) : date;

/** The mood turns at sunset, or at 18:00 where the user's own is not known. */
export function moodAt(at: MomentAtPlace): Mood {
  const { date } = at.moment;
  const place = localPlace(at);
  const sunset = place && sunClocks({ date, place }).sunset;
  return moodOf(isAfterSunset(at.moment, sunset) ? addDays(date, 1) : date);
}

/**
 * Whether completing this devotion may celebrate a full day. It may not if it,
 * its date's Evening or the present moment belongs to a solemn day.
 */
export const canCelebrate = (devotion: DevotionKey, at: MomentAtPlace) =>
  ![
    moodOf(observedDateOf(devotion)),
    moodOf(observedDateOf({ ...devotion, occasion: "evening" })),
    moodAt(at),
  ].includes("solemn");
