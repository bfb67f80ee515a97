import {
  addDays,
  type CivilDate,
  clockIn,
  instantAt,
  toBadi,
} from "@devotional/almanac";
import type { Occasion } from "../occasion";
import { type DailyPlan, planDaily } from "./daily";
import {
  kindsSwitchedOn,
  type ReminderKind,
  type ReminderSwitches,
} from "./kinds";
import {
  LATEST_DELIVERY_MS,
  type Notice,
  type PlanContext,
  type Reminder,
} from "./reminder";

/** What iOS keeps. */
const MOST_PENDING = 64;
const MOST_DATED = 60;
/** Enough for 60 Feasts, counting the year that is nearly over. */
const MOST_YEARS = 5;

export type ReminderContext = PlanContext & { settings: ReminderSwitches };

export interface ReminderPlan extends Pick<DailyPlan, "late" | "silenced"> {
  /** Devotions whose reminder, if it is showing, should be cleared. */
  answered: Occasion[];
  /** All that should be pending: the daily reminders, then the dated ones in order. */
  coming: Reminder[];
}

/** The kinds that are switched on and have what they need. */
export const activeKinds = ({ settings, place }: ReminderContext) =>
  kindsSwitchedOn(settings).filter(({ needsPlace }) => place || !needsPlace);

const toReminder = (
  notice: Notice,
  kind: ReminderKind,
  zone: string
): Reminder => ({
  ...notice,
  setting: kind.setting,
  channelId: kind.channel.id,
  fireAt: instantAt({ date: notice.date, time: notice.time, zone }),
});

const sortable = ({ date, time }: Pick<Notice, "date" | "time">) =>
  `${date} ${time}`;

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** The days to announce, in order. Lazy, since the plan stops once it is full. */
function* daysFrom(first: CivilDate, kinds: ReminderKind[]) {
  const { year } = toBadi(first);
  for (let ahead = 0; ahead < MOST_YEARS; ahead += 1) {
    yield* kinds
      .flatMap((kind) =>
        (kind.dated?.daysOf(year + ahead) ?? []).map(({ date }) => ({
          kind,
          date,
        }))
      )
      .filter(({ date }) => date >= first)
      .sort((a, b) => compare(a.date, b.date));
  }
}

function planDated(context: ReminderContext, room: number) {
  const { now, zone } = context;
  const present = sortable(clockIn({ instant: now, zone }));
  const overdue = clockIn({
    instant: new Date(now.getTime() - LATEST_DELIVERY_MS),
    zone,
  });
  const coming: { at: string; kind: ReminderKind; notice: Notice }[] = [];
  const late: string[] = [];
  let lastDate: CivilDate | undefined;
  for (const { kind, date } of daysFrom(overdue.date, activeKinds(context))) {
    if (coming.length >= room) {
      // A day in the following week may still be announced sooner.
      lastDate ??= addDays(date, 7);
      if (date > lastDate) {
        break;
      }
    }
    for (const notice of kind.dated?.noticesFor(date, context) ?? []) {
      const at = sortable(notice);
      if (at > present) {
        coming.push({ at, kind, notice });
      } else if (at > sortable(overdue)) {
        late.push(notice.id);
      }
    }
  }
  return {
    late,
    coming: coming
      .sort((a, b) => compare(a.at, b.at))
      .slice(0, room)
      .map(({ notice, kind }) => toReminder(notice, kind, zone)),
  };
}

export function planReminders(context: ReminderContext): ReminderPlan {
  const devotions = activeKinds(context).flatMap((kind) => {
    const { occasion } = kind;
    return occasion ? { ...planDaily(occasion, context), occasion, kind } : [];
  });
  const daily = devotions.flatMap(({ notices, kind }) =>
    notices.map((notice) => toReminder(notice, kind, context.zone))
  );
  const dated = planDated(
    context,
    Math.min(MOST_DATED, MOST_PENDING - daily.length)
  );
  return {
    coming: [...daily, ...dated.coming],
    late: [...devotions.flatMap(({ late }) => late), ...dated.late],
    silenced: devotions.flatMap(({ silenced }) => silenced),
    answered: devotions
      .filter(({ isAnswered }) => isAnswered)
      .map(({ occasion }) => occasion),
  };
}
