import { useOpenFromReminder } from "@/hooks/useOpenFromReminder";
import { useReminderUpkeep } from "@/hooks/useReminderUpkeep";

export function ReminderKeeper() {
  useReminderUpkeep();
  useOpenFromReminder();
  return null;
}
