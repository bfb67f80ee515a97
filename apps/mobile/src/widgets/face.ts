import type { WidgetEntry } from "@devotional/practice/widget";
import { countDays } from "@/lib/count-days";

/** A widget's words, the same on both platforms. */
export interface Face {
  heading: string;
  quote: string;
  source: string;
  streak: string;
}

export const faceOf = (entry: WidgetEntry): Face => ({
  heading: entry.badiDate,
  quote: entry.quote,
  source: entry.source,
  streak: `Streak: ${countDays(entry.streak)}`,
});
