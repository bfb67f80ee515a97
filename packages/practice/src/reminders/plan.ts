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
  type Place,
  sunTimes,
  toBadi,
} from "@devotional/almanac";
import type { DailyReminder, DatedReminder, Reminder } from "./reminder";

/** With the two daily reminders this stays under iOS's limit of 64 pending. */
const MOST_DATED = 60;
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

export interface ReminderSettings {
  eveningTime: string;
  morningTime: string;
  remindEvening: boolean;
  remindFeasts: boolean;
  remindHolyDays: boolean;
  remindMorning: boolean;
}

export interface ReminderContext {
  now: Date;
  /** The user's chosen location, if any. */
  place: Place | null;
  settings: ReminderSettings;
  /** The phone's zone: reminders keep the clock that the user lives by. */
  zone: string;
}

/** Noon, or an hour before sunset where the winter day ends sooner than that. */
function noticeOnEve(eve: CivilDate, { zone, place }: ReminderContext): Date {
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

function holyDayReminders(
  day: HolyDay,
  context: ReminderContext
): DatedReminder[] {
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

const feastReminders = (year: number, zone: string): DatedReminder[] =>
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

function datedReminders(context: ReminderContext): DatedReminder[] {
  const { now, zone, settings } = context;
  if (!(settings.remindFeasts || settings.remindHolyDays)) {
    return [];
  }
  const coming: DatedReminder[] = [];
  let { year } = toBadi(clockIn({ instant: now, zone }).date);
  while (coming.length < MOST_DATED) {
    const feasts = settings.remindFeasts ? feastReminders(year, zone) : [];
    const holyDays = settings.remindHolyDays ? holyDaysOf(year) : [];
    const ofYear = [
      ...feasts,
      ...holyDays.flatMap((day) => holyDayReminders(day, context)),
    ];
    coming.push(...ofYear.filter(({ fireAt }) => fireAt > now));
    year += 1;
  }
  return coming
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime())
    .slice(0, MOST_DATED);
}

/** Anyone may see a lock screen, so the words say nothing of faith. */
function dailyReminder(
  occasion: DailyReminder["occasion"],
  time: string
): DailyReminder {
  return {
    id: `daily-${occasion}`,
    kind: "daily",
    occasion,
    title: occasion === "morning" ? "Morning" : "Evening",
    body: "A quiet moment, when you are ready.",
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
  };
}

/** Everything that should be pending: the daily reminders, then the next 60 dated ones. */
export function planReminders(context: ReminderContext): Reminder[] {
  const { settings } = context;
  return [
    ...(settings.remindMorning
      ? [dailyReminder("morning", settings.morningTime)]
      : []),
    ...(settings.remindEvening
      ? [dailyReminder("evening", settings.eveningTime)]
      : []),
    ...datedReminders(context),
  ];
}
