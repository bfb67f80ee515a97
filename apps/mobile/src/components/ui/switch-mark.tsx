import { View } from "react-native";
import { cn } from "@/lib/theme/cn";

interface Props {
  disabled?: boolean;
  value: boolean;
}

export function SwitchMark({ value, disabled }: Props) {
  const isLit = value && !disabled;
  return (
    <View
      className={cn(
        "h-8 w-13 justify-center rounded-full border-2 px-1",
        value ? "items-end" : "items-start",
        isLit ? "border-action bg-action" : "border-edge bg-well",
        disabled && "border-hairline"
      )}
    >
      <View
        className={cn(
          "size-5 rounded-full",
          isLit ? "bg-on-fill" : "bg-edge",
          disabled && "bg-hairline"
        )}
      />
    </View>
  );
}
