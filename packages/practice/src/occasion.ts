import {
  addDays,
  type CivilDate,
  type Clock,
  clockIn,
  fixedZone,
  parseTime,
} from "@devotional/almanac";

export type Occasion = "morning" | "evening";

export interface DevotionKey {
  date: CivilDate;
  occasion: Occasion;
}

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
export type Logs = Pick<Completion, "localDate" | "occasion">[];

interface DevotionTimes {
  eveningTime: string;
  morningTime: string;
}

/** Until this hour, the night still belongs to the date before. */
export const NIGHT_ENDS = "03:00";

/** The date whose day or night it is: yesterday's, until 03:00. */
export const wakingDate = ({ date, time }: ClockFace): CivilDate =>
  time < NIGHT_ENDS ? addDays(date, -1) : date;

/** The date that a bare "Morning" or "Evening" means: until 03:00, an Evening is last night's. */
export const devotionDateAt = (
  occasion: Occasion,
  clock: ClockFace
): CivilDate => (occasion === "evening" ? wakingDate(clock) : clock.date);

export const isCompleted = (at: {
  logs: Logs;
  date: CivilDate;
  occasion: Occasion;
}): boolean =>
  at.logs.some(
    (log) => log.localDate === at.date && log.occasion === at.occasion
  );

export type DayState = "kept" | "full";

/** One devotion keeps a date and both make it full. Other dates are absent. */
export function dayStatesOf(logs: Logs): Partial<Record<CivilDate, DayState>> {
  const states: Partial<Record<CivilDate, DayState>> = {};
  for (const { localDate } of logs) {
    states[localDate] = states[localDate] ? "full" : "kept";
  }
  return states;
}

/**
 * Any past date can be recorded, and no future one. The exception was today's
 * when it was opened, and became tomorrow's on a flight west.
 */
export const canRecord = (at: {
  date: CivilDate;
  openedOn: CivilDate;
  today: CivilDate;
}): boolean =>
  at.date <= at.today ||
  (at.date === at.openedOn && at.date === addDays(at.today, 1));

/** The "HH:mm" at which a devotion was completed, or null if it was recorded on a later day. */
export function completionTime(
  log: Omit<Completion, "occasion"> & { completedAt: string }
): string | null {
  const clock = clockIn({
    instant: new Date(log.completedAt),
    zone: fixedZone(log.utcOffsetMinutes),
  });
  return wakingDate(clock) <= log.localDate ? clock.time : null;
}

/** Yesterday, if it has ended empty after a kept day. It may have been prayed and not recorded. */
export function unrecordedYesterday({
  logs,
  clock,
}: {
  logs: Logs;
  clock: ClockFace;
}): CivilDate | null {
  const states = dayStatesOf(logs);
  const yesterday = addDays(clock.date, -1);
  const isGap = !states[yesterday] && states[addDays(yesterday, -1)];
  return isGap && clock.time >= NIGHT_ENDS ? yesterday : null;
}

function minutesOf(time: string) {
  const { hour, minute } = parseTime(time);
  return hour * 60 + minute;
}

/** An Evening set for 00:30 is a late one. */
const eveningMinutesOf = (time: string) =>
  minutesOf(time) + (time < NIGHT_ENDS ? 24 * 60 : 0);

export const isEveningFirst = (times: DevotionTimes): boolean =>
  eveningMinutesOf(times.eveningTime) <= minutesOf(times.morningTime);

/**
 * The devotion that Today leads with: last night's Evening, or else the one
 * whose chosen time is nearer. Null once that is done.
 */
export function dueDevotion({
  logs,
  clock,
  morningTime,
  eveningTime,
}: DevotionTimes & { logs: Logs; clock: ClockFace }): DevotionKey | null {
  const lastNight = { date: wakingDate(clock), occasion: "evening" } as const;
  if (lastNight.date < clock.date && !isCompleted({ ...lastNight, logs })) {
    return lastNight;
  }
  const now = minutesOf(clock.time);
  const toMorning = Math.abs(minutesOf(morningTime) - now);
  const toEvening = Math.abs(eveningMinutesOf(eveningTime) - now);
  const occasion = toMorning <= toEvening ? "morning" : "evening";
  const { date } = clock;
  return isCompleted({ logs, date, occasion }) ? null : { date, occasion };
}
