import type { Settings } from "@devotional/storage";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Uniwind } from "uniwind";

export const applyTheme = (theme: Settings["theme"]): void =>
  Uniwind.setTheme(theme);

/** The root view shows through while screens move. */
export function paintRoot(color: string): void {
  setBackgroundColorAsync(color).catch(console.warn);
}

/** React Native applies the system text size to every size by itself. */
export const scaledTextSize = (points: number): number => points;
