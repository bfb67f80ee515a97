import {
  addDays,
  civilParts,
  daysBetween,
  formatBadiDay,
  toBadi,
} from "@devotional/almanac";
import type {
  ComingObservance,
  FastEvent,
  FastOutlook,
} from "@devotional/practice";
import { countDays } from "@/lib/count-days";
import type { Day } from "./useDay";

export const capitalise = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

export function describeComing(coming: ComingObservance, day: Day): string {
  const { name, date, daysOff } = coming;
  const wait = `${name} in ${countDays(daysBetween(day.moment.date, date))}`;
  if (daysOff.length === 0) {
    return `${wait}, on ${civilParts(date).weekday}`;
  }
  const dates = daysOff
    .map(civilParts)
    .map((parts) => `${parts.day}\u00a0${parts.month}`);
  return daysOff.every((each) => each === date)
    ? `${wait}; work suspended`
    : `${wait}; work suspended on ${dates.join(" and ")}`;
}

export function describeSunset(day: Day): string {
  const { byClock, hasSet, time } = day.nightfall;
  const next = formatBadiDay(toBadi(addDays(day.moment.date, 1)));
  const when = `${day.showTime(time)} ${day.where}`;
  if (byClock) {
    return `No sunset; ${next} ${hasSet ? "began at" : "from"} ${when}`;
  }
  return hasSet
    ? `${next} has begun, at sunset (${when})`
    : `${next} from sunset, ${when}`;
}

/** A local place is not named, since it stands just above the banners. */
const bannerTime = (day: Day) =>
  day.showTime(day.nightfall.time) + (day.isLocal ? "" : ` ${day.where}`);

const dayEnd = (day: Day) =>
  day.nightfall.byClock ? bannerTime(day) : "sunset";

export const describeToday = (day: Day) =>
  `${day.nightfall.hasSet ? "ended at" : "today, until"} ${dayEnd(day)}`;

export function describeEve(day: Day): string {
  const { byClock, hasSet } = day.nightfall;
  return hasSet
    ? `begun at ${dayEnd(day)}`
    : `from ${byClock ? "" : "sunset, "}${bannerTime(day)}`;
}

function formatWait(minutesLeft: number): string {
  const hours = Math.floor(minutesLeft / 60);
  const minutes = minutesLeft % 60;
  return [hours && `${hours}\u00a0h`, minutes && `${minutes}\u00a0min`]
    .filter(Boolean)
    .join(" ");
}

function describeFastEvent(
  event: FastEvent,
  day: Day,
  from = day.moment.date
): string {
  const byClock = event.kind === "sunrise" ? "begins" : "ends";
  const tomorrow = event.date > from ? " tomorrow" : "";
  return `${event.byClock ? byClock : event.kind}${tomorrow} ${day.showTime(event.time)}`;
}

export function describeFast(outlook: FastOutlook, day: Day) {
  const { next, following, minutesLeft } = outlook;
  const isAboutToBegin = next.day === 1 && next.date > day.moment.date;
  const notes = [
    capitalise(day.where),
    minutesLeft !== null && `${formatWait(minutesLeft)} to go`,
    following && `then ${describeFastEvent(following, day, next.date)}`,
    next.byClock && "no sunrise/sunset, so by the clock",
  ];
  return {
    title: `The Fast${isAboutToBegin ? " begins" : ""} · day ${next.day} of 19`,
    event: capitalise(describeFastEvent(next, day)),
    note: notes.filter(Boolean).join(" · "),
  };
}
