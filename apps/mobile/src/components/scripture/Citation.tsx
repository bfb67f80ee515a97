import type { Piece } from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

/** A piece's author and source, which opens the Reader at its first paragraph. */
export function Citation({ piece }: { piece: Piece }) {
  const navigation = useNavigation();
  const { author, citation, isExcerpt, paragraphs } = piece;
  const [first] = paragraphs;
  return (
    <Touchable
      accessibilityHint="Opens the book at this place"
      className="flex-row items-center justify-between gap-3"
      onPress={() =>
        first && navigation.navigate("Reader", { paragraphId: first.id })
      }
    >
      <View className="shrink">
        <Text className="font-medium" tone="ink" variant="caption">
          {author}
        </Text>
        <Text variant="caption">
          {citation}
          {isExcerpt ? " (excerpt)" : null}
        </Text>
      </View>
      <Icon icon={BookOpen} size={18} />
    </Touchable>
  );
}
