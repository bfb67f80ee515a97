// No repeating trigger can skip a day, and 90 single reminders for each devotion
// would pass iOS's limit of 64. So a daily reminder is seven weekly ones, and
// skipping a day swaps that weekday's for single ones in the weeks that follow.
import {
  addDays,
  type CivilDate,
  civilParts,
  clockIn,
  instantAt,
} from "@devotional/almanac";
import { devotionDateAt, isCompleted, type Occasion } from "../occasion";
import { LATEST_DELIVERY_MS, type Notice, type PlanContext } from "./reminder";

const WEEK = 7;
/** With twelve, the first day left without a reminder is the 91st. */
const SINGLE_WEEKS = 12;

export interface DailyPlan {
  /** Whether a reminder that is already showing should be cleared. */
  isAnswered: boolean;
  /** Ids that have just fallen due, and that Android may yet deliver. */
  late: string[];
  notices: Notice[];
  /** Like `late`, but their devotion is done, so they must be stopped. */
  silenced: string[];
}

export function planDaily(
  occasion: Occasion,
  { now, zone, settings, logs }: PlanContext
): DailyPlan {
  const time = settings[`${occasion}Time`];
  const ringsAt = (date: CivilDate) =>
    instantAt({ date, time, zone }).getTime();
  const isDone = (date: CivilDate) =>
    isCompleted({
      logs,
      occasion,
      date: devotionDateAt(occasion, { date, time }),
    });

  // Anyone may see a lock screen, so the words say nothing of faith.
  const notice = (date: CivilDate, isWeekly: boolean): Notice => ({
    // With the time and zone in the id, a moved reminder is never taken for a late one.
    id: [occasion, isWeekly ? civilParts(date).weekday : date, time, zone].join(
      "-"
    ),
    title: occasion === "morning" ? "Morning" : "Evening",
    body: "A quiet moment, when you are ready.",
    target: { occasion },
    date,
    time,
    isWeekly,
  });

  const today = clockIn({ instant: now, zone }).date;
  const next = ringsAt(today) > now.getTime() ? today : addDays(today, 1);
  const last = addDays(next, -1);
  const week = Array.from({ length: WEEK }, (_, day) =>
    notice(addDays(next, day), true)
  );
  const singles = () =>
    Array.from({ length: SINGLE_WEEKS }, (_, at) =>
      notice(addDays(next, WEEK * (at + 1)), false)
    );
  const justDue =
    now.getTime() - ringsAt(last) < LATEST_DELIVERY_MS
      ? [notice(last, true).id, notice(last, false).id]
      : [];

  return {
    notices: isDone(next) ? [...week.slice(1), ...singles()] : week,
    late: isDone(last) ? [] : justDue,
    silenced: isDone(last) ? justDue : [],
    isAnswered: isDone(last) || isDone(next),
  };
}
