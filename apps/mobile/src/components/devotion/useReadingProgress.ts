import { useRef } from "react";
import type { LayoutRectangle } from "react-native";
import {
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

type Layouts = Record<string, LayoutRectangle>;

/** Follows where on the page the reader is, and where its parts lie. */
export function useReadingProgress() {
  const position = useSharedValue(0);
  const measured = useRef<Layouts>({});
  const layouts = useSharedValue<Layouts>({});
  return {
    layouts,
    position,
    onPartLayout(part: string, layout: LayoutRectangle) {
      measured.current = { ...measured.current, [part]: layout };
      layouts.set(measured.current);
    },
    // Stretched, so that scrolling to the end reaches the foot of the page.
    onScroll: useAnimatedScrollHandler((event) => {
      const { height } = event.contentSize;
      const range = Math.max(1, height - event.layoutMeasurement.height);
      position.set((event.contentOffset.y * height) / range);
    }),
  };
}

export type ReadingProgress = ReturnType<typeof useReadingProgress>;
