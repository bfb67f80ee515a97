import { civilParts, daysBetween, type Observance } from "@devotional/almanac";
import type { FastEvent, FastOutlook } from "@devotional/practice";
import { countDays } from "@/lib/count-days";
import type { Day } from "./useDay";

export const capitalise = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

export function describeComing(coming: Observance, day: Day): string {
  const wait = countDays(daysBetween(day.moment.date, coming.date));
  return coming.workSuspended
    ? `${coming.name} in ${wait}; work suspended`
    : `${coming.name} in ${wait}, on ${civilParts(coming.date).weekday}`;
}

export const describeToday = ({ nightfall }: Day) =>
  nightfall.hasSet ? "ended at sunset" : "today, until sunset";

export function describeEve(day: Day): string {
  const { sunset, hasSet } = day.nightfall;
  if (sunset === null) {
    return "tomorrow";
  }
  // A local place is named just above, in the sky.
  const where = day.isLocal ? "" : ` ${day.where}`;
  return hasSet
    ? "begun at sunset"
    : `from sunset, ${day.showTime(sunset)}${where}`;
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
