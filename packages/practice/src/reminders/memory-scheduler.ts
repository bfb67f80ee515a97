import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from "./reminder";

export interface MemoryScheduler extends ReminderScheduler {
  /** A plain list, so that a test sees any duplicate. */
  pending: Reminder[];
  permission: ReminderPermission;
}

/** The scheduler for tests, which set its permission and read what is pending. */
export function createMemoryScheduler(
  permission: ReminderPermission
): MemoryScheduler {
  const scheduler: MemoryScheduler = {
    permission,
    pending: [],
    permissionStatus: () => Promise.resolve(scheduler.permission),
    schedule: (reminder) => {
      if (scheduler.permission === "granted") {
        scheduler.pending.push(reminder);
      }
      return Promise.resolve();
    },
    cancelAll: () => {
      scheduler.pending = [];
      return Promise.resolve();
    },
  };
  return scheduler;
}
