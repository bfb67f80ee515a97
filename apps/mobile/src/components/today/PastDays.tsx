import {
  addDays,
  type CivilDate,
  daysInMonth,
  formatBadiDay,
  monthOf,
  toBadi,
} from "@devotional/almanac";
import { countKeptDays, dayStatesOf } from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import { memo } from "react";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { countDays } from "@/lib/count-days";
import { useKeptRuns, useRecentDevotions } from "@/lib/db/devotions";
import { useSettings } from "@/lib/db/settings";
import { BeadString } from "./BeadString";

function MonthBeads({ today }: { today: CivilDate }) {
  const navigation = useNavigation();
  const total = `${countDays(countKeptDays(useKeptRuns(), today))} kept in all`;
  const states = dayStatesOf(useRecentDevotions());
  const badi = toBadi(today);
  const { name, meaning } = monthOf(badi.month);
  const days = Array.from(
    { length: daysInMonth(badi) },
    (_, index) => states[addDays(today, index + 1 - badi.day)]
  );
  const kept = countDays(days.filter(Boolean).length);
  const full = days.filter((state) => state === "full").length;
  return (
    <Touchable
      accessibilityHint="Opens the calendar"
      aria-label={`${name}, ${meaning}, ${total}. This month: ${kept} kept, ${full} full`}
      className="gap-2 pt-4 pb-2"
      onPress={() => navigation.navigate("Tabs", { screen: "Calendar" })}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4">
        <Text variant="strong">
          {name} · {meaning}
        </Text>
        <Text variant="caption">{total}</Text>
      </View>
      <BeadString days={days} todayIndex={badi.day - 1} />
    </Touchable>
  );
}

/** The month so far, and the ways back to its days. Memoised, since Today renders again every minute. */
export const PastDays = memo(({ today }: { today: CivilDate }) => {
  const navigation = useNavigation();
  const { hideStreak } = useSettings();
  const yesterday = addDays(today, -1);
  return (
    <Group>
      {hideStreak ? null : <MonthBeads today={today} />}
      <Row
        caption={formatBadiDay(toBadi(yesterday))}
        icon={History}
        onPress={() => navigation.navigate("Day", { date: yesterday })}
        title="Yesterday"
      />
    </Group>
  );
});
