// The words name dates and never say "today": after a flight, a reminder may
// ring on a different date from the one that it was planned for.
import {
  addDays,
  type CivilDate,
  clockIn,
  fastingHours,
  feastName,
  formatTime,
  formatWithoutYear,
  fromBadi,
  holyDayOn,
  instantAt,
  MONTH_OF_FASTING,
  MS_PER_DAY,
  monthOf,
  type ObservanceHour,
  observanceHour,
  sunClocks,
  toBadi,
} from "@devotional/almanac";
import type { Notice, PlanContext } from "./reminder";

export const FEAST_TIME = "18:00";
export const HOLY_DAY_TIME = "09:00";
const EVE_TIME = "12:00";
const MINUTES_BEFORE_SUNSET = 60;
/** Leaves half an hour to eat, even if Android delivers an hour late. */
export const MINUTES_BEFORE_SUNRISE = 90;
const DAYS_OF_FASTING = 19;
/** One Fast is enough, and each day costs a sunrise and a sunset to plan. */
const FAST_HORIZON_MS = 364 * MS_PER_DAY;

function clockBefore(instant: Date, minutes: number, zone: string) {
  const { date, time } = clockIn({
    instant: new Date(instant.getTime() - minutes * 60_000),
    zone,
  });
  return { date, time };
}

/** Noon, or an hour before sunset where the winter day ends sooner than that. */
function timeOnEve(date: CivilDate, { zone, place }: PlanContext): string {
  const sunset = place && sunClocks({ date, place }).sunset;
  // A city on another clock says nothing of the sunset where the user is.
  if (
    !sunset ||
    instantAt({ ...sunset, zone }).getTime() !== sunset.instant.getTime()
  ) {
    return EVE_TIME;
  }
  const before = clockBefore(sunset.instant, MINUTES_BEFORE_SUNSET, zone);
  return before.date === date && before.time < EVE_TIME
    ? before.time
    : EVE_TIME;
}

function describeHour(
  hour: ObservanceHour,
  saidOn: CivilDate,
  { hourCycle }: PlanContext
): string {
  if (hour.time === null) {
    return `Observed about ${hour.custom}.`;
  }
  const day = hour.date === saidOn ? "" : ` on ${formatWithoutYear(hour.date)}`;
  return `Observed at about ${formatTime(hour.time, hourCycle)}${day} (${hour.custom}).`;
}

export function holyDayNotices(
  date: CivilDate,
  context: PlanContext
): Notice[] {
  const holyDay = holyDayOn(date);
  if (!holyDay) {
    return [];
  }
  const { name, workSuspended } = holyDay;
  const about = { title: name, target: { date }, time: HOLY_DAY_TIME };
  const eve = addDays(date, -1);
  const hour = observanceHour({ ...context, holyDay });
  const isAtNight =
    hour !== null && (hour.date === eve || (hour.time ?? "") < HOLY_DAY_TIME);
  const sentences = [
    `${formatWithoutYear(date)}, until sunset.`,
    hour && !isAtNight && describeHour(hour, date, context),
    workSuspended && "Work is suspended.",
  ];
  const notices = [
    {
      ...about,
      id: `holy-day-${date}`,
      date,
      body: sentences.filter(Boolean).join(" "),
    },
  ];
  if (isAtNight) {
    notices.push({
      ...about,
      id: `holy-day-eve-${date}`,
      date: eve,
      time: timeOnEve(eve, context),
      body: `Begins at sunset on ${formatWithoutYear(eve)}. ${describeHour(hour, eve, context)}`,
    });
  }
  if (workSuspended) {
    notices.push({
      ...about,
      id: `holy-day-week-${date}`,
      date: addDays(date, -7),
      title: `Next week: ${name}`,
      body: `Work is suspended on ${formatWithoutYear(date)}, from the sunset before.`,
    });
  }
  return notices;
}

export function feastNotices(date: CivilDate): Notice[] {
  const { month } = toBadi(date);
  const eve = addDays(date, -1);
  return [
    {
      id: `feast-${date}`,
      title: `${feastName(month)} (${monthOf(month).meaning})`,
      body: `From sunset on ${formatWithoutYear(eve)} until sunset on ${formatWithoutYear(date)}.`,
      target: { date },
      date: eve,
      time: FEAST_TIME,
    },
  ];
}

export const fastDaysOf = (year: number) =>
  Array.from({ length: DAYS_OF_FASTING }, (_, at) => ({
    date: fromBadi({ year, month: MONTH_OF_FASTING, day: at + 1 }),
  }));

export function fastNotices(
  date: CivilDate,
  { place, now, zone, hourCycle }: PlanContext
): Notice[] {
  if (!place || Date.parse(date) - now.getTime() > FAST_HORIZON_MS) {
    return [];
  }
  const { begins, ends, byClock } = fastingHours({ date, place });
  const from = formatTime(begins.time, hourCycle);
  const until =
    formatTime(ends.time, hourCycle) +
    (ends.date === begins.date ? "" : ` on ${formatWithoutYear(ends.date)}`);
  const hours = byClock
    ? `${from} to ${until}, by the clock`
    : `sunrise ${from}, sunset ${until}`;
  return [
    {
      ...clockBefore(begins.instant, MINUTES_BEFORE_SUNRISE, zone),
      id: `fast-${date}`,
      title: `The Fast, day ${toBadi(date).day} of ${DAYS_OF_FASTING}`,
      body: `${formatWithoutYear(begins.date)} in ${place.name}: ${hours}.`,
      target: { date },
    },
  ];
}
