import {
  placeInView,
  type Section,
  type SectionParagraph,
  type Viewport,
} from "@devotional/library";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useSaveReadingPosition } from "@/lib/db/reading-position";
import { useLineHolding } from "./useLineHolding";

/** FlashList goes on correcting its opening offset for 100 ms after it loads. */
const SETTLE_MS = 150;
const REST_MS = 250;

export interface Landing {
  /** How far through the paragraph the searched words lie, from 0 to 1. */
  depth: number;
  index: number;
  /** False for a visit by search, citation or mark, which leaves the saved place alone. */
  isReading: boolean;
}

/** A save that waits for the scrolling to rest. */
interface Resting {
  keep: () => string | null;
  timer: ReturnType<typeof setTimeout>;
}

type List = FlashListRef<SectionParagraph>;

/** The top of the view at landing: the paragraph's, unless the match lies far down it. */
function landingOf(list: List, { index, depth }: Landing) {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const screen = list.getWindowSize().height;
  const isDeep = depth * height > screen / 2;
  return { index, isDeep, top: isDeep ? y + depth * height - screen / 3 : y };
}

/** Props for the Reader's list, which bring the match into view and save the place as it scrolls. */
export function useSavedScrollPosition({
  section,
  landing,
  onPlace,
}: {
  section: Section;
  landing: Landing;
  onPlace: (paragraphId: string) => void;
}) {
  const { bookId, paragraphs } = section;
  const ref = useRef<List>(null);
  const holding = useLineHolding(ref);
  const save = useSaveReadingPosition(bookId);
  const savedIndex = useRef(landing.isReading ? landing.index : null);
  const resting = useRef<Resting | null>(null);

  const openedId = landing.isReading
    ? paragraphs[landing.index]?.id
    : undefined;
  useEffect(() => {
    if (openedId) {
      save(openedId);
    }
  }, [openedId, save]);

  useEffect(
    () => () => {
      clearTimeout(resting.current?.timer);
      resting.current?.keep();
    },
    []
  );

  /** Gives the paragraph that it saved, if the place has moved. */
  const keepPlace = (list: List, viewport: Viewport) => {
    resting.current = null;
    const index = placeInView({
      // The text may have reflowed since the scroll.
      viewport: { ...viewport, top: holding.topOfLine() ?? viewport.top },
      bottoms: paragraphs.map((_, i) => {
        const layout = list.getLayout(i);
        return layout ? layout.y + layout.height : 0;
      }),
      landing: landingOf(list, landing),
      isReading: savedIndex.current !== null,
    });
    const paragraph =
      index !== null && index !== savedIndex.current && paragraphs[index];
    if (!paragraph) {
      return null;
    }
    savedIndex.current = index;
    save(paragraph.id);
    return paragraph.id;
  };

  return {
    ref,
    initialScrollIndex: landing.index > 0 ? landing.index : undefined,
    onCommitLayoutEffect: holding.realign,
    onLoad: () => {
      setTimeout(() => {
        const { isDeep, top = 0 } = ref.current
          ? landingOf(ref.current, landing)
          : {};
        if (isDeep) {
          ref.current?.scrollToOffset({
            offset: top,
            animated: false,
            skipFirstItemOffset: false,
          });
        }
      }, SETTLE_MS);
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const list = ref.current;
      if (list && !holding.isHolding()) {
        clearTimeout(resting.current?.timer);
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const viewport = {
          top: contentOffset.y - list.getFirstItemOffset(),
          height: layoutMeasurement.height,
          isAtEnd:
            contentOffset.y + layoutMeasurement.height >=
            contentSize.height - 1,
        };
        const keep = () => keepPlace(list, viewport);
        const timer = setTimeout(() => {
          const place = keep();
          if (place) {
            onPlace(place);
          }
        }, REST_MS);
        resting.current = { keep, timer };
        holding.follow(viewport.top);
      }
    },
  };
}
