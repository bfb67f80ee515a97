import { addDays, type CivilDate } from "@devotional/almanac";
import type { CalendarDay } from "@devotional/almanac/calendar";
import { isCompleted } from "@devotional/practice";
import { DayDevotions } from "@/components/devotion/DayDevotions";
import { DevotionCard } from "@/components/devotion/DevotionCards";
import { DayEntries } from "@/components/journal/DayEntries";
import { Text } from "@/components/ui/text";
import { useDevotionLogsOn } from "@/lib/db/devotions";

/** A Feast's or Holy Day's own Evening is on its eve. */
function EveCard({ date }: { date: CivilDate }) {
  const logs = useDevotionLogsOn(date).data ?? [];
  return (
    <DevotionCard
      date={date}
      isDone={isCompleted({ logs, date, occasion: "evening" })}
      occasion="evening"
      title="The evening before"
    />
  );
}

/** The user's own part of a day: its devotions, passage and journal entries. */
export function DayRecord({ day }: { day: CalendarDay }) {
  const { date, holyDay, isFeast } = day;
  return (
    <>
      <Text className="-mb-1 px-1 pt-3" level={2} variant="label">
        Devotions
      </Text>
      {holyDay || isFeast ? <EveCard date={addDays(date, -1)} /> : null}
      <DayDevotions date={date} />
      <DayEntries date={date} />
    </>
  );
}
