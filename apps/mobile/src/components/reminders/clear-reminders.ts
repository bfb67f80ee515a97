import { deviceReminders } from "@/lib/device/reminders";

/** Cancels every pending reminder, and clears those already shown. */
export async function clearReminders(): Promise<void> {
  await deviceReminders.cancelAll();
  await deviceReminders.dismiss();
}
