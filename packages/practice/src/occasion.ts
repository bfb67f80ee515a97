import { addDays, type CivilDate, type Clock } from "@devotional/almanac";

export type Occasion = "morning" | "evening";

/** What the rules need to know of a completed devotion. */
export interface Completion {
  localDate: CivilDate;
  occasion: Occasion;
  utcOffsetMinutes: number;
}

/** An instant, and what the phone's clock shows at it. */
export interface Moment extends Clock {
  instant: Date;
  zone: string;
}

type ClockFace = Pick<Clock, "date" | "time">;

/** Until this hour, the night still belongs to the date before. */
const NIGHT_ENDS = "03:00";

export const isCompleted = (at: {
  logs: Completion[];
  date: CivilDate;
  occasion: Occasion;
}): boolean =>
  at.logs.some(
    (log) => log.localDate === at.date && log.occasion === at.occasion
  );

/**
 * Whether a devotion of `date` can still be completed. Tomorrow's can: it was
 * today's when it was opened, before a flight west.
 */
export function stillCounts({
  date,
  clock,
}: {
  date: CivilDate;
  clock: ClockFace;
}): boolean {
  if (date === addDays(clock.date, -1)) {
    return clock.time < NIGHT_ENDS;
  }
  return date === clock.date || date === addDays(clock.date, 1);
}

/** The date of last night's Evening, while it is open and not yet done. */
export function openLastNight({
  logs,
  clock,
}: {
  logs: Completion[];
  clock: ClockFace;
}): CivilDate | null {
  const date = addDays(clock.date, -1);
  return stillCounts({ date, clock }) &&
    !isCompleted({ logs, date, occasion: "evening" })
    ? date
    : null;
}

const minutesOf = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The occasion whose chosen time is nearer. */
export function occasionAt(at: {
  time: string;
  morningTime: string;
  eveningTime: string;
}): Occasion {
  // Counted from the night's end, so that an Evening at 00:30 is a late one.
  const intoDay = (time: string) =>
    minutesOf(time) + (time < NIGHT_ENDS ? 24 * 60 : 0);
  const away = (time: string) => Math.abs(intoDay(time) - minutesOf(at.time));
  return away(at.morningTime) <= away(at.eveningTime) ? "morning" : "evening";
}
