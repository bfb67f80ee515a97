import { type CivilDate, dayNumber } from "@devotional/almanac";
import type { Completion } from "./occasion";

interface KeptDay {
  devotions: number;
  /** The extremes of the UTC offsets at which they were completed. */
  east: number;
  west: number;
}

/** By day number. */
export type KeptDays = ReadonlyMap<number, KeptDay>;

/** The one pass over years of logs, which the streak, the month and the widgets share. */
export function keptDaysOf(logs: Completion[]): KeptDays {
  const days = new Map<number, KeptDay>();
  let date: CivilDate | undefined;
  let day = 0;
  for (const { localDate, utcOffsetMinutes: offset } of logs) {
    // A day's two logs are usually neighbours.
    if (localDate !== date) {
      date = localDate;
      day = dayNumber(date);
    }
    const known = days.get(day);
    if (known) {
      known.devotions += 1;
      known.east = Math.max(known.east, offset);
      known.west = Math.min(known.west, offset);
    } else {
      days.set(day, { devotions: 1, east: offset, west: offset });
    }
  }
  return days;
}
