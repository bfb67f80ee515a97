import type { ContentsEntry } from "@devotional/library";
import { View } from "react-native";
import { Extract } from "@/components/scripture/Extract";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/theme/cn";

interface Props {
  /** Named only where it is not the book's. */
  author: string | null;
  entry: ContentsEntry;
  /** The sections of one part share a card. */
  isFirstOfPart: boolean;
  isLastOfPart: boolean;
  onPress: () => void;
}

export function ContentsRow({
  entry,
  author,
  isFirstOfPart,
  isLastOfPart,
  onPress,
}: Props) {
  const { part, title, subtitle, openingWords } = entry;
  const caption = [subtitle, author].filter(Boolean).join(" · ");
  return (
    <View className={cn(isLastOfPart && "pb-3")}>
      {isFirstOfPart && part ? (
        <Text className="px-1 pt-3 pb-2" level={2} variant="label">
          {part}
        </Text>
      ) : null}
      <Touchable
        className={cn(
          "min-h-14 justify-center gap-0.5 border-hairline border-x border-b bg-surface px-4 py-3",
          isFirstOfPart && "rounded-t-card border-t",
          isLastOfPart && "rounded-b-card"
        )}
        onPress={onPress}
      >
        <Text variant="strong">{title}</Text>
        {openingWords ? <Extract>{openingWords}</Extract> : null}
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Touchable>
    </View>
  );
}
