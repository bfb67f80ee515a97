import {
  iosQuoteSizes,
  WIDGET_TYPE,
  type WidgetEntry,
} from "@devotional/practice/widget";
import type { IosWidgetProps } from "./IosWidget";
import { link, palette } from "./identity.json";
import { widgetTextOf } from "./widget-text";

export function iosTimeline(
  entries: WidgetEntry[],
  screenWidth: number
): { date: Date; props: IosWidgetProps }[] {
  // Given an empty timeline, iOS would go on showing the last picture.
  if (entries.length === 0) {
    return [{ date: new Date(0), props: {} }];
  }
  return entries.map((entry) => ({
    date: new Date(entry.startsAt),
    props: {
      day: {
        ...widgetTextOf(entry),
        link,
        palette,
        type: WIDGET_TYPE,
        quoteSizes: iosQuoteSizes(entry, screenWidth),
      },
    },
  }));
}
