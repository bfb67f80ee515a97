import {
  openingWordsOf,
  type Piece,
  type ProgrammeReading,
} from "@devotional/library";

/** Where a reading opens, and enough of its author's words to know it by. */
export function startOf(piece: Piece): ProgrammeReading["start"] {
  const [first] = piece.paragraphs;
  const words = piece.paragraphs
    .filter(({ kind }) => kind === "text" || kind === "verse")
    .map(({ text }) => text)
    .join(" ");
  if (!(first && words)) {
    throw new Error(`${piece.citation}: a reading needs its author's words.`);
  }
  return { paragraphId: first.id, openingWords: openingWordsOf(words) };
}
