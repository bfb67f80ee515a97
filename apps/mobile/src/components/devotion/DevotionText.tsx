import type { Devotion } from "@devotional/library";
import { View } from "react-native";
import { PieceView } from "@/components/scripture/PieceView";
import { Divider } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Accent } from "@/lib/theme/colors";

const PARTS = [
  ["quote", "Quote"],
  ["reading", "Reading"],
  ["prayer", "Prayer"],
] as const;

interface Props {
  accent: Accent;
  devotion: Devotion;
}

export function DevotionText({ devotion, accent }: Props) {
  return PARTS.map(([part, label]) => (
    <View aria-label={label} className="gap-4" key={part} role="region">
      <View className="flex-row items-center gap-3">
        <Text level={2} tone={accent} variant="label">
          {label}
        </Text>
        <Divider className="flex-1" />
      </View>
      <PieceView isQuote={part === "quote"} piece={devotion[part]} />
    </View>
  ));
}
