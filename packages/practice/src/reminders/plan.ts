import { clockIn, toBadi } from "@devotional/almanac";
import { dailyReminder } from "./daily";
import { kindsSwitchedOn, type ReminderSwitches } from "./kinds";
import type { DatedReminder, PlanContext, Reminder } from "./reminder";

/** With the two daily reminders this stays under iOS's limit of 64 pending. */
const MOST_DATED = 60;

export type ReminderContext = PlanContext & { settings: ReminderSwitches };

function datedReminders(context: ReminderContext): DatedReminder[] {
  const { now, zone, settings } = context;
  const planners = kindsSwitchedOn(settings).flatMap(
    ({ planYear }) => planYear ?? []
  );
  const coming: DatedReminder[] = [];
  let { year } = toBadi(clockIn({ instant: now, zone }).date);
  while (planners.length > 0 && coming.length < MOST_DATED) {
    const ofYear = planners.flatMap((planYear) => planYear(year, context));
    coming.push(...ofYear.filter(({ fireAt }) => fireAt > now));
    year += 1;
  }
  return coming
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime())
    .slice(0, MOST_DATED);
}

/** Everything that should be pending: the daily reminders, then the next 60 dated ones. */
export function planReminders(context: ReminderContext): Reminder[] {
  const { settings } = context;
  return [
    ...kindsSwitchedOn(settings).flatMap(({ occasion }) =>
      occasion ? dailyReminder(occasion, settings[`${occasion}Time`]) : []
    ),
    ...datedReminders(context),
  ];
}
