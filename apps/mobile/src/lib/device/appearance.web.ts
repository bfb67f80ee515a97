import type { Settings } from "@devotional/storage";
import { Uniwind } from "uniwind";

export const applyTheme = (theme: Settings["theme"]): void =>
  Uniwind.setTheme(theme);

export function paintRoot(color: string): void {
  document.body.style.backgroundColor = color;
}

export const scaledTextSize = (points: number): string => `${points / 16}rem`;
