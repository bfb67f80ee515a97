import { lengthOf, MAX_ENTRY_LENGTH } from "@devotional/storage/journal";
import { ScrollView } from "react-native";
import { Text } from "@/components/ui/text";
import { useSpokenChange } from "@/hooks/useSpokenChange";

const COUNT_FROM = MAX_ENTRY_LENGTH * 0.9;
const LEADING_COUNT = /^[\d,]+ /;
const formatCount = (count: number) => count.toLocaleString("en-GB");

interface Props {
  body: string;
  error?: string;
  isChanged: boolean;
  isDraftStored: boolean;
}

function warningFor({ body, error, isDraftStored }: Props) {
  const excess = lengthOf(body) - MAX_ENTRY_LENGTH;
  if (!isDraftStored) {
    return "Your latest words are not stored yet. Free some space, then save, before closing the app.";
  }
  return excess > 0
    ? `${formatCount(excess)} over the limit of ${formatCount(MAX_ENTRY_LENGTH)} characters. It is all kept as a draft: shorten it to save.`
    : error;
}

/** The line under the editor: where the text stands, or why it cannot be saved. */
export function EntryStatus(props: Props) {
  const warning = warningFor(props);
  const length = lengthOf(props.body);
  // Without the running count, which would be spoken again at every key.
  useSpokenChange(warning?.replace(LEADING_COUNT, ""));
  if (warning) {
    return (
      <ScrollView className="max-h-full flex-1" tabIndex={0}>
        <Text role="alert" tone="danger" variant="caption">
          {warning}
        </Text>
      </ScrollView>
    );
  }
  const parts = [
    props.isChanged && "Draft kept",
    length >= COUNT_FROM &&
      `${formatCount(length)} of ${formatCount(MAX_ENTRY_LENGTH)}`,
  ];
  return (
    <Text className="flex-1" variant="caption">
      {parts.filter(Boolean).join(" · ")}
    </Text>
  );
}
