import { createMemoryScheduler } from "@devotional/practice/reminders";

const listeners = new Set();

const FRESH_INSTALL = {
  permission: "undetermined",
  /** What the user will say to the system's prompt. */
  answer: "granted",
  /** The tap that launches the app, if any. */
  launchedBy: null,
};

/** The in-memory scheduler, in the place of the phone's notification centre. */
export const deviceReminders = Object.assign(
  createMemoryScheduler("undetermined"),
  {
    requestPermission: jest.fn(() => {
      deviceReminders.permission = deviceReminders.answer;
      return deviceReminders.permissionStatus();
    }),
    onOpen(listener) {
      if (deviceReminders.launchedBy) {
        listener(deviceReminders.launchedBy);
      }
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  }
);

export function tapReminder(target) {
  for (const listener of listeners) {
    listener(target);
  }
}

export const resetReminders = () =>
  Object.assign(deviceReminders, { ...FRESH_INSTALL, pending: [], shown: [] });
