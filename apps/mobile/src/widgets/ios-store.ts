import type { WidgetEntry } from "@devotional/practice/widget";
import { createWidget } from "expo-widgets";
import { Dimensions } from "react-native";
import { IosWidget } from "./IosWidget";
import { name } from "./identity.json";
import { iosTimeline } from "./ios-timeline";

/** iOS keeps the entries in the app group, and moves through them by itself. */
export function storeEntries(entries: WidgetEntry[]): void {
  const { width } = Dimensions.get("screen");
  createWidget(name, IosWidget).updateTimeline(iosTimeline(entries, width));
}
