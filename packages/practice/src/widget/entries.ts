import {
  addDays,
  type CivilDate,
  clockIn,
  formatBadiDay,
  instantAt,
  toBadi,
} from "@devotional/almanac";
import { NIGHT_ENDS } from "../occasion";
import { type KeptRun, streakOn } from "../streak";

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
  runs: KeptRun[] | null;
  quotes: WidgetQuote[];
  zone: string;
}): WidgetEntry[] {
  const { runs, zone } = input;
  return input.quotes.flatMap((quote) => {
    const { date } = quote;
    const midnight = instantAt({ date, time: "00:00", zone });
    const { utcOffsetMinutes } = clockIn({ instant: midnight, zone });
    const streakAt = (time: string) =>
      runs && streakOn({ runs, today: date, time, utcOffsetMinutes }).count;
    const first = {
      ...quote,
      badiDate: formatBadiDay(toBadi(date)),
      time: "00:00",
      startsAt: midnight.getTime(),
      streak: streakAt("00:00"),
    };
    const streak = streakAt(NIGHT_ENDS);
    if (streak === first.streak) {
      return first;
    }
    const startsAt = instantAt({ date, time: NIGHT_ENDS, zone }).getTime();
    return [first, { ...first, time: NIGHT_ENDS, startsAt, streak }];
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
