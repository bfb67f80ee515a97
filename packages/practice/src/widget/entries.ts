import {
  addDays,
  type CivilDate,
  clockIn,
  formatBadiDay,
  instantAt,
  toBadi,
} from "@devotional/almanac";
import type { Completion } from "../occasion";
import { streakOn } from "../streak";

const DAYS_AHEAD = 30;

export interface WidgetQuote {
  date: CivilDate;
  quote: string;
  /** Author and citation; a quote is never shown without it. */
  source: string;
}

/** What a widget shows from one midnight to the next. */
export interface WidgetEntry extends WidgetQuote {
  badiDate: string;
  /** The date's first instant, in milliseconds since 1970. */
  startsAt: number;
  streak: number;
}

/** Today, and the days for which widgets must be right without the app. */
export const widgetDates = (today: CivilDate): CivilDate[] =>
  Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => addDays(today, days));

/** An entry for each quote, in date order, with the streak as it will stand if nothing more is completed. */
export function widgetEntries(input: {
  logs: Completion[];
  quotes: WidgetQuote[];
  zone: string;
}): WidgetEntry[] {
  const { zone } = input;
  let { logs } = input;
  return input.quotes.map((quote) => {
    const { date } = quote;
    const instant = instantAt({ date, time: "00:00", zone });
    const { utcOffsetMinutes } = clockIn({ instant, zone });
    const { count } = streakOn({ logs, today: date, utcOffsetMinutes });
    if (count === 0) {
      // Earlier logs can count no more, so years of them are not read again for each day.
      logs = logs.filter(({ localDate }) => localDate > date);
    }
    return {
      ...quote,
      badiDate: formatBadiDay(toBadi(date)),
      startsAt: instant.getTime(),
      streak: count,
    };
  });
}

/** The entry for a date. When the entries run out the last stays, and before they begin the first shows. */
export function entryOn(
  entries: WidgetEntry[],
  date: CivilDate
): WidgetEntry | undefined {
  return entries.find((entry) => entry.date >= date) ?? entries.at(-1);
}
