import {
  type CivilDate,
  clockIn,
  daysBetween,
  fixedZone,
} from "@devotional/almanac";
import { type Moment, type Occasion, wakingDate } from "./occasion";

/** On a flight this far east, a whole date can pass in the air. */
const LOST_DATE_MINUTES = 8 * 60;
/** A flight west can leave a log dated tomorrow. A later one came from a wrong clock, and waits for its date. */
const TOMORROW = 1;

/**
 * A log, which may stand for the whole run of kept dates that it ends. The app
 * has SQLite group them so, and never walks through years of dates.
 */
export interface StreakLog {
  /** The run's length; 1 if absent. */
  days?: number;
  /** The easternmost UTC offset on the run's first date. */
  firstOffset?: number;
  localDate: CivilDate;
  occasion?: Occasion;
  /** For a run, the westernmost on its last date. */
  utcOffsetMinutes: number;
}

/** A log's first and last dates, in days from today, with the offset at each. */
function endsOf(log: StreakLog, today: CivilDate) {
  const { utcOffsetMinutes: offset, days = 1, firstOffset = offset } = log;
  const day = daysBetween(today, log.localDate);
  return {
    first: { day: day - days + 1, offset: firstOffset },
    last: { day, offset },
  };
}

const newestFirst = (a: StreakLog, b: StreakLog) =>
  Number(a.localDate < b.localDate) - Number(a.localDate > b.localDate) ||
  a.utcOffsetMinutes - b.utcOffsetMinutes;

/** Counts kept dates backwards until one was missed. */
export function streakOn(input: {
  logs: StreakLog[];
  /** "HH:mm" on the phone's clock; midday if absent. */
  time?: string;
  today: CivilDate;
  utcOffsetMinutes: number;
}): { count: number } {
  const { logs, today, time = "12:00", utcOffsetMinutes } = input;
  const notYetMissed = daysBetween(today, wakingDate({ date: today, time }));

  let count = 0;
  let latestUncounted = TOMORROW;
  let next = { day: notYetMissed, offset: utcOffsetMinutes };
  for (const log of [...logs].sort(newestFirst)) {
    const { first, last } = endsOf(log, today);
    const missed = next.day - last.day - 1;
    const hasFlownEast = next.offset - last.offset >= LOST_DATE_MINUTES;
    if (missed > (hasFlownEast ? 1 : 0)) {
      break;
    }
    if (first.day <= latestUncounted) {
      count += Math.min(last.day, latestUncounted) - first.day + 1;
      latestUncounted = first.day - 1;
    }
    if (first.day <= notYetMissed) {
      next = first;
    }
  }
  return { count };
}

/** `runs` must not share a date. */
export const countKeptDays = (runs: StreakLog[], today: CivilDate): number =>
  runs.reduce((sum, { localDate, days = 1 }) => {
    const waiting =
      localDate > today ? daysBetween(today, localDate) - TOMORROW : 0;
    return sum + Math.max(0, days - waiting);
  }, 0);

/**
 * The UTC offset to store with a devotion. One recorded afterwards takes that of
 * the nearest kept date, or today's, so it stays on its own side of a flight.
 */
export function offsetToRecord(input: {
  date: CivilDate;
  logs: StreakLog[];
  moment: Moment;
}): number {
  const { date, logs, moment } = input;
  const present = moment.utcOffsetMinutes;
  const hasEndedAt = (offset: number) =>
    date < wakingDate(clockIn({ ...moment, zone: fixedZone(offset) }));
  if (!hasEndedAt(present)) {
    return present;
  }
  let nearest = { day: daysBetween(date, moment.date), offset: present };
  for (const end of logs.flatMap((log) => Object.values(endsOf(log, date)))) {
    const closerBy = Math.abs(nearest.day) - Math.abs(end.day);
    if (closerBy > 0 || (closerBy === 0 && end.day < nearest.day)) {
      nearest = end;
    }
  }
  // Where the date is still running, the log would claim to have been prayed now.
  return hasEndedAt(nearest.offset) ? nearest.offset : present;
}
