import type { CalendarDay } from "@devotional/almanac/calendar";
import type { Settings } from "@devotional/storage";

export interface ReminderSwitch {
  caption: string;
  setting: Extract<keyof Settings, `remind${string}`>;
  title: string;
}

export const HOLY_DAY_SWITCH: ReminderSwitch = {
  setting: "remindHolyDays",
  title: "Every Holy Day",
  caption: "At 09:00, and on the eve of those kept at night",
};

export const FEAST_SWITCH: ReminderSwitch = {
  setting: "remindFeasts",
  title: "Every Feast",
  caption: "At 18:00 on the eve",
};

export const switchesFor = (day: CalendarDay): ReminderSwitch[] => [
  ...(day.holyDay ? [HOLY_DAY_SWITCH] : []),
  ...(day.isFeast ? [FEAST_SWITCH] : []),
];
