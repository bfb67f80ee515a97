import { type CivilDate, monthOf, toBadi } from "@devotional/almanac";
import { monthOfPractice, type PracticeDay } from "@devotional/practice";
import { useMemo } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { countDays } from "@/lib/count-days";
import { useDevotionHistory } from "@/lib/db/devotions";

/** A kept day fills half of its bead and a full day all of it, dusk over dawn. */
const BEADS: Record<PracticeDay["state"], string> = {
  open: "bg-hairline",
  kept: "border border-dawn",
  full: "bg-moon",
};

const Bead = ({ state }: Pick<PracticeDay, "state">) => (
  <View
    className={`h-6 w-2.5 justify-end overflow-hidden rounded-full ${BEADS[state]}`}
  >
    {state !== "open" && <View className="h-1/2 bg-sun" />}
  </View>
);

export function MonthStrip({ today }: { today: CivilDate }) {
  const { keptDays } = useDevotionHistory();
  const { days, totalKept } = useMemo(
    () => monthOfPractice({ kept: keptDays, today }),
    [keptDays, today]
  );
  const { name, meaning } = monthOf(toBadi(today).month);
  const kept = days.filter(({ state }) => state !== "open");
  const full = kept.filter(({ state }) => state === "full");
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="font-medium" tone="ink" variant="caption">
          {name} · {meaning}
        </Text>
        <Text variant="caption">{countDays(totalKept)} kept in all</Text>
      </View>
      <View
        accessible
        aria-label={`${name}: ${countDays(kept.length)} kept, ${full.length} full`}
        className="flex-row"
        role="img"
      >
        {days.map(({ date, state }) => (
          <View className="w-1/19 items-center gap-1" key={date}>
            <Bead state={state} />
            {date === today && <View className="size-1 rounded-full bg-ink" />}
          </View>
        ))}
      </View>
    </Card>
  );
}
