import type { CivilDate, Place } from "@devotional/almanac";

export interface PlanContext {
  now: Date;
  /** The user's chosen location, if any. */
  place: Place | null;
  settings: { eveningTime: string; morningTime: string };
  /** The phone's zone: reminders keep the clock that the user lives by. */
  zone: string;
}

interface Notice {
  body: string;
  /** The same in every plan, so scheduling it again replaces it. */
  id: string;
  title: string;
}

export interface DatedReminder extends Notice {
  fireAt: Date;
  kind: "feast" | "holyDay";
  targetDate: CivilDate;
}

/** Repeats by the phone's clock, so it goes on while the app stays closed. */
export interface DailyReminder extends Notice {
  hour: number;
  kind: "daily";
  minute: number;
  occasion: "morning" | "evening";
}

export type Reminder = DatedReminder | DailyReminder;

/** "undetermined" has yet to be asked; "unavailable" is a browser. */
export type ReminderPermission =
  | "granted"
  | "denied"
  | "undetermined"
  | "unavailable";

export interface ReminderScheduler {
  cancelAll: (options?: { except: string[] }) => Promise<void>;
  permissionStatus: () => Promise<ReminderPermission>;
  /** Replaces any with the same id. Does nothing unless permission is granted. */
  schedule: (reminder: Reminder) => Promise<void>;
}
