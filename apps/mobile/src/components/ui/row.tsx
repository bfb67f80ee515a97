import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type PressableProps, View } from "react-native";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import type { Accent } from "@/lib/theme/colors";
import { Icon } from "./icon";
import { Text } from "./text";
import { Tile } from "./tile";
import { Touchable } from "./touchable";

interface Props extends Omit<PressableProps, "children" | "style"> {
  accent?: Accent;
  caption?: string;
  icon?: LucideIcon;
  title: string;
  /** Takes the place of a pressable row's chevron. */
  trailing?: ReactNode;
}

const ROW = "min-h-14 flex-row items-center gap-3 px-4 py-1";

/** One line of a list. With `onPress` the whole row is the control. */
export function Row({
  title,
  caption,
  icon,
  accent,
  trailing,
  className,
  ...pressable
}: Props) {
  const hasLargeText = useHasLargeText();
  const body = (
    <>
      {icon && !hasLargeText ? <Tile accent={accent} icon={icon} /> : null}
      <View className="shrink grow py-2">
        <Text tone={pressable.disabled ? "ink-soft" : "ink"} variant="strong">
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </>
  );
  if (!pressable.onPress) {
    return (
      <View
        className={cn(ROW, hasLargeText && "flex-wrap gap-y-0 pb-2", className)}
      >
        {body}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable className={cn(ROW, className)} {...pressable}>
      {body}
      {trailing === undefined && <Icon icon={ChevronRight} />}
      {trailing}
    </Touchable>
  );
}
