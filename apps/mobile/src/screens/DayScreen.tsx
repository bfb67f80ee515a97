import {
  type CivilDate,
  formatBadi,
  formatCivil,
  monthOf,
} from "@devotional/almanac";
import {
  calendarDay,
  cautionFor,
  isCalendarDate,
  observancesOf,
} from "@devotional/almanac/calendar";
import { View } from "react-native";
import { NotInCalendar } from "@/components/calendar/NotInCalendar";
import { ProgrammeView } from "@/components/calendar/ProgrammeView";
import { SunTimes } from "@/components/calendar/SunTimes";
import { DayReminderSwitches } from "@/components/reminders/ReminderSettings";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { ScreenProps } from "@/lib/routes";

function Day({ date }: { date: CivilDate }) {
  const day = calendarDay(date);
  const { badi, holyDay } = day;
  const month = monthOf(badi.month);
  const [headline, ...others] = observancesOf(day);
  const work =
    holyDay &&
    (holyDay.workSuspended ? "Work is suspended" : "Work is not suspended");
  const details = [...others, work].filter(Boolean).join(" · ");
  const caution = cautionFor(badi.year);

  return (
    <Screen subtitle={formatCivil(date)} title={formatBadi(badi)}>
      <View className="gap-0.5 px-1 pt-3">
        <Text level={2} variant="title">
          {headline ?? `Day ${badi.day} of the month of ${month.meaning}`}
        </Text>
        {details ? <Text tone="ink-soft">{details}</Text> : null}
      </View>
      {caution ? (
        <Text className="px-1" variant="caption">
          {caution}
        </Text>
      ) : null}
      <SunTimes day={day} />
      {holyDay ? <ProgrammeView holyDay={holyDay} /> : null}
      <DayReminderSwitches date={date} />
    </Screen>
  );
}

export function DayScreen({ route }: ScreenProps<"Day">) {
  const { date } = route.params;
  return isCalendarDate(date) ? (
    <Day date={date} />
  ) : (
    <NotInCalendar what="day" />
  );
}
