import { scheduledReminder } from "./schema";
import type { Storage } from "./storage";

export type ScheduledReminder = typeof scheduledReminder.$inferSelect;

export const replaceScheduledReminders = (
  storage: Storage,
  reminders: readonly ScheduledReminder[]
): Promise<void> =>
  storage.write(async (db) => {
    await db.delete(scheduledReminder);
    if (reminders.length > 0) {
      await db.insert(scheduledReminder).values([...reminders]);
    }
  });

/** Soonest first. */
export const listScheduledReminders = (
  storage: Storage
): Promise<ScheduledReminder[]> =>
  storage.read((db) =>
    db.select().from(scheduledReminder).orderBy(scheduledReminder.fireAt)
  );
