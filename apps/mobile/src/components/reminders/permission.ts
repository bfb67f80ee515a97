import type { ReminderPermission } from "@devotional/practice/reminders";
import { atom } from "jotai";

/** Null until the system has answered. */
export const reminderPermissionAtom = atom<ReminderPermission | null>(null);
