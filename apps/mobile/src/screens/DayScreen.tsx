import { type CivilDate, formatBadi, formatCivil } from "@devotional/almanac";
import { calendarDay, isCalendarDate } from "@devotional/almanac/calendar";
import { useState } from "react";
import { DayHeading } from "@/components/calendar/DayHeading";
import { DayRecord } from "@/components/calendar/DayRecord";
import { FastLinks } from "@/components/calendar/FastLinks";
import { FeastReadings } from "@/components/calendar/FeastReadings";
import { NotInCalendar } from "@/components/calendar/NotInCalendar";
import { ProgrammeView } from "@/components/calendar/ProgrammeView";
import { SunTimes } from "@/components/calendar/SunTimes";
import { DayReminderSwitches } from "@/components/reminders/ReminderSettings";
import { Screen } from "@/components/ui/screen";
import { useToday } from "@/hooks/useMoment";
import type { ScreenProps } from "@/lib/routes";

function Day({ date }: { date: CivilDate }) {
  const day = calendarDay(date);
  const { badi, holyDay, isFast, isFeast } = day;
  const hasReadings = holyDay !== null || isFeast;
  // A past day opens on the user's own record, and a coming one on its
  // programme. Decided once, so that midnight moves nothing mid-reading.
  const today = useToday();
  const [isRecordFirst] = useState(!hasReadings || date < today);

  return (
    <Screen subtitle={formatCivil(date)} title={formatBadi(badi)}>
      <DayHeading day={day} />
      {isFast ? (
        <>
          <SunTimes day={day} />
          <FastLinks />
        </>
      ) : null}
      {isRecordFirst ? <DayRecord day={day} /> : null}
      {holyDay ? <ProgrammeView holyDay={holyDay} /> : null}
      {isFeast ? <FeastReadings month={badi.month} /> : null}
      {isFast ? null : <SunTimes day={day} />}
      {isRecordFirst ? null : <DayRecord day={day} />}
      <DayReminderSwitches date={date} />
    </Screen>
  );
}

export function DayScreen({ route }: ScreenProps<"Day">) {
  const { date } = route.params;
  return isCalendarDate(date) ? (
    <Day date={date} key={date} />
  ) : (
    <NotInCalendar what="day" />
  );
}
