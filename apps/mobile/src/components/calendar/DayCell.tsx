import { monthOf } from "@devotional/almanac";
import {
  type CalendarDay,
  observancesOf,
  shortParts,
} from "@devotional/almanac/calendar";
import type { DayState } from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import { WASH } from "@/lib/theme/colors";
import { DAY_STATE_NAMES, KeptMark } from "./KeptMark";
import { markersOf } from "./markers";

/** Beyond this, a month's name would no longer fit a third of the screen. */
const LARGEST_TEXT = 2.5;

interface Props {
  day: CalendarDay;
  isToday: boolean;
  state?: DayState;
}

/** Memoised, so that the logs arriving redraws only the days that were kept. */
export const DayCell = memo(({ day, isToday, state }: Props) => {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const civil = shortParts(day.date);
  const markers = markersOf(day);
  const [mainMarker] = markers;
  // The name holds the visible words in order, so that voice control finds it.
  const name = [
    `${monthOf(day.badi.month).name} ${day.badi.day}`,
    `${civil.weekday} ${civil.day} ${civil.month}`,
    ...observancesOf(day),
    ...(state ? [DAY_STATE_NAMES[state]] : []),
    ...(isToday ? ["today"] : []),
  ];
  return (
    // On some screens, rounding makes five exact fifths too wide for a row.
    <View className={cn("p-0.5", hasLargeText ? "w-[33.3%]" : "w-[19.99%]")}>
      <Touchable
        aria-label={name.join(", ")}
        className={cn(
          "grow items-center rounded-control border-2 py-1",
          mainMarker && WASH[mainMarker.accent],
          isToday ? "border-action" : "border-transparent"
        )}
        onPress={() => navigation.navigate("Day", { date: day.date })}
      >
        <Text
          maxFontSizeMultiplier={LARGEST_TEXT}
          tone={isToday ? "action" : "ink"}
          variant="heading"
        >
          {day.badi.day}
        </Text>
        <Text
          className="text-center text-label"
          maxFontSizeMultiplier={LARGEST_TEXT}
          tone="ink-soft"
        >
          {`${civil.weekday}\n${civil.day} ${civil.month}`}
        </Text>
        <View className="mt-0.5 h-3.5 flex-row gap-1">
          {markers.map(({ label, icon, accent }) => (
            <Icon icon={icon} key={label} size={14} tone={accent} />
          ))}
        </View>
        {state ? (
          <KeptMark className="absolute top-1.5 right-1" state={state} />
        ) : null}
      </Touchable>
    </View>
  );
});
