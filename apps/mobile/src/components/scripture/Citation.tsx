import { labelledCitation, type Piece } from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import { PieceActions } from "./PieceActions";

/** A piece's author and source, which open the Reader at its first paragraph, beside its actions. */
export function Citation({ piece }: { piece: Piece }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const [first] = piece.paragraphs;
  return (
    <View className="flex-row flex-wrap items-center">
      <Touchable
        accessibilityHint="Opens the book at this place"
        className={cn("justify-center", hasLargeText ? "w-full" : "flex-1")}
        onPress={() =>
          first && navigation.navigate("Reader", { paragraphId: first.id })
        }
      >
        <View className="flex-row items-center gap-1.5">
          <Text className="shrink font-medium" tone="ink" variant="caption">
            {piece.author}
          </Text>
          <Icon icon={BookOpen} size={14} />
        </View>
        <Text variant="caption">{labelledCitation(piece)}</Text>
      </Touchable>
      <PieceActions piece={piece} />
    </View>
  );
}
