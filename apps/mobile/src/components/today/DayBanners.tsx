import {
  addDays,
  fastTimes,
  formatTime,
  type HolyDay,
  holyDayOn,
  isFastDay,
  TEHRAN,
} from "@devotional/almanac";
import { useNavigation } from "@react-navigation/native";
import Star from "lucide-react-native/icons/star";
import Sunrise from "lucide-react-native/icons/sunrise";
import { Banner } from "@/components/ui/banner";
import { type Day, labelTime } from "./day";

function HolyDayBanner({ holyDay, when }: { holyDay: HolyDay; when: string }) {
  const navigation = useNavigation();
  return (
    <Banner
      accent={holyDay.solemn ? undefined : "action"}
      icon={Star}
      message={when}
      onPress={() => navigation.navigate("Day", { date: holyDay.date })}
      title={holyDay.name}
    />
  );
}

function describeEve(day: Day): string {
  const { sunset, hasSet } = day.nightfall;
  if (sunset === null) {
    return "Holy Day, tomorrow";
  }
  return hasSet
    ? "Holy Day, begun at sunset"
    : `Holy Day, from sunset, ${labelTime(sunset, day)}`;
}

function FastBanner(day: Day) {
  const navigation = useNavigation();
  const { date, place } = day;
  const { begins, ends, byClock } = fastTimes({ date, place: place ?? TEHRAN });
  const from = formatTime(begins, day.hourCycle);
  const until = labelTime(ends, day);
  return (
    <Banner
      accent="dawn"
      icon={Sunrise}
      message={
        byClock
          ? `No sunrise/sunset here, so by the clock: ${from} to ${until}`
          : `Sunrise ${from}, sunset ${until}`
      }
      onPress={() => navigation.navigate("Day", { date })}
      title="The Fast"
    />
  );
}

/** Today's Holy Day, the Fast's times, and tomorrow's Holy Day on its eve. */
export function DayBanners(day: Day) {
  const today = holyDayOn(day.date);
  const tomorrow = holyDayOn(addDays(day.date, 1));
  return (
    <>
      {today ? (
        <HolyDayBanner
          holyDay={today}
          when={
            day.nightfall.hasSet
              ? "Holy Day, ended at sunset"
              : "Holy Day, today"
          }
        />
      ) : null}
      {isFastDay(day.date) && <FastBanner {...day} />}
      {tomorrow ? (
        <HolyDayBanner holyDay={tomorrow} when={describeEve(day)} />
      ) : null}
    </>
  );
}
