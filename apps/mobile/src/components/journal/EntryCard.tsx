import { formatCivil } from "@devotional/almanac";
import type { EntrySummary } from "@devotional/storage/journal";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { CARD } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDailyQuestion } from "@/lib/db/journal";
import { cn } from "@/lib/theme/cn";

function Question({ dayIndex }: { dayIndex: number }) {
  return (
    <Text className="font-medium" tone="ink" variant="caption">
      {useDailyQuestion(dayIndex).data}
    </Text>
  );
}

interface Props {
  entry: EntrySummary;
  tag?: "Draft" | "Earlier version";
}

export function EntryCard({ entry, tag }: Props) {
  const { id, localDate, questionDayIndex, excerpt } = entry;
  const navigation = useNavigation();
  return (
    <Touchable
      className={cn(CARD, "gap-1 p-4")}
      onPress={() => navigation.navigate("Entry", { id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="shrink font-medium" variant="caption">
          {formatCivil(localDate)}
        </Text>
        {tag ? (
          <Chip accent={tag === "Draft" ? "dawn" : undefined} label={tag} />
        ) : null}
      </View>
      {questionDayIndex === null ? null : (
        <Question dayIndex={questionDayIndex} />
      )}
      <Text numberOfLines={3}>{excerpt}</Text>
    </Touchable>
  );
}
