import type { LessonKey } from "@devotional/library";
import { useDebouncer } from "@tanstack/react-pacer/debouncer";
import { useRef } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import { useSaveLessonPosition } from "@/lib/db/courses";

const REST_MS = 250;

/** Props for a lesson's Screen, which open it `openAt` (0 to 1) of the way down and save how far it is read. */
export function useLessonScroll(key: LessonKey, openAt: number) {
  const scrollRef = useRef<ScrollView>(null);
  const heights = useRef({ content: 0, screen: 0 });
  const hasOpened = useRef(false);
  const save = useDebouncer(useSaveLessonPosition(key), {
    wait: REST_MS,
    onUnmount: (pending) => pending.flush(),
  });

  function range() {
    const { content, screen } = heights.current;
    return screen > 0 ? content - screen : 0;
  }
  function measure(height: { content: number } | { screen: number }) {
    Object.assign(heights.current, height);
    if (range() > 0 && !hasOpened.current) {
      hasOpened.current = true;
      scrollRef.current?.scrollTo({ y: openAt * range(), animated: false });
    }
  }

  return {
    scrollRef,
    scrollProps: {
      onContentSizeChange: (_width: number, content: number) =>
        measure({ content }),
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        measure({ screen: nativeEvent.layout.height }),
    },
    onScrollOffset(y: number) {
      if (range() > 0) {
        save.maybeExecute(Math.min(1, Math.max(0, y / range())));
      }
    },
  };
}
