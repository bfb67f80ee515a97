import type { Piece } from "@devotional/library";
import type { Corpus } from "../corpus";
import { FAST_MEDITATIONS } from "../plan/rules";
import { resolveScripture } from "../references";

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
