import type { WidgetEntry } from "@devotional/practice/widget";
import { TurboModuleRegistry } from "react-native";

/** Null in Expo Go, where loading the widget library would be fatal. */
export const androidStore = (): typeof import("./android-store") | null =>
  TurboModuleRegistry.get("AndroidWidget") ? require("./android-store") : null;

export async function writeWidgets(entries: WidgetEntry[]): Promise<void> {
  await androidStore()?.storeEntries(entries);
}
