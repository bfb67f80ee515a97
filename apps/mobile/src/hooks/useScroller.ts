import { useCallback, useRef } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "./useReducedMotion";

/** Moves a page, without animation if the user has asked for less motion. */
export function useScroller() {
  const reduceMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => scrollRef.current?.scrollTo({ y, animated: !reduceMotion }),
    [reduceMotion]
  );
  return { scrollRef, scrollTo };
}
