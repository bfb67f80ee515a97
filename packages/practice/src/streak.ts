import { type CivilDate, dayNumber } from "@devotional/almanac";
import type { Completion } from "./occasion";

/** A move east by this much crosses the date line, where a date can vanish. */
const DATE_LINE_MINUTES = 12 * 60;

interface Offsets {
  east: number;
  west: number;
}

function offsetsByDay(logs: Completion[]): Map<number, Offsets> {
  const days = new Map<number, Offsets>();
  let date: CivilDate | undefined;
  let day = 0;
  for (const { localDate, utcOffsetMinutes: offset } of logs) {
    // A day's two logs are usually neighbours, and years of them are read at start-up.
    if (localDate !== date) {
      date = localDate;
      day = dayNumber(date);
    }
    const known = days.get(day);
    if (known) {
      known.east = Math.max(known.east, offset);
      known.west = Math.min(known.west, offset);
    } else {
      days.set(day, { east: offset, west: offset });
    }
  }
  return days;
}

/**
 * Counts kept dates backwards until one was missed. It starts at tomorrow, where
 * a flight west can leave a log; anything later came from a wrong clock.
 */
export function streakOn(input: {
  logs: Completion[];
  today: CivilDate;
  utcOffsetMinutes: number;
}): { count: number } {
  const kept = offsetsByDay(input.logs);
  const today = dayNumber(input.today);

  const vanished = (day: number) => {
    const before = kept.get(day - 1);
    const after =
      kept.get(day + 1)?.east ??
      (day + 1 === today ? input.utcOffsetMinutes : undefined);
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
      return { count };
    }
  }
}
