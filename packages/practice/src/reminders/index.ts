export {
  kindsAbout,
  kindsSwitchedOn,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSwitches,
} from "./kinds";
export { createMemoryScheduler } from "./memory-scheduler";
export { planReminders } from "./plan";
export { createRebuilder } from "./rebuild";
export type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
  ReminderTarget,
} from "./reminder";
