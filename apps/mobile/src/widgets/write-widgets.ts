import type { WidgetEntry } from "@devotional/practice/widget";
import { requireOptionalNativeModule } from "expo";

/** Null in Expo Go, where loading the widget library would be fatal. */
const iosStore = (): typeof import("./ios-store") | null =>
  requireOptionalNativeModule("ExpoWidgets") ? require("./ios-store") : null;

export async function writeWidgets(entries: WidgetEntry[]): Promise<void> {
  await iosStore()?.storeEntries(entries);
}
