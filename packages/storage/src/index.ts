export {
  completeDevotion,
  type DevotionLog,
  readDevotionLogsOn,
  undoDevotion,
} from "./devotions";
export { retryUnsavedDrafts } from "./draft-queue";
export type { SqlDriver, SqlParam, UserFile } from "./driver";
export * from "./greatest-name";
export * from "./kept-days";
export * from "./marks";
export { NewerDatabaseError } from "./migrate";
export { openStorage } from "./open-storage";
export * from "./progress";
export {
  listScheduledReminders,
  replaceScheduledReminders,
  type ScheduledReminder,
} from "./reminders";
export type { SalvageReport } from "./salvage/salvage";
export type { OtherVersion } from "./schema";
export {
  DEFAULT_SETTINGS,
  readSettings,
  type Settings,
  saveSettings,
} from "./settings";
export type { Storage } from "./storage";
export { type Occasion, TEXT_SIZE_RANGE } from "./vocabulary";
