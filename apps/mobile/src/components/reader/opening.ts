import type { Arrival, SavedLine, Section } from "@devotional/library";
import { matchDepth, parseQuery, type Query } from "@devotional/library/search";
import type { ReadingPosition } from "@devotional/storage";
import type { ScreenProps } from "@/lib/routes";
import type { Landing } from "./useLanding";

export type ReaderParams = ScreenProps<"Reader">["route"]["params"];

export interface Opening {
  arrival: Arrival;
  landing: Landing;
  /** The search that led here, whose words are marked. */
  query: Query | null;
  saved: SavedLine;
}

/** How and where the Reader opens, from its route and the book's saved position. */
export function openingOf(
  { paragraphs }: Section,
  { paragraphId, search = "", isReading, place }: ReaderParams,
  position: ReadingPosition | null
): Opening {
  const indexOf = (id?: string) => paragraphs.findIndex((one) => one.id === id);
  // Editions break a few sections differently, so the paragraph may be absent.
  const index = Math.max(0, indexOf(place ?? paragraphId));
  const line = {
    index: indexOf(position?.paragraphId),
    depth: position?.depth ?? 0,
  };
  const saved = position && (line.index < 0 ? "elsewhere" : line);

  if (place || isReading) {
    const isAtSaved = index === line.index;
    return {
      arrival: place || isAtSaved ? "resume" : "contents",
      landing: { index, depth: isAtSaved ? line.depth : 0, isMatch: false },
      query: null,
      saved,
    };
  }
  const parsed = parseQuery(search);
  const query = typeof parsed === "string" ? null : parsed;
  const depth = query ? matchDepth(paragraphs[index]?.text ?? "", query) : 0;
  return {
    arrival: isReading === false ? "prayer-book" : "visit",
    landing: { index, depth, isMatch: true },
    query,
    saved,
  };
}
