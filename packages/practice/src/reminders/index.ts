export { createMemoryScheduler } from "./memory-scheduler";
export type { ReminderContext, ReminderSettings } from "./plan";
export { createRebuilder } from "./rebuild";
export type {
  DailyReminder,
  DatedReminder,
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from "./reminder";
