import type { ObligatoryPrayer } from "@devotional/practice/obligatory-prayer";
import { atom, useStore } from "jotai";
import { useRef, useState } from "react";
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { now } from "@/lib/device/clock";
import { nextStop, type Stop } from "./parts";

/** Long enough for a look at the compass, and over before the next prayer. */
const RESUME_WITHIN_MS = 15 * 60_000;

/** Outlives the screen, which going back to the compass closes. */
const lastOffsetAtom = atom<{
  at: number;
  offset: number;
  prayer: ObligatoryPrayer;
} | null>(null);

/** Steps through a prayer's parts, and reopens it where it was just left. */
export function usePrayerScroll(prayer: ObligatoryPrayer, partCount: number) {
  const store = useStore();
  const reduceMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  // Heights, not positions: a browser reports a layout only when its size changes.
  const view = useRef({
    heights: [] as number[],
    offset: 0,
    viewport: 0,
  });
  const toResume = useRef(store.get(lastOffsetAtom));
  const [next, setNext] = useState<Stop["kind"] | null>("part");

  const findStop = () =>
    nextStop({
      ...view.current,
      heights: view.current.heights.slice(0, partCount + 1),
    });

  function measure(
    { nativeEvent }: LayoutChangeEvent,
    keep: (height: number) => void
  ) {
    // A screen hidden behind another measures zero in a browser.
    if (nativeEvent.layout.height > 0) {
      keep(nativeEvent.layout.height);
      setNext(findStop()?.kind ?? null);
    }
  }

  return {
    scrollRef,
    next,
    goToNext() {
      const stop = findStop();
      if (stop) {
        scrollRef.current?.scrollTo({
          y: stop.offset,
          animated: !reduceMotion,
        });
      }
    },
    /** Block 0 is the header, and the parts follow. */
    onBlockLayout: (index: number) => (event: LayoutChangeEvent) =>
      measure(event, (height) => {
        view.current.heights[index] = height;
      }),
    onViewportLayout: (event: LayoutChangeEvent) =>
      measure(event, (height) => {
        view.current.viewport = height;
      }),
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      // A browser's last event comes late, and reads zero if the screen has gone.
      if (nativeEvent.layoutMeasurement.height === 0) {
        return;
      }
      const offset = nativeEvent.contentOffset.y;
      view.current.offset = offset;
      store.set(lastOffsetAtom, { prayer, offset, at: now().getTime() });
      setNext(findStop()?.kind ?? null);
    },
    onContentSizeChange() {
      const last = toResume.current;
      toResume.current = null;
      if (
        last?.prayer === prayer &&
        now().getTime() - last.at < RESUME_WITHIN_MS
      ) {
        scrollRef.current?.scrollTo({ y: last.offset, animated: false });
      }
    },
  };
}
