import { useOpenFromReminder } from "./useOpenFromReminder";
import { useReminderUpkeep } from "./useReminderUpkeep";

export function ReminderKeeper() {
  useReminderUpkeep();
  useOpenFromReminder();
  return null;
}
