import { type Line, matchOffset } from "@devotional/library";
import { useState } from "react";
import type { ListRef } from "./useTopLine";

/** Where the Reader opens: with a line at the top, or with a match in view. */
export interface Landing extends Line {
  isMatch: boolean;
}

/** Opens the list inside a paragraph, whose height is known only once it is laid out. */
export function useLanding(ref: ListRef, { index, depth, isMatch }: Landing) {
  const [viewOffset, setViewOffset] = useState(0);
  return {
    listProps: {
      initialScrollIndex: index > 0 || viewOffset > 0 ? index : undefined,
      initialScrollIndexParams: { viewOffset },
    },
    /** For each time that the list has laid out its rows. */
    measure() {
      const paragraphHeight = ref.current?.getLayout(index)?.height ?? 0;
      const screenHeight = ref.current?.getWindowSize().height ?? 0;
      setViewOffset(
        isMatch
          ? matchOffset({ depth, paragraphHeight, screenHeight })
          : depth * paragraphHeight
      );
    },
    top: () => (ref.current?.getLayout(index)?.y ?? 0) + viewOffset,
  };
}
