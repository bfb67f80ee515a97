/** A line of a section. */
export interface Line {
  /** How far down its paragraph, from 0 to 1. */
  depth: number;
  /** The paragraph's index in the section. */
  index: number;
}

/** How the Reader was opened. A visit is by a search result, a citation or a mark. */
export type Arrival = "resume" | "contents" | "visit" | "prayer-book";

/** The book's saved position: a line of this section, in another, or none yet. */
export type SavedLine = Line | "elsewhere" | null;

/**
 * Whether the line in view becomes the book's saved position. Looking something
 * up never replaces one, and nor does the top of the section that holds it.
 */
export function shouldSavePosition({
  arrival,
  saved,
  line,
  screensRead,
}: {
  arrival: Arrival;
  saved: SavedLine;
  line: Line;
  /** How far the user has scrolled on from where the Reader opened. */
  screensRead: number;
}): boolean {
  const hasReadOn = screensRead >= 1 / 3;
  if (arrival === "resume" || arrival === "prayer-book") {
    return arrival === "resume";
  }
  if (saved === null) {
    return arrival === "contents" || hasReadOn;
  }
  return (
    arrival === "contents" &&
    hasReadOn &&
    (saved === "elsewhere" ||
      line.index + line.depth > saved.index + saved.depth)
  );
}

/** How far below a paragraph's top to open, so that a match at `depth` is in view. */
export function matchOffset({
  depth,
  paragraphHeight,
  screenHeight,
}: {
  depth: number;
  paragraphHeight: number;
  screenHeight: number;
}): number {
  const match = depth * paragraphHeight;
  return match > screenHeight / 2 ? match - 0.4 * screenHeight : 0;
}
