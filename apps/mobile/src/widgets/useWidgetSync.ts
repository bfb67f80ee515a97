import type { CivilDate } from "@devotional/almanac";
import { authorAndCitation } from "@devotional/library";
import {
  type WidgetQuote,
  widgetDates,
  widgetEntries,
} from "@devotional/practice/widget";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useRef } from "react";
import { useForeground } from "@/hooks/useForeground";
import { passageOn } from "@/lib/db/day-plan";
import { useKeptRuns } from "@/lib/db/devotions";
import { useSettings } from "@/lib/db/settings";
import { todayAtom, zoneAtom } from "@/lib/store/moment";
import { writeWidgets } from "./write-widgets";

function quoteOn(date: CivilDate): WidgetQuote {
  const passage = passageOn(date);
  return {
    date,
    quote: passage.paragraphs.map(({ text }) => text).join("\n"),
    source: authorAndCitation(passage),
  };
}

/** Leaves the widgets and their store with no passage, date or streak. */
export const clearWidgets = (): Promise<void> => writeWidgets([]);

/** Writes the widgets at launch and whenever what they show changes. They are blank until onboarding ends. */
export function useWidgetSync(): void {
  const { onboarded, hideStreak } = useSettings();
  const keptRuns = useKeptRuns();
  const runs = hideStreak ? null : keptRuns;
  const today = useAtomValue(todayAtom);
  const zone = useAtomValue(zoneAtom);
  const hasFailed = useRef<boolean>(false);

  const sync = useCallback(async () => {
    hasFailed.current = false;
    try {
      const quotes = onboarded ? widgetDates(today).map(quoteOn) : [];
      await writeWidgets(widgetEntries({ runs, quotes, zone }));
    } catch (error) {
      hasFailed.current = true;
      console.warn("The widgets were not updated", error);
    }
  }, [onboarded, runs, today, zone]);

  useEffect(() => {
    sync();
  }, [sync]);
  useForeground(() => hasFailed.current && sync());
}
