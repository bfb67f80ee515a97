import type { Line, SectionParagraph } from "@devotional/library";
import type { FlashListRef } from "@shopify/flash-list";
import { useDebouncer } from "@tanstack/react-pacer/debouncer";
import { type RefObject, useLayoutEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useSettings } from "@/lib/db/settings";

/** The rows are measured in several rounds, and are done once none has moved for this long. */
const REFLOW_MS = 300;

export type ListRef = RefObject<FlashListRef<SectionParagraph> | null>;

/** Tracks the top line, and keeps it there while a new text size or screen width reflows the section. */
export function useTopLine(ref: ListRef) {
  const { textSize } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const line = useRef<Line | null>(null);
  const reflow = useRef<{ top?: number } | null>(null);

  const scrollTo = (offset: number) =>
    ref.current?.scrollToOffset({
      offset,
      animated: false,
      skipFirstItemOffset: false,
    });

  // Once more at the end, since FlashList makes corrections of its own.
  const endReflow = useDebouncer(
    (top: number) => {
      reflow.current = null;
      scrollTo(top);
    },
    { wait: REFLOW_MS }
  );

  const realign = () => {
    const layout = line.current && ref.current?.getLayout(line.current.index);
    if (!(reflow.current && line.current && layout)) {
      return;
    }
    const top = layout.y + line.current.depth * layout.height;
    if (top !== reflow.current.top) {
      reflow.current = { top };
      scrollTo(top);
      endReflow.maybeExecute(top);
    }
  };

  // biome-ignore lint/correctness/useExhaustiveDependencies: it runs when the text reflows, and reads only refs
  useLayoutEffect(() => {
    reflow.current = line.current && {};
    realign();
  }, [textSize, width, fontScale]);

  return {
    /** For each time that the list has laid out its rows. */
    realign,
    isReflowing: () => reflow.current !== null,
    /** For each scroll that is the user's. */
    follow(top: number): Line {
      const index = Math.max(0, ref.current?.getFirstVisibleIndex() ?? 0);
      const layout = ref.current?.getLayout(index);
      const depth = layout ? (top - layout.y) / layout.height : 0;
      const found = { index, depth: Math.min(1, Math.max(0, depth)) };
      line.current = top > 0 ? found : null;
      return found;
    },
  };
}
