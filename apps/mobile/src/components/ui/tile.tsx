import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { cn } from "@/lib/theme/cn";
import { type Accent, WASH } from "@/lib/theme/colors";
import { Icon } from "./icon";

interface Props {
  accent?: Accent;
  className?: string;
  icon: LucideIcon;
}

export function Tile({ icon, accent = "action", className }: Props) {
  return (
    <View
      className={cn(
        "size-10 items-center justify-center rounded-card",
        WASH[accent],
        className
      )}
    >
      <Icon icon={icon} tone={accent} />
    </View>
  );
}
