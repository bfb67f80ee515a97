import { entryOn, type WidgetEntry } from "@devotional/practice/widget";
import { File, Paths } from "expo-file-system";
import {
  requestWidgetUpdate,
  type WidgetTaskHandler,
} from "react-native-android-widget";
import { readMoment } from "@/lib/device/clock";
import { androidWidget } from "./android-widget";
import { name } from "./identity.json";

const store = () => new File(Paths.document, "widget-entries.json");

const todayOf = (entries: WidgetEntry[]) => entryOn(entries, readMoment().date);

/** Keeps the entries for Android's periodic updates, and redraws the widgets now. */
export async function writeWidgets(entries: WidgetEntry[]): Promise<void> {
  store().write(JSON.stringify(entries));
  await requestWidgetUpdate({
    widgetName: name,
    renderWidget: (size) => androidWidget(todayOf(entries), size),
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

/** Android runs this, with the app closed, when a widget is added, resized or due. */
export const redrawWidget: WidgetTaskHandler = async ({
  renderWidget,
  widgetInfo,
}) => {
  renderWidget(androidWidget(todayOf(await readEntries()), widgetInfo));
};
