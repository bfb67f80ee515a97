import type { CalendarDay } from "@devotional/almanac/calendar";
import { FEAST_TIME, HOLY_DAY_TIME } from "@devotional/practice/reminders";
import type { Settings } from "@devotional/storage";

export interface ReminderSwitch {
  /** What follows the time in its caption. */
  detail?: string;
  setting: Extract<keyof Settings, `remind${string}`>;
  time: string;
  title: string;
}

export const HOLY_DAY_SWITCH: ReminderSwitch = {
  setting: "remindHolyDays",
  title: "Every Holy Day",
  time: HOLY_DAY_TIME,
  detail: ", and on the eve of those kept at night",
};

export const FEAST_SWITCH: ReminderSwitch = {
  setting: "remindFeasts",
  title: "Every Feast",
  time: FEAST_TIME,
  detail: " on the eve",
};

export const switchesFor = (day: CalendarDay): ReminderSwitch[] => [
  ...(day.holyDay ? [HOLY_DAY_SWITCH] : []),
  ...(day.isFeast ? [FEAST_SWITCH] : []),
];
