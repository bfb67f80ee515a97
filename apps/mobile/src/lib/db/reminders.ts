import type { Reminder } from "@devotional/practice/reminders";
import {
  listScheduledReminders,
  replaceScheduledReminders,
} from "@devotional/storage";
import { useStorage } from "./storage";
import { useWrite } from "./write";

/** Stores the list of pending dated reminders, unless it is stored already. */
export function useRecordReminders() {
  const storage = useStorage();
  return useWrite({
    action: "record the reminders",
    toast: "none",
    async run(pending: Reminder[]) {
      const rows = pending.flatMap(({ id, channelId, target, fireAt }) =>
        "date" in target
          ? {
              id,
              kind: channelId,
              targetDate: target.date,
              fireAt: fireAt.toISOString(),
            }
          : []
      );
      const stored = new Map(
        (await listScheduledReminders(storage)).map(({ id, fireAt }) => [
          id,
          fireAt,
        ])
      );
      if (
        stored.size !== rows.length ||
        rows.some(({ id, fireAt }) => stored.get(id) !== fireAt)
      ) {
        await replaceScheduledReminders(storage, rows);
      }
    },
  }).write;
}
