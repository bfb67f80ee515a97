import type { LucideIcon } from "lucide-react-native";
import { View, type ViewProps } from "react-native";
import { cn } from "@/lib/theme/cn";
import { type Accent, WASH } from "@/lib/theme/colors";
import { Icon } from "./icon";
import { Text } from "./text";

interface Props extends ViewProps {
  accent?: Accent;
  icon?: LucideIcon;
  label: string;
}

export function Chip({ label, icon, accent, className, ...rest }: Props) {
  const tone = accent ?? "ink-soft";
  return (
    <View
      className={cn(
        "max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1",
        accent ? WASH[accent] : "bg-well",
        className
      )}
      {...rest}
    >
      {icon ? <Icon icon={icon} size={14} tone={tone} /> : null}
      <Text className="shrink font-semibold text-label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
