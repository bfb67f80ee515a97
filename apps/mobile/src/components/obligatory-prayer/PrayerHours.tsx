import { formatWithoutYear } from "@devotional/almanac";
import {
  type ObligatoryPrayer,
  prayerWindows,
  presentWindow,
  WINDOW_NAMES,
} from "@devotional/practice/obligatory-prayer";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useMoment } from "@/hooks/useMoment";
import { usePlace } from "@/hooks/usePlace";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { NamedPlace } from "@/lib/place";
import { describeSpan, HOURS, WINDOW_TITLES } from "./words";

function Times({
  prayer,
  place,
}: {
  place: NamedPlace;
  prayer: ObligatoryPrayer;
}) {
  const moment = useMoment();
  const showTime = useTimeFormat();
  const present = place.isOld
    ? null
    : presentWindow({ prayer, place, instant: moment.instant });
  const { date } = present ?? moment;
  const windows = prayerWindows({ prayer, place, date });
  return (
    <>
      {windows.map((span) => {
        const isOpen = present?.status === "open" && present.name === span.name;
        const tone = isOpen ? "action" : "ink";
        return (
          <View
            className="flex-row flex-wrap justify-between gap-x-3"
            key={span.name}
          >
            <Text className="shrink" tone={tone} variant="strong">
              {WINDOW_TITLES[span.name]}
              {isOpen ? " · now" : null}
            </Text>
            <Text className="shrink tabular-nums" tone={tone}>
              {describeSpan(span, showTime)}
            </Text>
          </View>
        );
      })}
      <Text variant="caption">
        {formatWithoutYear(date)} in {place.name}
        {place.isOld ? ", your last known position. " : ". "}
        {windows.some(({ byClock }) => byClock)
          ? "The sun does not both rise and set, so these hours follow the clock."
          : "Noon is solar noon, when the sun is highest."}
      </Text>
    </>
  );
}

/** When a prayer is said: with times where there is a place, and otherwise in words. */
export function PrayerHours({ prayer }: { prayer: ObligatoryPrayer }) {
  const navigation = useNavigation();
  const place = usePlace();
  const names = WINDOW_NAMES[prayer];
  if (names.length === 0) {
    return <Text variant="strong">{HOURS[prayer]}</Text>;
  }
  if (place) {
    return <Times place={place} prayer={prayer} />;
  }
  return (
    <>
      {names.map((name) => (
        <Text key={name} variant="strong">
          {WINDOW_TITLES[name]}
          {name === "evening" ? ", for two hours" : null}
        </Text>
      ))}
      <Button
        className="-my-2 -ml-2 self-start"
        label="Set your place to see the times"
        onPress={() => navigation.navigate("Place")}
        variant="plain"
      />
    </>
  );
}
