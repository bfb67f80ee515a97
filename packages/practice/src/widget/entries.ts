import {
  addDays,
  type CivilDate,
  clockIn,
  formatBadiDay,
  instantAt,
  toBadi,
} from "@devotional/almanac";
import { NIGHT_ENDS } from "../occasion";
import { type StreakLog, streakOn } from "../streak";

const DAYS_AHEAD = 30;

export interface WidgetQuote {
  date: CivilDate;
  quote: string;
  /** Author and citation; a quote is never shown without it. */
  source: string;
}

/** What a widget shows from `time` on `date` until the next entry. */
export interface WidgetEntry extends WidgetQuote {
  badiDate: string;
  /** That time, in milliseconds since 1970. */
  startsAt: number;
  /** Null when the user has hidden it. */
  streak: number | null;
  time: string;
}

/** Today, and the days for which widgets must be right without the app. */
export const widgetDates = (today: CivilDate): CivilDate[] =>
  Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => addDays(today, days));

/**
 * An entry at each quote's midnight, with the streak as it will stand if
 * nothing more is completed, and another at 03:00 if it changes then.
 */
export function widgetEntries(input: {
  /** Null hides the streak. */
  runs: StreakLog[] | null;
  quotes: WidgetQuote[];
  zone: string;
}): WidgetEntry[] {
  const { runs, zone } = input;
  let hasEnded = false;
  function streakAt(today: CivilDate, time: string) {
    if (!runs || hasEnded) {
      return runs && 0;
    }
    const instant = instantAt({ date: today, time, zone });
    const { utcOffsetMinutes } = clockIn({ instant, zone });
    const { count } = streakOn({ logs: runs, today, time, utcOffsetMinutes });
    hasEnded = count === 0 && runs.every(({ localDate }) => localDate < today);
    return count;
  }
  return input.quotes.flatMap((quote) => {
    const { date } = quote;
    const entryFrom = (time: string, streak: number | null) => ({
      ...quote,
      badiDate: formatBadiDay(toBadi(date)),
      time,
      startsAt: instantAt({ date, time, zone }).getTime(),
      streak,
    });
    const first = entryFrom("00:00", streakAt(date, "00:00"));
    const later = streakAt(date, NIGHT_ENDS);
    return later === first.streak
      ? first
      : [first, entryFrom(NIGHT_ENDS, later)];
  });
}

/** The entry for what the clock shows. When the entries run out the last stays, and before they begin the first shows. */
export function entryAt(
  entries: WidgetEntry[],
  { date, time }: Pick<WidgetEntry, "date" | "time">
): WidgetEntry | undefined {
  const isAhead = (entry: WidgetEntry) =>
    entry.date > date || (entry.date === date && entry.time > time);
  return entries.filter((entry) => !isAhead(entry)).at(-1) ?? entries[0];
}
