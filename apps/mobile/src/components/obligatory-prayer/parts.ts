import type { Paragraph } from "@devotional/library";

/** A part is one posture: its directions, and the words said in it. */
export function splitIntoParts(paragraphs: Paragraph[]): Paragraph[][] {
  const starts = paragraphs.flatMap(({ kind }, index) =>
    index === 0 ||
    (kind === "rubric" && paragraphs[index - 1]?.kind !== "rubric")
      ? index
      : []
  );
  return starts.map((start, index) =>
    paragraphs.slice(start, starts[index + 1])
  );
}

/** A scroll comes to rest a little off its target. */
const TOLERANCE = 8;
/** Leaves the last lines read in view. */
const PAGE_SHARE = 0.8;

export interface Stop {
  /** "more" continues a part that is taller than the screen, so that no word is skipped. */
  kind: "part" | "more";
  offset: number;
}

/** Where the next tap scrolls to, given the heights of the header and each part. Null once the end is in view. */
export function nextStop(view: {
  heights: number[];
  offset: number;
  viewport: number;
}): Stop | null {
  const { heights, offset, viewport } = view;
  let total = 0;
  const ends = heights.map((height) => {
    total += height;
    return total;
  });
  const end = ends.find((y) => y > offset + TOLERANCE);
  if (end === undefined || total <= offset + viewport) {
    return null;
  }
  return end <= offset + viewport
    ? { kind: "part", offset: end }
    : { kind: "more", offset: offset + viewport * PAGE_SHARE };
}
