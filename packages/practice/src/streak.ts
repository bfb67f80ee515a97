import { addDays, type CivilDate, daysBetween } from "@devotional/almanac";
import { type Completion, wakingDate } from "./occasion";

/** On a flight this far east, a whole date can pass in the air. */
const LOST_DATE_MINUTES = 8 * 60;

/**
 * Consecutive kept dates. The app has SQLite find these, so that no rule walks
 * through years of logs.
 */
export interface KeptRun {
  days: number;
  first: CivilDate;
  /** The easternmost UTC offset among the first date's logs. */
  firstOffset: number;
  last: CivilDate;
  /** The westernmost among the last date's. */
  lastOffset: number;
}

interface Now {
  /** "HH:mm" on the phone's clock; midday if absent. */
  time?: string;
  today: CivilDate;
  utcOffsetMinutes: number;
}

export function keptRunsOf(logs: Completion[]): KeptRun[] {
  const offsetsByDate = new Map<CivilDate, number[]>();
  for (const { localDate, utcOffsetMinutes } of logs) {
    const others = offsetsByDate.get(localDate) ?? [];
    offsetsByDate.set(localDate, [...others, utcOffsetMinutes]);
  }
  const runs: KeptRun[] = [];
  for (const [date, offsets] of [...offsetsByDate].sort(([a], [b]) =>
    a < b ? -1 : 1
  )) {
    const run = runs.at(-1);
    const end = { last: date, lastOffset: Math.min(...offsets) };
    if (run && daysBetween(run.last, date) === 1) {
      Object.assign(run, end, { days: run.days + 1 });
    } else {
      const firstOffset = Math.max(...offsets);
      runs.push({ ...end, days: 1, first: date, firstOffset });
    }
  }
  return runs;
}

/**
 * A run's days up to tomorrow, where a flight west can leave a log. Later ones
 * came from a wrong clock, and wait for their date.
 */
const daysUntil = (tomorrow: CivilDate, { first, last, days }: KeptRun) =>
  last <= tomorrow ? days : Math.max(0, daysBetween(first, tomorrow) + 1);

/** Counts kept dates backwards until one was missed. `runs` are in date order. */
export function streakOn(
  input: Now & ({ logs: Completion[] } | { runs: KeptRun[] })
): { count: number } {
  const { today, time = "12:00", utcOffsetMinutes } = input;
  const runs = "runs" in input ? input.runs : keptRunsOf(input.logs);
  const tomorrow = addDays(today, 1);
  const notYetMissed = wakingDate({ date: today, time });

  let count = 0;
  let next = { first: notYetMissed, firstOffset: utcOffsetMinutes };
  for (let at = runs.length - 1; at >= 0; at -= 1) {
    const run = runs[at] as KeptRun;
    const missed = daysBetween(run.last, next.first) - 1;
    const hasFlownEast = next.firstOffset - run.lastOffset >= LOST_DATE_MINUTES;
    if (missed > (hasFlownEast ? 1 : 0)) {
      break;
    }
    count += daysUntil(tomorrow, run);
    if (run.first <= notYetMissed) {
      next = run;
    }
  }
  return { count };
}

export function countKeptDays(runs: KeptRun[], today: CivilDate): number {
  const tomorrow = addDays(today, 1);
  return runs.reduce((sum, run) => sum + daysUntil(tomorrow, run), 0);
}
