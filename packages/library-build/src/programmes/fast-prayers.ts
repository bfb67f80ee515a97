import type { Piece } from "@devotional/library";
import type { Corpus } from "../corpus";
import { resolveScripture } from "../references";

/** Sections of Prayers and Meditations, which has no categories. */
export const FAST_MEDITATIONS = [7, 56, 85, 177, 178];

/** The prayer book's; where there is none, those of Prayers and Meditations. */
export function fastPrayersOf(corpus: Corpus): Piece[] {
  const ids =
    corpus
      .book("prayers")
      ?.sections.filter(({ part }) => part === "The Fast")
      .map(({ id }) => id) ??
    FAST_MEDITATIONS.map((number) => `prayers-meditations.${number}`);
  return ids.flatMap((id) => resolveScripture(corpus, id) ?? []);
}
