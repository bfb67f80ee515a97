import type { WidgetQuote } from "./entries";
import { quoteFitter } from "./fit";

/** An iOS layout is not told its size, so these are the smallest for each class of iPhone, in points. */
const NARROWEST = { screen: 0, small: 141, wide: 292, tall: 311 };
const SIZES = [
  { screen: 428, small: 170, wide: 364, tall: 382 },
  { screen: 390, small: 158, wide: 338, tall: 354 },
  { screen: 360, small: 148, wide: 321, tall: 324 },
];
const MARGINS = 2 * 16;
const LOCK_SCREEN = { width: 153, height: 68 };

/** A quote's type size in each family of iOS widget, or 0 where it does not fit. */
export function iosQuoteSizes(quote: WidgetQuote, screenWidth: number) {
  const { small, wide, tall } =
    SIZES.find(({ screen }) => screenWidth >= screen) ?? NARROWEST;
  const fit = quoteFitter(quote);
  const onHomeScreen = (width: number, height: number) =>
    fit({ width: width - MARGINS, height: height - MARGINS });
  return {
    systemSmall: onHomeScreen(small, small),
    systemMedium: onHomeScreen(wide, small),
    systemLarge: onHomeScreen(wide, tall),
    accessoryRectangular: fit(LOCK_SCREEN),
  };
}
