import type { Settings } from "@devotional/storage";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import { Uniwind } from "uniwind";

export function applyTheme(theme: Settings["theme"]): void {
  if (theme === "system") {
    // Makes React Native read the scheme again. Android reports no change to an
    // app without a screen, and the widget can start this code the night before.
    Appearance.setColorScheme("unspecified");
  }
  Uniwind.setTheme(theme);
}

/** The root view shows through while screens move. */
export function paintRoot(color: string): void {
  setBackgroundColorAsync(color).catch(console.warn);
}

/** React Native applies the system text size to every size by itself. */
export const scaledTextSize = (points: number): number => points;
