import type { CivilDate } from "@devotional/almanac";
import type {
  DailyReminder,
  ReminderPermission,
  ReminderScheduler,
} from "@devotional/practice/reminders";

/** What a tapped reminder opens: a devotion, or a day of the calendar. */
export type ReminderTarget =
  | { occasion: DailyReminder["occasion"] }
  | { date: CivilDate };

export interface DeviceReminders extends ReminderScheduler {
  /** Also reports the tap that launched the app. Returns how to stop listening. */
  onOpen: (listener: (target: ReminderTarget) => void) => () => void;
  requestPermission: () => Promise<ReminderPermission>;
}
