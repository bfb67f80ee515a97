import {
  addDays,
  feastOn,
  formatSeasonDay,
  formatWithoutYear,
  monthOf,
  seasonDayOf,
} from "@devotional/almanac";
import { type CalendarDay, cautionFor } from "@devotional/almanac/calendar";
import { View } from "react-native";
import { Text } from "@/components/ui/text";

export function DayHeading({ day }: { day: CalendarDay }) {
  const { badi, holyDay } = day;
  const season = seasonDayOf(day.date);
  const [headline, ...details] = [
    holyDay?.name,
    feastOn(day.date),
    // The Holy Days of Riḍván already say which of its days they are.
    season && !holyDay && formatSeasonDay(season),
    holyDay &&
      (holyDay.workSuspended ? "Work is suspended" : "Work is not suspended"),
  ].filter(Boolean);
  const caution = cautionFor(badi.year);
  return (
    <View className="gap-0.5 px-1 pt-3">
      <Text level={2} variant="title">
        {headline ??
          `Day ${badi.day} of the month of ${monthOf(badi.month).meaning}`}
      </Text>
      {details.length > 0 && <Text tone="ink-soft">{details.join(" · ")}</Text>}
      {holyDay || day.isFeast ? (
        <Text tone="ink-soft">
          From sunset on {formatWithoutYear(addDays(day.date, -1))}
        </Text>
      ) : null}
      {caution ? (
        <Text className="pt-2" variant="caption">
          {caution}
        </Text>
      ) : null}
    </View>
  );
}
