import {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const TITLE_FADE = 40;
const EDGE_FADE = 16;

function fadeIn(offset: number, from: number, length: number) {
  "worklet";
  return interpolate(
    offset,
    [from, from + length],
    [0, 1],
    Extrapolation.CLAMP
  );
}

/**
 * Fades the bar's small title in as the large one, which ends at `titleEnd`, scrolls away.
 * `onScroll` runs on the UI thread, so it needs a PageScroll or an AnimatedList.
 */
export function useTitleOnScroll(
  titleEnd = 30,
  onOffset?: (y: number) => void
) {
  const offset = useSharedValue(0);
  return {
    onScroll: useAnimatedScrollHandler(({ contentOffset }) => {
      offset.set(contentOffset.y);
      if (onOffset) {
        scheduleOnRN(onOffset, contentOffset.y);
      }
    }),
    titleOpacity: useDerivedValue(() =>
      fadeIn(offset.get(), titleEnd, TITLE_FADE)
    ),
    edgeOpacity: useDerivedValue(() => fadeIn(offset.get(), 0, EDGE_FADE)),
  };
}
