import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WhenReady } from "@/components/start-up/WhenReady";
import { cn } from "@/lib/theme/cn";
import { ScreenBoundary } from "./ScreenBoundary";

/** A browser keeps each visited tab beneath the current one, where the keyboard would still reach it. */
export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View className={cn("flex-1", !isFocused && "web:invisible")}>
      <ScreenBoundary>
        <WhenReady>{children}</WhenReady>
      </ScreenBoundary>
    </View>
  );
}
