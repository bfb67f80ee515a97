import { addDays, type CivilDate } from "../civil-date";
import { CLOCK_DAY, fastTimes, type Place, sunClocks } from "../sun";
import type { CalendarDay } from "./months";
import { formatWithoutYear, NO_SUN } from "./wording";

export interface DayEvent {
  /** True where the clock stands in for the sun. */
  byClock: boolean;
  caption: string;
  time: string;
  title: string;
}

const byTheClock = ({
  title,
  time,
  date,
}: {
  title: string;
  time: string;
  date: CivilDate;
}): DayEvent => ({
  title,
  time,
  caption: `${NO_SUN}, ${formatWithoutYear(date)}`,
  byClock: true,
});

function sunsetOf(
  title: string,
  day: { date: CivilDate; place: Place }
): DayEvent {
  const { sunset } = sunClocks(day);
  if (!sunset) {
    return byTheClock({ title, time: CLOCK_DAY.ends, date: day.date });
  }
  // The clock's own date, since a summer sunset can fall after midnight.
  const caption = `Sunset, ${formatWithoutYear(sunset.date)}`;
  return { title, caption, time: sunset.time, byClock: false };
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
  const { begins, ends, byClock } = fastTimes({ date, place });
  const fasting = (title: string, sun: string, time: string) =>
    byClock
      ? byTheClock({ title, time, date })
      : { title, time, byClock, caption: `${sun}, ${formatWithoutYear(date)}` };
  return [
    dayBegins,
    fasting("Fast begins", "Sunrise", begins),
    fasting("Fast ends", "Sunset", ends),
  ];
}
