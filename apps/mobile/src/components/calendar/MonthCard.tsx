import type { BadiMonth, CivilDate } from "@devotional/almanac";
import {
  calendarMonth,
  formatSpan,
  isCalendarYear,
  shiftMonth,
} from "@devotional/almanac/calendar";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { DayCell } from "./DayCell";
import { MARKERS } from "./markers";
import { Stepper } from "./Stepper";

interface Props {
  onChange: (month: BadiMonth) => void;
  shown: BadiMonth;
  today: CivilDate;
}

/** Five days to a row: every month has one shape, and Ayyám-i-Há fits a line. */
export function MonthCard({ shown, today, onChange }: Props) {
  const navigation = useNavigation();
  const month = calendarMonth(shown);
  return (
    <Card className="gap-1 p-1.5">
      <Stepper
        canStep={(step) => isCalendarYear(shiftMonth(shown, step).year)}
        caption={formatSpan(month)}
        onStep={(step) => onChange(shiftMonth(shown, step))}
        title={`${month.name} · ${month.meaning}`}
        unit="month"
      />
      <View className="flex-row flex-wrap">
        {month.days.map((day) => (
          <DayCell
            day={day}
            isToday={day.date === today}
            key={day.badi.day}
            onPress={() => navigation.navigate("Day", { date: day.date })}
          />
        ))}
      </View>
      <Divider className="mx-2.5" />
      <View
        aria-hidden
        className="flex-row flex-wrap justify-center gap-x-5 py-1.5"
      >
        {MARKERS.map(({ label, icon, accent }) => (
          <View className="flex-row items-center gap-1.5" key={label}>
            <Icon icon={icon} size={14} tone={accent} />
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
