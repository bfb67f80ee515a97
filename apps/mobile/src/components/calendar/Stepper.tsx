import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useSpokenChange } from "@/hooks/useSpokenChange";
import { cn } from "@/lib/theme/cn";

interface Props {
  canStep: (step: number) => boolean;
  caption: string;
  onStep: (step: number) => void;
  title: string;
  unit: "month" | "year";
}

export function Stepper({ title, caption, unit, canStep, onStep }: Props) {
  const hasLargeText = useHasLargeText();
  useSpokenChange(`${title}, ${caption}`);
  const words = (className: string) => (
    <View aria-live="polite" className={className}>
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
  );
  return (
    <View
      className={cn(
        "flex-row items-center justify-between",
        hasLargeText && "flex-wrap"
      )}
    >
      {hasLargeText ? words("w-full py-1") : null}
      <IconButton
        disabled={!canStep(-1)}
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
        repeatable
      />
      {hasLargeText ? null : words("flex-1 py-1")}
      <IconButton
        disabled={!canStep(1)}
        icon={ChevronRight}
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
        repeatable
      />
    </View>
  );
}
