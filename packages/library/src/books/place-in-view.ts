/** Distances down a section's paragraphs, in points. */
export interface Viewport {
  height: number;
  isAtEnd: boolean;
  top: number;
}

/** Less than a line or two of a paragraph does not count as showing it. */
const SLIVER = 48;

/**
 * The paragraph to remember once scrolling rests, or null to leave the saved
 * place alone. A visitor, who came by a search or a citation, is reading only
 * after going a third of a screen beyond where they landed.
 */
export function placeInView({
  viewport,
  bottoms,
  landing,
  isReading,
}: {
  viewport: Viewport;
  /** Where each paragraph ends. */
  bottoms: number[];
  landing: { index: number; top: number };
  isReading: boolean;
}): number | null {
  if (!isReading && viewport.top - landing.top < viewport.height / 3) {
    return null;
  }
  const found = bottoms.findIndex((bottom) => bottom > viewport.top + SLIVER);
  const first = found < 0 ? bottoms.length - 1 : found;
  // The last paragraphs cannot reach the top, and reopening one must not step back.
  return viewport.isAtEnd ? Math.max(first, landing.index) : first;
}
