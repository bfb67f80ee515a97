import type { SectionParagraph } from "@devotional/library";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useSettings } from "@/lib/db/settings";

/** The rows are measured in several rounds, and are done once none has moved for this long. */
const STILL_MS = 300;

interface Line {
  /** How far down its paragraph, from 0 to 1. */
  depth: number;
  index: number;
}

interface Hold {
  timer?: ReturnType<typeof setTimeout>;
  top?: number;
}

/** Keeps the top line where it is while a new text size or screen width reflows the section. */
export function useLineHolding(
  ref: RefObject<FlashListRef<SectionParagraph> | null>
) {
  const { textSize } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const line = useRef<Line | null>(null);
  const hold = useRef<Hold | null>(null);

  const scrollTo = (offset: number) =>
    ref.current?.scrollToOffset({
      offset,
      animated: false,
      skipFirstItemOffset: false,
    });

  /** Where the line that was last at the top lies now. */
  const topOfLine = () => {
    const layout = line.current && ref.current?.getLayout(line.current.index);
    return line.current && layout
      ? layout.y + line.current.depth * layout.height
      : null;
  };

  const realign = () => {
    const top = topOfLine();
    if (hold.current && top !== null && top !== hold.current.top) {
      scrollTo(top);
      clearTimeout(hold.current.timer);
      // Once more at the end, since FlashList makes corrections of its own.
      const timer = setTimeout(() => {
        hold.current = null;
        scrollTo(top);
      }, STILL_MS);
      hold.current = { top, timer };
    }
  };

  // biome-ignore lint/correctness/useExhaustiveDependencies: it runs when the text reflows, and reads only refs
  useLayoutEffect(() => {
    hold.current = line.current && {};
    realign();
    return () => clearTimeout(hold.current?.timer);
  }, [textSize, width, fontScale]);

  return {
    /** For each time that the list has laid out its rows. */
    realign,
    topOfLine,
    isHolding: () => hold.current !== null,
    /** For each scroll that is the user's. */
    follow(top: number) {
      const index = Math.max(0, ref.current?.getFirstVisibleIndex() ?? 0);
      const layout = ref.current?.getLayout(index);
      line.current =
        layout && top > 0
          ? { index, depth: (top - layout.y) / layout.height }
          : null;
    },
  };
}
