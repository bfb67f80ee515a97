import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import { type Accent, WASH } from "@/lib/theme/colors";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props {
  accent?: Accent;
  icon: LucideIcon;
  message?: string;
  /** Its one action, which the whole banner performs. */
  onPress?: () => void;
  title: string;
}

export function Banner({ icon, title, message, accent, onPress }: Props) {
  const hasLargeText = useHasLargeText();
  const className = cn(
    "flex-row items-center gap-3 rounded-card px-4 py-3",
    accent ? WASH[accent] : "bg-well"
  );
  const body = (
    <>
      {hasLargeText ? null : <Icon icon={icon} tone={accent} />}
      <View className="flex-1">
        <Text className="font-semibold" tone="ink" variant="caption">
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable className={className} onPress={onPress}>
      {body}
      <Icon icon={ChevronRight} tone={accent} />
    </Touchable>
  ) : (
    <View className={className}>{body}</View>
  );
}
