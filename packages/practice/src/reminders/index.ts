export { createMemoryScheduler } from "./memory-scheduler";
export {
  FEAST_TIME,
  HOLY_DAY_TIME,
  type ReminderContext,
  type ReminderSettings,
} from "./plan";
export { createRebuilder } from "./rebuild";
export type {
  DailyReminder,
  DatedReminder,
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from "./reminder";
