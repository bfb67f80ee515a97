import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from "./reminder";

export interface MemoryScheduler extends ReminderScheduler {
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
        scheduler.pending = [
          ...scheduler.pending.filter(({ id }) => id !== reminder.id),
          reminder,
        ];
      }
      return Promise.resolve();
    },
    cancelAll: (options) => {
      scheduler.pending = scheduler.pending.filter(({ id }) =>
        options?.except.includes(id)
      );
      return Promise.resolve();
    },
  };
  return scheduler;
}
