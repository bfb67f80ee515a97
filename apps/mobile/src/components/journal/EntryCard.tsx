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
import { PassageSource } from "./EntryPassage";

const TAGS = {
  saved: null,
  draft: { label: "Draft", accent: "dawn" },
  "unsaved-edit": { label: "Unsaved edit", accent: "dawn" },
  "not-stored": { label: "Not stored yet", accent: "dawn" },
  "other-version": { label: "Other version" },
  "other-draft": { label: "Draft, other version" },
} as const;

function Question({ id }: { id: number }) {
  return (
    <Text className="font-medium" tone="ink" variant="caption">
      {useDailyQuestion(id).data}
    </Text>
  );
}

export function EntryCard({ entry }: { entry: EntrySummary }) {
  const { id, localDate, questionDayIndex, passageReference, excerpt, status } =
    entry;
  const navigation = useNavigation();
  const tag = TAGS[status];
  return (
    <Touchable
      className={cn(CARD, "gap-1 p-4")}
      onPress={() => navigation.navigate("Entry", { id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="shrink font-medium" variant="caption">
          {formatCivil(localDate)}
        </Text>
        {tag ? <Chip {...tag} /> : null}
      </View>
      {questionDayIndex === null ? null : <Question id={questionDayIndex} />}
      <Text numberOfLines={3}>{excerpt}</Text>
      {passageReference ? <PassageSource reference={passageReference} /> : null}
      {status === "not-stored" ? (
        <Text tone="danger" variant="caption">
          Free some space before closing the app.
        </Text>
      ) : null}
    </Touchable>
  );
}
