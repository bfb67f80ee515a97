import { planReminders, type ReminderContext } from "./plan";
import type { DatedReminder, ReminderScheduler } from "./reminder";

interface RebuilderNeeds {
  log: (error: unknown) => void;
  /** Keeps the list of dated reminders that are now pending. */
  record: (pending: DatedReminder[]) => Promise<void>;
  scheduler: ReminderScheduler;
}

/**
 * Makes the function that replaces every pending reminder with a fresh plan.
 * Rebuilds run one at a time, each reading its context when its turn comes.
 * None rejects: an error is logged, and the next rebuild tries again.
 */
export function createRebuilder({ scheduler, record, log }: RebuilderNeeds) {
  async function rebuild(readContext: () => ReminderContext) {
    const isAllowed = (await scheduler.permissionStatus()) === "granted";
    // Planning comes first, so that a failure leaves the old reminders standing.
    const plan = isAllowed ? planReminders(readContext()) : [];
    // The rest are replaced in place, since the app may be closed at any moment.
    await scheduler.cancelAll({ except: plan.map(({ id }) => id) });
    const results = await Promise.allSettled(
      plan.map((reminder) => scheduler.schedule(reminder))
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) {
      log(failure.reason);
    }
    await record(
      plan
        .filter((_, at) => results[at]?.status === "fulfilled")
        .filter((reminder) => reminder.kind !== "daily")
    );
  }

  let queue = Promise.resolve();
  return (readContext: () => ReminderContext): Promise<void> => {
    queue = queue.then(() => rebuild(readContext)).catch(log);
    return queue;
  };
}
