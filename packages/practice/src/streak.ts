import { type CivilDate, dayNumber } from "@devotional/almanac";
import { type KeptDays, keptDaysOf } from "./kept-days";
import type { Completion } from "./occasion";

/** A move east by this much crosses the date line, where a date can vanish. */
const DATE_LINE_MINUTES = 12 * 60;

interface Now {
  today: CivilDate;
  utcOffsetMinutes: number;
}

/**
 * Counts kept dates backwards until one was missed. It starts at tomorrow, where
 * a flight west can leave a log; anything later came from a wrong clock.
 */
export function countStreak(kept: KeptDays, now: Now): number {
  const today = dayNumber(now.today);

  const vanished = (day: number) => {
    const before = kept.get(day - 1);
    const after =
      kept.get(day + 1)?.east ??
      (day + 1 === today ? now.utcOffsetMinutes : undefined);
    return (
      before !== undefined &&
      after !== undefined &&
      after - before.west >= DATE_LINE_MINUTES
    );
  };

  let count = 0;
  for (let day = today + 1; ; day -= 1) {
    if (kept.has(day)) {
      count += 1;
    } else if (day < today && !vanished(day)) {
      return count;
    }
  }
}

export const streakOn = ({
  logs,
  ...now
}: Now & { logs: Completion[] }): { count: number } => ({
  count: countStreak(keptDaysOf(logs), now),
});
