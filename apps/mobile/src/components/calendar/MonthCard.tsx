import {
  addDays,
  type BadiMonth,
  type CivilDate,
  fromBadi,
} from "@devotional/almanac";
import {
  calendarMonth,
  formatSpan,
  isCalendarYear,
  shiftMonth,
} from "@devotional/almanac/calendar";
import { useMemo } from "react";
import { View } from "react-native";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useDayStates } from "@/lib/db/devotions";
import { useSettings } from "@/lib/db/settings";
import { DayCell } from "./DayCell";
import { DAY_STATE_NAMES, KeptMark } from "./KeptMark";
import { MARKERS } from "./markers";
import { Stepper } from "./Stepper";

interface Props {
  onChange: (month: BadiMonth) => void;
  shown: BadiMonth;
  today: CivilDate;
}

/** Five days to a row: every month has one shape, and Ayyám-i-Há fits a line. */
export function MonthCard({ shown, today, onChange }: Props) {
  const month = useMemo(
    () => calendarMonth({ year: shown.year, month: shown.month }),
    [shown.year, shown.month]
  );
  // The year and a month on either side, so that a step shows its marks at once.
  const nawRuz = fromBadi({ year: shown.year, month: 1, day: 1 });
  const states = useDayStates({
    from: addDays(nawRuz, -19),
    to: addDays(nawRuz, 366 + 19),
  });
  // A run of marked days is a streak by another name.
  const { hideStreak } = useSettings();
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
            state={hideStreak ? undefined : states[day.date]}
          />
        ))}
      </View>
      <Divider className="mx-2.5" />
      <View
        aria-hidden
        className="flex-row flex-wrap justify-center gap-x-3 py-1.5"
      >
        {MARKERS.map(({ label, icon, accent }) => (
          <View className="flex-row items-center gap-1" key={label}>
            <Icon icon={icon} size={14} tone={accent} />
            <Text className="text-label" tone="ink-soft">
              {label}
            </Text>
          </View>
        ))}
        {hideStreak
          ? null
          : (["kept", "full"] as const).map((state) => (
              <View className="flex-row items-center gap-1" key={state}>
                <KeptMark state={state} />
                <Text className="text-label" tone="ink-soft">
                  {DAY_STATE_NAMES[state]}
                </Text>
              </View>
            ))}
      </View>
    </Card>
  );
}
