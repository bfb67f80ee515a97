import type { PrayerTopic } from "@devotional/library";
import { View } from "react-native";
import { CARD } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import { topicIcon } from "./topic-icons";

interface Props {
  onOpen: (topicId: string) => void;
  topics: PrayerTopic[];
}

/** The topics that have prayers, under their headings, then the names of any that need the full library. */
export function TopicGrid({ topics, onOpen }: Props) {
  const hasLargeText = useHasLargeText();
  const filled = topics.filter(({ prayerCount }) => prayerCount > 0);
  const empty = topics.filter(({ prayerCount }) => prayerCount === 0);
  const tile = cn(
    CARD,
    "min-h-16 grow flex-row items-center gap-2.5 px-3 py-2",
    hasLargeText ? "basis-full" : "basis-40"
  );
  return (
    <>
      {[...new Set(filled.map(({ heading }) => heading))].map((heading) => (
        <View className="gap-2" key={heading}>
          <Text className="px-1 pt-3" level={2} variant="label">
            {heading}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {filled
              .filter((topic) => topic.heading === heading)
              .map(({ id, title }) => (
                <Touchable className={tile} key={id} onPress={() => onOpen(id)}>
                  {hasLargeText ? null : (
                    <Icon icon={topicIcon(id)} tone="action" />
                  )}
                  <Text className="shrink" variant="strong">
                    {title}
                  </Text>
                </Touchable>
              ))}
          </View>
        </View>
      ))}
      {empty.length > 0 && (
        <Text className="px-1 pt-3" variant="caption">
          The starter edition’s prayers are from Prayers and Meditations,
          arranged by this app. These topics need the full library:{" "}
          {empty.map(({ title }) => title).join(", ")}.
        </Text>
      )}
    </>
  );
}
