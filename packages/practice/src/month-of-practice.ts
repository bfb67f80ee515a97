import {
  addDays,
  type CivilDate,
  dayNumber,
  daysInMonth,
  toBadi,
} from "@devotional/almanac";
import type { KeptDays } from "./kept-days";

export interface PracticeDay {
  date: CivilDate;
  state: "open" | "kept" | "full";
}

const STATES = ["open", "kept", "full"] as const;

/** The current Badí‘ month day by day, and every day ever kept. */
export function monthOfPractice({
  kept,
  today,
}: {
  kept: KeptDays;
  today: CivilDate;
}): { days: PracticeDay[]; totalKept: number } {
  // As in the streak, a log from a wrong clock waits for its date.
  const tomorrow = dayNumber(today) + 1;
  const isDue = (day: number) => day <= tomorrow;
  const badi = toBadi(today);
  const days = Array.from({ length: daysInMonth(badi) }, (_, index) => {
    const date = addDays(today, index + 1 - badi.day);
    const day = dayNumber(date);
    const devotions = isDue(day) ? (kept.get(day)?.devotions ?? 0) : 0;
    return { date, state: STATES[devotions] ?? "full" };
  });
  return { days, totalKept: [...kept.keys()].filter(isDue).length };
}
