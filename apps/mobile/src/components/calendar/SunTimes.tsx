import { formatTime, TEHRAN } from "@devotional/almanac";
import {
  type CalendarDay,
  clockRule,
  eventsOf,
} from "@devotional/almanac/calendar";
import { View } from "react-native";
import { PlaceBanner } from "@/components/place/PlaceBanner";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { usePlace } from "@/hooks/usePlace";
import { useHourCycle } from "@/hooks/useTimeFormat";

export function SunTimes({ day }: { day: CalendarDay }) {
  const place = usePlace();
  const hourCycle = useHourCycle();
  const events = eventsOf({ day, place: place ?? TEHRAN });
  const isPolar = events.some(({ byClock }) => byClock);
  return (
    <>
      <Group
        note={isPolar ? clockRule(hourCycle) : undefined}
        title={`Times for ${place?.name ?? "Ṭihrán"}`}
      >
        {events.map(({ title, caption, time }) => (
          <Row
            caption={caption}
            key={title}
            title={title}
            trailing={
              <View className="items-end">
                <Text className="tabular-nums" variant="heading">
                  {formatTime(time, hourCycle)}
                </Text>
                {place ? null : <Text variant="caption">in Ṭihrán</Text>}
              </View>
            }
          />
        ))}
      </Group>
      <PlaceBanner place={place} />
    </>
  );
}
