import {
  quoteSizeIn,
  WIDGET_TYPE,
  type WidgetEntry,
} from "@devotional/practice/widget";
import { faceOf } from "./face";
import type { IosWidgetProps } from "./IosWidget";
import { link, palette } from "./identity.json";

/** A layout is not told its size, so these are the smallest for each class of iPhone, in points. */
const NARROWEST = { screen: 0, small: 141, wide: 292, tall: 311 };
const SIZES = [
  { screen: 428, small: 170, wide: 364, tall: 382 },
  { screen: 390, small: 158, wide: 338, tall: 354 },
  { screen: 360, small: 148, wide: 321, tall: 324 },
];
const MARGINS = 2 * 16;
const LOCK_SCREEN = { width: 153, height: 68 };

export function iosTimeline(entries: WidgetEntry[], screenWidth: number) {
  const { small, wide, tall } =
    SIZES.find(({ screen }) => screenWidth >= screen) ?? NARROWEST;
  return entries.map((entry) => {
    const sizeIn = (width: number, height: number) =>
      quoteSizeIn({ width: width - MARGINS, height: height - MARGINS }, entry);
    const props: IosWidgetProps = {
      day: {
        ...faceOf(entry),
        link,
        palette,
        type: WIDGET_TYPE,
        quoteSizes: {
          systemSmall: sizeIn(small, small),
          systemMedium: sizeIn(wide, small),
          systemLarge: sizeIn(wide, tall),
          accessoryRectangular: quoteSizeIn(LOCK_SCREEN, entry),
        },
      },
    };
    return { date: new Date(entry.startsAt), props };
  });
}
