import type { WidgetEntry } from "@devotional/practice/widget";
import { countDays } from "@/lib/count-days";

/** A widget's words, the same on both platforms. */
export interface WidgetText {
  heading: string;
  quote: string;
  source: string;
  /** Empty when hidden: the app group's store cannot hold a null. */
  streak: string;
}

export const widgetTextOf = (entry: WidgetEntry): WidgetText => ({
  heading: entry.badiDate,
  quote: entry.quote,
  source: entry.source,
  streak: entry.streak === null ? "" : `Streak: ${countDays(entry.streak)}`,
});
