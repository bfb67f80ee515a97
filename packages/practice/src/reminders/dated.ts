import {
  addDays,
  type CivilDate,
  clockIn,
  formatCivil,
  fromBadi,
  type HolyDay,
  type HolyDayId,
  holyDaysOf,
  instantAt,
  monthOf,
  sunTimes,
} from "@devotional/almanac";
import type { DatedReminder, PlanContext } from "./reminder";

export const FEAST_TIME = "18:00";
export const HOLY_DAY_TIME = "09:00";
const EVE_TIME = "12:00";
/** Android may deliver up to an hour late. */
const LEAST_NOTICE_MS = 3_600_000;
const MONTHS = Array.from({ length: 19 }, (_, at) => at + 1);

/** Observances that are over by 09:00 on their own date. */
const KEPT_AT_NIGHT: Partial<Record<HolyDayId, string>> = {
  "declaration-of-the-bab": "about two hours after sunset",
  "ascension-of-bahaullah": "at 03:00 standard time tonight",
  "ascension-of-abdul-baha": "at 01:00 standard time tonight",
};

/** Noon, or an hour before sunset where the winter day ends sooner than that. */
function noticeOnEve(eve: CivilDate, { zone, place }: PlanContext): Date {
  const noon = instantAt({ date: eve, time: EVE_TIME, zone });
  const offsetIn = (name: string) =>
    clockIn({ instant: noon, zone: name }).utcOffsetMinutes;
  // A traveller's saved city says nothing of the sunset where they are now.
  const isThere = place !== null && offsetIn(place.zone) === offsetIn(zone);
  const sunset = isThere ? sunTimes({ ...place, date: eve }).sunset : null;
  return sunset
    ? new Date(Math.min(noon.getTime(), sunset.getTime() - LEAST_NOTICE_MS))
    : noon;
}

function remindersOf(day: HolyDay, context: PlanContext): DatedReminder[] {
  const about = {
    kind: "holyDay",
    targetDate: day.date,
    title: day.name,
  } as const;
  const onTheDay = {
    ...about,
    id: `holy-day-${day.date}`,
    body: `Today, until sunset.${day.workSuspended ? " Work is suspended." : ""}`,
    fireAt: instantAt({
      date: day.date,
      time: HOLY_DAY_TIME,
      zone: context.zone,
    }),
  };
  const hour = KEPT_AT_NIGHT[day.id];
  if (!hour) {
    return [onTheDay];
  }
  const onTheEve = {
    ...about,
    id: `holy-day-eve-${day.date}`,
    body: `Begins at sunset today, and is observed ${hour}.`,
    fireAt: noticeOnEve(addDays(day.date, -1), context),
  };
  return [onTheEve, onTheDay];
}

export const holyDayReminders = (year: number, context: PlanContext) =>
  holyDaysOf(year).flatMap((day) => remindersOf(day, context));

export const feastReminders = (
  year: number,
  { zone }: PlanContext
): DatedReminder[] =>
  MONTHS.map((month) => {
    const date = fromBadi({ year, month, day: 1 });
    const { name, meaning } = monthOf(month);
    return {
      id: `feast-${date}`,
      kind: "feast",
      targetDate: date,
      title: `Feast of ${name} (${meaning})`,
      body: `From sunset today until sunset on ${formatCivil(date)}.`,
      fireAt: instantAt({ date: addDays(date, -1), time: FEAST_TIME, zone }),
    };
  });
