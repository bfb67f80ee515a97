import { type Prayer, readingMinutes } from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import { Extract } from "@/components/scripture/Extract";
import { CARD } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/theme/cn";

export const authorAndLength = ({ author, wordCount }: Prayer): string =>
  `${author} · ${readingMinutes(wordCount)} min`;

interface Props {
  /** A line above the prayer's own words. */
  label: string | null;
  prayer: Prayer;
  topicId?: string;
}

export function PrayerRow({ prayer, label, topicId }: Props) {
  const navigation = useNavigation();
  return (
    <Touchable
      className={cn(CARD, "mb-2 gap-1 px-4 py-3")}
      onPress={() =>
        navigation.navigate("Reader", {
          paragraphId: prayer.firstParagraphId,
          isReading: false,
          topic: topicId,
        })
      }
      testID="prayer"
    >
      {label ? (
        <Text className="font-medium" tone="ink" variant="caption">
          {label}
        </Text>
      ) : null}
      <Extract>{prayer.firstLine}</Extract>
      <Text variant="caption">{authorAndLength(prayer)}</Text>
    </Touchable>
  );
}
