import { addDays } from "../civil-date";
import { formatWithoutYear } from "../names";
import {
  CLOCK_DAY,
  type DayAtPlace,
  fastingHours,
  type Place,
  sunClocks,
} from "../sun";
import type { Clock } from "../zone";
import type { CalendarDay } from "./months";
import { NO_SUN } from "./wording";

export interface DayEvent {
  /** True where the clock stands in for the sun. */
  byClock: boolean;
  caption: string;
  time: string;
  title: string;
}

/** The caption has the event's own date, since a sunset can fall after midnight. */
const dayEvent = (
  title: string,
  cause: "Sunrise" | "Sunset" | typeof NO_SUN,
  { date, time }: Pick<Clock, "date" | "time">
): DayEvent => ({
  title,
  time,
  caption: `${cause}, ${formatWithoutYear(date)}`,
  byClock: cause === NO_SUN,
});

function sunsetOf(title: string, day: DayAtPlace): DayEvent {
  const { sunset } = sunClocks(day);
  return sunset
    ? dayEvent(title, "Sunset", sunset)
    : dayEvent(title, NO_SUN, { date: day.date, time: CLOCK_DAY.ends });
}

/** When a Badí‘ day begins and ends and, in the Fast, when fasting does. */
export function eventsOf({
  day,
  place,
}: {
  day: CalendarDay;
  place: Place;
}): DayEvent[] {
  const { date } = day;
  const dayBegins = sunsetOf("Day begins", { date: addDays(date, -1), place });
  if (!day.isFast) {
    return [dayBegins, sunsetOf("Day ends", { date, place })];
  }
  const { begins, ends, byClock } = fastingHours({ date, place });
  return [
    dayBegins,
    dayEvent("Fast begins", byClock ? NO_SUN : "Sunrise", begins),
    dayEvent("Fast ends", byClock ? NO_SUN : "Sunset", ends),
  ];
}
