import {
  addDays,
  type CivilDate,
  clockIn,
  formatBadiDay,
  instantAt,
  toBadi,
} from "@devotional/almanac";
import type { KeptDays } from "../kept-days";
import { countStreak } from "../streak";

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
  kept: KeptDays;
  quotes: WidgetQuote[];
  zone: string;
}): WidgetEntry[] {
  const { kept, zone } = input;
  return input.quotes.map((quote) => {
    const { date } = quote;
    const instant = instantAt({ date, time: "00:00", zone });
    const { utcOffsetMinutes } = clockIn({ instant, zone });
    return {
      ...quote,
      badiDate: formatBadiDay(toBadi(date)),
      startsAt: instant.getTime(),
      streak: countStreak(kept, { today: date, utcOffsetMinutes }),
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
