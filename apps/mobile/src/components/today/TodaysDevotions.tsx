import { civilParts } from "@devotional/almanac";
import {
  dueDevotion,
  type Logs,
  type Moment,
  wakingDate,
} from "@devotional/practice";
import {
  DevotionCard,
  DevotionCards,
} from "@/components/devotion/DevotionCards";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { useSettings } from "@/lib/db/settings";

export function TodaysDevotions({
  logs,
  moment,
}: {
  logs: Logs;
  moment: Moment;
}) {
  const { morningTime, eveningTime } = useSettings();
  const showTime = useTimeFormat();
  const { date } = moment;
  const due = dueDevotion({ logs, clock: moment, morningTime, eveningTime });
  // After midnight, a bare "Evening" could be taken for last night's.
  const isLateNight = wakingDate(moment) < date;
  return (
    <>
      {due && due.date < date ? (
        <DevotionCard
          {...due}
          isDue
          title="Last night’s Evening"
          when={civilParts(due.date).weekday}
        />
      ) : null}
      <DevotionCards
        date={date}
        due={due?.date === date ? due.occasion : undefined}
        logs={logs}
        when={{
          morning: showTime(morningTime),
          evening: isLateNight ? "Later" : showTime(eveningTime),
        }}
      />
    </>
  );
}
