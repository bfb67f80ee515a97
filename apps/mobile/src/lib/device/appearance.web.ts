import type { Settings } from "@devotional/storage";
import { Uniwind } from "uniwind";

/** public/index.html reads the stored choice before the database can open. */
export function applyTheme(theme: Settings["theme"]): void {
  Uniwind.setTheme(theme);
  if (theme === "system") {
    localStorage.removeItem("theme");
  } else {
    localStorage.setItem("theme", theme);
  }
}

export function paintRoot(color: string): void {
  document.body.style.backgroundColor = color;
}

export const scaledTextSize = (points: number): string => `${points / 16}rem`;
