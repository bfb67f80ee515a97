import type { DeviceReminders } from "./reminders-interface";

/** A closed page cannot wake itself, so a browser has no reminders. */
export const deviceReminders: DeviceReminders = {
  permissionStatus: () => Promise.resolve("unavailable"),
  requestPermission: () => Promise.resolve("unavailable"),
  schedule: () => Promise.resolve(),
  cancelAll: () => Promise.resolve(),
  dismiss: () => Promise.resolve(),
  pendingIds: () => Promise.resolve([]),
  onOpen: () => () => undefined,
};
