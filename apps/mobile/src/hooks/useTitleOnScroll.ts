import { useMemo } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";

const FADE = 40;

/** Fades the bar's small title in as the large one, which ends at `titleEnd`, scrolls away. */
export function useTitleOnScroll(titleEnd = 30) {
  return useMemo(() => {
    const offset = new Animated.Value(0);
    const fadeIn = (from: number, to: number) =>
      offset.interpolate({
        inputRange: [from, to],
        outputRange: [0, 1],
        extrapolate: "clamp",
      });
    return {
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        offset.setValue(event.nativeEvent.contentOffset.y),
      titleOpacity: fadeIn(titleEnd, titleEnd + FADE),
      edgeOpacity: fadeIn(0, 16),
    };
  }, [titleEnd]);
}
