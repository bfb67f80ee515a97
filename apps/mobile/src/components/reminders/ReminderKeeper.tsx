import { useOpenFromReminder } from "./useOpenFromReminder";
import { useReminderSync } from "./useReminderSync";

export function ReminderKeeper() {
  useReminderSync();
  useOpenFromReminder();
  return null;
}
