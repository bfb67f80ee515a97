import {
  kindsSwitchedOn,
  type ReminderPermission,
  type ReminderSwitches,
} from "@devotional/practice/reminders";
import { atom, useAtom } from "jotai";
import { useCallback, useEffect } from "react";
import { useForeground } from "@/hooks/useForeground";
import { deviceReminders } from "@/lib/device/reminders";
import { notifyFailure } from "@/lib/notify";

/** Null until the system has answered. */
const reminderPermissionAtom = atom<ReminderPermission | null>(null);

/** The permission to notify, read again on each return from the system's settings. */
export function useReminderPermission() {
  const [permission, setPermission] = useAtom(reminderPermissionAtom);
  const read = useCallback(() => {
    deviceReminders.permissionStatus().then(setPermission, console.warn);
  }, [setPermission]);
  useEffect(read, [read]);
  useForeground(read);

  /** Resolves to whether reminders are allowed, and never rejects. */
  async function ask(): Promise<boolean> {
    try {
      const answer =
        permission === "granted"
          ? permission
          : await deviceReminders.requestPermission();
      setPermission(answer);
      return answer === "granted";
    } catch (error) {
      console.warn("Could not ask to send reminders", error);
      notifyFailure("Could not ask for permission to remind you. Try again.");
      return false;
    }
  }

  /** For restored settings: a new phone has yet to be asked, and would stay silent. */
  async function askIfWanted(settings: ReminderSwitches): Promise<void> {
    if (permission === "undetermined" && kindsSwitchedOn(settings).length > 0) {
      await ask();
    }
  }

  return { permission, ask, askIfWanted };
}
