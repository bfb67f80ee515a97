import {
  type CivilDate,
  feastsOf,
  formatTime,
  type HourCycle,
  holyDaysOf,
  toBadi,
} from "@devotional/almanac";
import type { Occasion } from "../occasion";
import {
  FEAST_TIME,
  fastDaysOf,
  fastNotices,
  feastNotices,
  HOLY_DAY_TIME,
  holyDayNotices,
  MINUTES_BEFORE_SUNRISE,
} from "./dated";
import type { Notice, PlanContext } from "./reminder";

interface Kind<Setting> {
  /** What its switch says beneath the title. */
  caption: (hourCycle: HourCycle, settings: PlanContext["settings"]) => string;
  /** Android lets each channel be muted alone. An id must never change. */
  channel: { id: string; name: string };
  /** For a dated kind: its days in a Badí‘ year, and each day's reminders, at most a week ahead. */
  dated?: {
    daysOf: (year: number) => { date: CivilDate }[];
    noticesFor: (date: CivilDate, context: PlanContext) => Notice[];
  };
  needsPlace?: boolean;
  /** For a daily kind: the devotion that it announces. */
  occasion?: Occasion;
  setting: Setting;
  title: string;
}

const DAILY_CHANNEL = { id: "daily", name: "Morning and evening" };

const KINDS = [
  {
    setting: "remindMorning",
    title: "Every morning",
    caption: (hourCycle, { morningTime }) =>
      `At ${formatTime(morningTime, hourCycle)}`,
    channel: DAILY_CHANNEL,
    occasion: "morning",
  },
  {
    setting: "remindEvening",
    title: "Every evening",
    caption: (hourCycle, { eveningTime }) =>
      `At ${formatTime(eveningTime, hourCycle)}`,
    channel: DAILY_CHANNEL,
    occasion: "evening",
  },
  {
    setting: "remindHolyDays",
    title: "Every Holy Day",
    caption: (hourCycle) =>
      `At ${formatTime(HOLY_DAY_TIME, hourCycle)}. Also a week ahead if work is suspended, and on the eve if it is kept at night`,
    channel: { id: "holyDay", name: "Holy Days" },
    dated: { daysOf: holyDaysOf, noticesFor: holyDayNotices },
  },
  {
    setting: "remindFeasts",
    title: "Every Feast",
    caption: (hourCycle) =>
      `At ${formatTime(FEAST_TIME, hourCycle)} on the eve`,
    channel: { id: "feast", name: "Feasts" },
    dated: { daysOf: feastsOf, noticesFor: feastNotices },
  },
  {
    setting: "remindFast",
    title: "Every day of the Fast",
    caption: () => `${MINUTES_BEFORE_SUNRISE} minutes before sunrise`,
    channel: { id: "fast", name: "The Fast" },
    needsPlace: true,
    dated: { daysOf: fastDaysOf, noticesFor: fastNotices },
  },
] as const satisfies readonly Kind<string>[];

export type ReminderSetting = (typeof KINDS)[number]["setting"];
export type ReminderSwitches = Record<ReminderSetting, boolean>;
export type ReminderKind = Kind<ReminderSetting>;

/** The one list behind the switches, Android's channels, the plan and a restore. */
export const REMINDER_KINDS: readonly ReminderKind[] = KINDS;

export const kindsSwitchedOn = (switches: ReminderSwitches) =>
  REMINDER_KINDS.filter(({ setting }) => switches[setting]);

/** The kinds that announce a date. */
export const kindsAbout = (date: CivilDate) =>
  REMINDER_KINDS.filter(({ dated }) =>
    dated?.daysOf(toBadi(date).year).some((day) => day.date === date)
  );
