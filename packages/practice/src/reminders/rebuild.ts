import { AsyncQueuer } from "@tanstack/pacer/async-queuer";
import type { ReminderKind } from "./kinds";
import {
  activeKinds,
  planReminders,
  type ReminderContext,
  type ReminderPlan,
} from "./plan";
import type { Reminder, ReminderScheduler } from "./reminder";

interface RebuilderOptions {
  log: (error: unknown) => void;
  /** Stores the list of reminders that are now pending. */
  record: (pending: Reminder[]) => Promise<unknown>;
  scheduler: ReminderScheduler;
}

export interface RebuildResult {
  hasFailed: boolean;
  /** Kinds that are switched on, but have no reminder known to be pending. */
  unscheduled: ReminderKind[];
}

/**
 * Makes the function that brings the pending reminders into line with the plan.
 * Rebuilds run one at a time, each reading its context when its turn comes.
 * An error is logged and reported in the result, and the next rebuild tries again.
 */
export function createRebuilder({ scheduler, record, log }: RebuilderOptions) {
  // Empty at launch, so everything is scheduled once: after a force-stop,
  // Android still lists reminders whose alarms are gone.
  let scheduled = new Map<string, Reminder>();

  function isUpToDate(reminder: Reminder, plan: ReminderPlan): boolean {
    const { id, title, body, time, fireAt, isWeekly } = reminder;
    const known = scheduled.get(id);
    if (known?.title !== title || known.body !== body || known.time !== time) {
      return false;
    }
    // A weekly reminder moves on by itself, but not back if the clock was wrong.
    return isWeekly && !plan.silenced.includes(id)
      ? known.fireAt <= fireAt
      : known.fireAt.getTime() === fireAt.getTime();
  }

  /** Returns the reminders that are pending afterwards. */
  async function apply(
    plan: ReminderPlan,
    errors: unknown[]
  ): Promise<Reminder[]> {
    // Reminders are replaced in place, since the app may be closed at any moment.
    await scheduler.cancelAll({
      except: [...plan.coming.map(({ id }) => id), ...plan.late],
    });
    const pendingIds = new Set(await scheduler.pendingIds());
    scheduled = new Map([...scheduled].filter(([id]) => pendingIds.has(id)));
    // Scheduling a late weekly reminder again would move it to next week.
    const isLate = ({ id }: Reminder) =>
      pendingIds.has(id) && plan.late.includes(id);
    const results = await Promise.allSettled(
      plan.coming
        .filter((reminder) => !(isLate(reminder) || isUpToDate(reminder, plan)))
        .map(async (reminder) => {
          await scheduler.schedule(reminder);
          scheduled.set(reminder.id, reminder);
          pendingIds.add(reminder.id);
        })
    );
    errors.push(
      ...results.flatMap((result) =>
        result.status === "rejected" ? [result.reason] : []
      )
    );
    return plan.coming.filter(({ id }) => pendingIds.has(id));
  }

  async function rebuild(context: ReminderContext): Promise<RebuildResult> {
    const errors: unknown[] = [];
    let pending = [...scheduled.values()];
    try {
      if ((await scheduler.permissionStatus()) !== "granted") {
        await scheduler.cancelAll();
        await record([]).catch(log);
        return { hasFailed: false, unscheduled: [] };
      }
      // Planning comes first, so that a failure leaves the old reminders in place.
      const plan = planReminders(context);
      pending = await apply(plan, errors);
      await Promise.all([
        record(pending),
        ...plan.answered.map((occasion) => scheduler.dismiss(occasion)),
      ]).catch(log);
    } catch (error) {
      errors.push(error);
    }
    if (errors.length > 0) {
      log(errors[0]);
    }
    return {
      hasFailed: errors.length > 0,
      unscheduled: activeKinds(context).filter(
        (kind) => !pending.some(({ setting }) => setting === kind.setting)
      ),
    };
  }

  const queue = new AsyncQueuer((task: () => Promise<void>) => task());
  return (readContext: () => ReminderContext) =>
    new Promise<RebuildResult>((resolve) => {
      queue.addItem(() => rebuild(readContext()).then(resolve));
    });
}
