import type { CivilDate } from "@devotional/almanac";
import { QueryState } from "@/components/ui/query-state";
import { useDayPassage, useDevotionLogsOn } from "@/lib/db/devotions";
import { DevotionCards } from "./DevotionCards";
import { PassageCard } from "./PassageCard";

function DayPassage(props: { date: CivilDate; reference?: string }) {
  const passage = useDayPassage(props.date, props.reference);
  return (
    <QueryState query={passage} what="this day’s passage">
      {(piece) => <PassageCard piece={piece} />}
    </QueryState>
  );
}

/** Any date's devotions and passage, as they were prayed. */
export function DayDevotions({ date }: { date: CivilDate }) {
  return (
    <QueryState query={useDevotionLogsOn(date)} what="this day’s devotions">
      {(logs) => (
        <>
          <DevotionCards date={date} logs={logs} />
          <DayPassage
            date={date}
            reference={logs.find((log) => log.texts)?.texts?.passage}
          />
        </>
      )}
    </QueryState>
  );
}
