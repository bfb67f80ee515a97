import { entryAt, type WidgetEntry } from "@devotional/practice/widget";
import { File, Paths } from "expo-file-system";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget";
import { readMoment } from "@/lib/device/clock";
import { androidWidget } from "./android-widget";
import { name } from "./identity.json";

const store = () => new File(Paths.document, "widget-entries.json");

/** Keeps the entries for Android's periodic updates, and redraws the widgets now. */
export async function storeEntries(entries: WidgetEntry[]): Promise<void> {
  store().write(JSON.stringify(entries));
  await requestWidgetUpdate({
    widgetName: name,
    renderWidget: (size) => androidWidget(entryAt(entries, readMoment()), size),
  });
}

async function readEntries(): Promise<WidgetEntry[]> {
  try {
    return JSON.parse(await store().text());
  } catch {
    // Not written yet, or cut short by a full disk; the next launch writes it again.
    return [];
  }
}

/** Android runs the task, with the app closed, when a widget is added, resized or due. */
export function registerRedraw(): void {
  registerWidgetTaskHandler(async ({ renderWidget, widgetInfo }) => {
    const entry = entryAt(await readEntries(), readMoment());
    renderWidget(androidWidget(entry, widgetInfo));
  });
}
