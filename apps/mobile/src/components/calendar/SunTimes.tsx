import { TEHRAN } from "@devotional/almanac";
import {
  type CalendarDay,
  CLOCK_RULE,
  eventsOf,
} from "@devotional/almanac/calendar";
import { View } from "react-native";
import { PlaceBanner } from "@/components/place/PlaceBanner";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { usePlace } from "@/hooks/usePlace";

export function SunTimes({ day }: { day: CalendarDay }) {
  const place = usePlace();
  const events = eventsOf({ day, place: place ?? TEHRAN });
  const isPolar = events.some(({ byClock }) => byClock);
  return (
    <>
      <Group
        note={isPolar ? CLOCK_RULE : undefined}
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
                  {time}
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
