import { useMemo } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";

/** Fades the bar's small title in as the large one scrolls away. */
export function useTitleOnScroll() {
  return useMemo(() => {
    const offset = new Animated.Value(0);
    return {
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        offset.setValue(event.nativeEvent.contentOffset.y),
      titleOpacity: offset.interpolate({
        inputRange: [30, 70],
        outputRange: [0, 1],
        extrapolate: "clamp",
      }),
    };
  }, []);
}
