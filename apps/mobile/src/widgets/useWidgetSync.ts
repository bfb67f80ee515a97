import type { CivilDate } from "@devotional/almanac";
import {
  type WidgetQuote,
  widgetDates,
  widgetEntries,
} from "@devotional/practice/widget";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useRef } from "react";
import { useForeground } from "@/hooks/useForeground";
import { passageOn } from "@/lib/db/day-plan";
import { useDevotionHistory } from "@/lib/db/devotions";
import { todayAtom, zoneAtom } from "@/lib/store/moment";
import { writeWidgets } from "./write-widgets";

function quoteOn(date: CivilDate): WidgetQuote {
  const { author, citation, isExcerpt, paragraphs } = passageOn(date);
  return {
    date,
    quote: paragraphs.map(({ text }) => text).join("\n"),
    source: `${author}, ${citation}${isExcerpt ? " (excerpt)" : ""}`,
  };
}

/** Rewrites the widgets at launch, on each return, and whenever the date or the logs change. */
export function useWidgetSync(): void {
  const kept = useDevotionHistory().keptDays;
  const today = useAtomValue(todayAtom);
  const zone = useAtomValue(zoneAtom);
  const queue = useRef(Promise.resolve());

  const sync = useCallback(() => {
    // In turn, so that an earlier streak never overwrites a later one.
    queue.current = queue.current
      .then(async () => {
        const quotes = widgetDates(today).map(quoteOn);
        await writeWidgets(widgetEntries({ kept, quotes, zone }));
      })
      .catch((error: unknown) =>
        console.warn("The widgets were not updated", error)
      );
  }, [kept, today, zone]);

  useEffect(sync, [sync]);
  useForeground(sync);
}
