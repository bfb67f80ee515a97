import type { DayState } from "@devotional/practice";
import { View } from "react-native";
import { cn } from "@/lib/theme/cn";

export const DAY_STATE_NAMES = { kept: "Kept", full: "Full day" };

/** One bead for a kept day and two for a full one, so that colour is not the only sign. */
export function KeptMark({
  state,
  className,
}: {
  className?: string;
  state: DayState;
}) {
  return (
    <View className={cn("gap-0.5", className)}>
      <View className="size-2 rounded-full bg-dawn" />
      {state === "full" && <View className="size-2 rounded-full bg-dusk" />}
    </View>
  );
}
