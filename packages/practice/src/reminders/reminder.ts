import type { CivilDate, HourCycle, Place } from "@devotional/almanac";
import type { Logs, Occasion } from "../occasion";

/** Android may deliver an hour late, and later still when it is saving battery. */
export const LATEST_DELIVERY_MS = 2 * 3_600_000;

export interface PlanContext {
  hourCycle: HourCycle;
  /** The devotions completed lately. */
  logs: Logs;
  now: Date;
  /** The user's chosen location, if any. */
  place: (Place & { name: string }) | null;
  settings: { eveningTime: string; morningTime: string };
  /** The phone's zone, whose clock the reminders follow. */
  zone: string;
}

/** What a tap opens: a devotion, or a day of the calendar. */
export type ReminderTarget = { occasion: Occasion } | { date: CivilDate };

/** What a reminder says, and when it rings by the phone's clock. */
export interface Notice {
  body: string;
  date: CivilDate;
  /** The same in every plan, so scheduling it again replaces it. */
  id: string;
  /** Rings again every week after `date`. */
  isWeekly?: boolean;
  target: ReminderTarget;
  /** "HH:mm" */
  time: string;
  title: string;
}

export interface Reminder extends Notice {
  channelId: string;
  /** `date` and `time` as an instant. */
  fireAt: Date;
  /** The setting that switches it on. */
  setting: string;
}

/** "undetermined" has yet to be asked; "unavailable" is a browser. */
export type ReminderPermission =
  | "granted"
  | "denied"
  | "undetermined"
  | "unavailable";

export interface ReminderScheduler {
  cancelAll: (options?: { except: string[] }) => Promise<void>;
  /** Clears the reminders already shown: all of them, or one devotion's. */
  dismiss: (occasion?: Occasion) => Promise<void>;
  pendingIds: () => Promise<string[]>;
  permissionStatus: () => Promise<ReminderPermission>;
  /** Replaces any with the same id. Does nothing unless permission is granted. */
  schedule: (reminder: Reminder) => Promise<void>;
}
