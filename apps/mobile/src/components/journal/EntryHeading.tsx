import { formatCivil } from "@devotional/almanac";
import { ScrollView } from "react-native";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useDailyQuestion } from "@/lib/db/journal";

// Capped, so that large text and a keyboard still leave room to write.
const CAPPED = {
  flexGrow: 0,
  flexShrink: 0,
  maxHeight: "35%",
  marginHorizontal: -12,
} as const;

interface Props {
  dayIndex: number;
  isLinked: boolean;
  localDate: string;
  onChange: (isLinked: boolean) => void;
}

/** The entry's date, and its optional link to that day's question. */
export function EntryHeading({
  localDate,
  dayIndex,
  isLinked,
  onChange,
}: Props) {
  const question = useDailyQuestion(dayIndex);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={CAPPED}>
      <Text className="px-4" variant="label">
        {formatCivil(localDate)}
      </Text>
      <SwitchRow
        caption="Link this question to the entry"
        onChange={onChange}
        title={question.data ?? "The day’s question"}
        value={isLinked}
      />
    </ScrollView>
  );
}
