import type {
  ReminderPermission,
  ReminderScheduler,
  ReminderTarget,
} from "@devotional/practice/reminders";

export interface DeviceReminders extends ReminderScheduler {
  /** Also reports the tap that launched the app. Returns how to stop listening. */
  onOpen: (listener: (target: ReminderTarget) => void) => () => void;
  requestPermission: () => Promise<ReminderPermission>;
}
