import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface Props {
  canStep: (step: number) => boolean;
  caption: string;
  onStep: (step: number) => void;
  title: string;
  unit: "month" | "year";
}

export function Stepper({ title, caption, unit, canStep, onStep }: Props) {
  return (
    <View className="flex-row items-center">
      <IconButton
        disabled={!canStep(-1)}
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" className="flex-1 py-1">
        <Text
          className="text-center"
          level={2}
          variant={unit === "month" ? "heading" : "strong"}
        >
          {title}
        </Text>
        <Text className="text-center" variant="caption">
          {caption}
        </Text>
      </View>
      <IconButton
        disabled={!canStep(1)}
        icon={ChevronRight}
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
