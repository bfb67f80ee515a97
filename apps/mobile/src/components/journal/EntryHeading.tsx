import { formatCivil, formatWithoutYear } from "@devotional/almanac";
import { questionIdOf, wakingDate } from "@devotional/practice";
import type { EntryInput } from "@devotional/storage/journal";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useMoment } from "@/hooks/useMoment";
import { useDailyQuestion } from "@/lib/db/journal";
import { DatePicker } from "./DatePicker";
import { EntryPassage } from "./EntryPassage";

// Capped, so that large text and a keyboard still leave room to write.
const CAPPED = {
  flexGrow: 0,
  flexShrink: 0,
  maxHeight: "40%",
  marginHorizontal: -12,
} as const;

interface Props {
  entry: EntryInput;
  isNew: boolean;
  onChangeDate: (date: string) => void;
  onChangeQuestion: (id: number | null) => void;
}

function EntryDate({ entry: { localDate }, isNew, onChangeDate }: Props) {
  const now = useMoment();
  // Fixed at opening, so that the offer does not vanish at 03:00.
  const [opened] = useState(now);
  const lastNight =
    isNew && localDate === opened.date ? wakingDate(opened) : localDate;
  const offered = localDate > now.date ? now.date : lastNight;
  return (
    <View className="pr-1 pl-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="min-w-32 flex-1" variant="label">
          {formatCivil(localDate)}
        </Text>
        <DatePicker
          latest={now.date}
          onChange={onChangeDate}
          value={localDate}
        />
      </View>
      {offered === localDate ? null : (
        <Button
          className="-mt-2 -ml-2 self-start"
          label={`Move to ${formatWithoutYear(offered)}`}
          onPress={() => onChangeDate(offered)}
          variant="plain"
        />
      )}
    </View>
  );
}

function QuestionSwitch({
  entry: { localDate, questionDayIndex },
  onChangeQuestion,
}: Props) {
  // A question that was switched off is still the one to switch back on.
  const [unlinked, setUnlinked] = useState<number | null>(null);
  const id = questionDayIndex ?? unlinked ?? questionIdOf(localDate);
  return (
    <SwitchRow
      caption="Link this question to the entry"
      onChange={(isLinked) => {
        setUnlinked(id);
        onChangeQuestion(isLinked ? id : null);
      }}
      title={useDailyQuestion(id).data ?? "The day’s question"}
      value={questionDayIndex !== null}
    />
  );
}

/** The entry's date, its optional question, and the passage that it reflects on. */
export function EntryHeading(props: Props) {
  const { passageReference, questionDayIndex } = props.entry;
  // The day's question has nothing to do with a passage.
  const [hasQuestion] = useState(
    !passageReference || questionDayIndex !== null
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={CAPPED}
    >
      <EntryDate {...props} />
      {hasQuestion ? <QuestionSwitch {...props} /> : null}
      {passageReference ? <EntryPassage reference={passageReference} /> : null}
    </ScrollView>
  );
}
