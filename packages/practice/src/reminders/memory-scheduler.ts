import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from "./reminder";

export interface MemoryScheduler extends ReminderScheduler {
  pending: Reminder[];
  permission: ReminderPermission;
  /** Delivered, and still in the notification centre. */
  shown: Reminder[];
}

/** The scheduler for tests, which set its permission and read what is pending. */
export function createMemoryScheduler(
  permission: ReminderPermission
): MemoryScheduler {
  const scheduler: MemoryScheduler = {
    permission,
    pending: [],
    shown: [],
    permissionStatus: () => Promise.resolve(scheduler.permission),
    pendingIds: () => Promise.resolve(scheduler.pending.map(({ id }) => id)),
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
    dismiss: (occasion) => {
      scheduler.shown = scheduler.shown.filter(
        ({ target }) =>
          occasion && !("occasion" in target && target.occasion === occasion)
      );
      return Promise.resolve();
    },
  };
  return scheduler;
}
