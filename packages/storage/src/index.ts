export { isDamage } from "./damage";
export {
  completeDevotion,
  type DevotionDay,
  type DevotionLog,
  listDevotionDays,
  readDevotionLogsOn,
} from "./devotions";
export type { SqlDriver, SqlParam } from "./driver";
export * from "./marks";
export { NewerDatabaseError } from "./migrate";
export * from "./progress";
export {
  listScheduledReminders,
  replaceScheduledReminders,
  type ScheduledReminder,
} from "./reminders";
export {
  DEFAULT_SETTINGS,
  readSettings,
  type Settings,
  saveSettings,
} from "./settings";
export { openStorage, type Storage } from "./storage";
export { type Occasion, TEXT_SIZE_RANGE } from "./vocabulary";
