import {
  type Line,
  type Section,
  shouldSavePosition,
} from "@devotional/library";
import { useDebouncer } from "@tanstack/react-pacer/debouncer";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useSaveReadingPosition } from "@/lib/db/reading-position";
import type { Opening } from "./opening";
import { useLanding } from "./useLanding";
import { type ListRef, useTopLine } from "./useTopLine";

const REST_MS = 250;

/** Opens the Reader's list where it should, and saves the book's position as it scrolls. */
export function useSavedScrollPosition({
  section: { bookId, paragraphs },
  opening,
  onPlace,
}: {
  section: Section;
  opening: Opening;
  onPlace: (paragraphId: string) => void;
}) {
  const ref: ListRef = useRef(null);
  const topLine = useTopLine(ref);
  const landing = useLanding(ref, opening.landing);
  const write = useSaveReadingPosition();
  const arrival = useRef(opening.arrival);
  const [offered, setOffered] = useState<Line | null>(null);

  function save({ index, depth }: Line) {
    const paragraphId = paragraphs[index]?.id;
    if (paragraphId) {
      arrival.current = "resume";
      setOffered(null);
      write({ bookId, paragraphId, depth });
    }
    return paragraphId;
  }

  const shouldSave = (line: Line, screensRead: number) =>
    shouldSavePosition({
      arrival: arrival.current,
      saved: opening.saved,
      line,
      screensRead,
    });

  const onOpen = useEffectEvent(
    () => shouldSave(opening.landing, 0) && save(opening.landing)
  );
  useEffect(() => {
    onOpen();
  }, []);

  const onRest = useDebouncer(
    (line: Line, screensRead: number) => {
      if (shouldSave(line, screensRead)) {
        const paragraphId = save(line);
        // With the list gone, the route already belongs to another section.
        if (paragraphId && ref.current) {
          onPlace(paragraphId);
        }
      } else if (opening.arrival !== "prayer-book") {
        setOffered(screensRead >= 1 ? line : null);
      }
    },
    { wait: REST_MS, onUnmount: (pending) => pending.flush() }
  );

  return {
    /** Set once the user has read on without the saved position following. */
    moveHere: offered && (() => save(offered)),
    listProps: {
      ...landing.listProps,
      ref,
      onCommitLayoutEffect() {
        landing.measure();
        topLine.realign();
      },
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        const { contentOffset, layoutMeasurement } = nativeEvent;
        if (ref.current && !topLine.isReflowing()) {
          const top = contentOffset.y - ref.current.getFirstItemOffset();
          onRest.maybeExecute(
            topLine.follow(top),
            (top - landing.top()) / layoutMeasurement.height
          );
        }
      },
    },
  };
}
