import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import type { Advice } from "./advice";
import { PrayerButton } from "./PrayerButton";

/** Stands where the dial would, without taking the rest of the screen as an empty state does. */
export function NoNeedle(
  props: Advice & { icon: LucideIcon; children?: ReactNode }
) {
  return (
    <>
      <View className="-my-4">
        <EmptyState {...props} />
      </View>
      <PrayerButton />
    </>
  );
}
