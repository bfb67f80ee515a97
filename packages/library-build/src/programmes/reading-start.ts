import type { Piece, ProgrammeReading } from "@devotional/library";

const OPENING_WORDS = 14;
const SPACES = /\s+/;
const TRAILING_PAUSE = /[,;:.—]+$/;

/** Where a reading opens, and enough of its words to know it by. */
export function startOf(piece: Piece): ProgrammeReading["start"] {
  const [first] = piece.paragraphs;
  const words = piece.paragraphs
    .filter(({ kind }) => kind === "text" || kind === "verse")
    .flatMap(({ text }) => text.split(SPACES));
  if (!first || words.length === 0) {
    throw new Error(`${piece.citation}: a reading needs its author's words.`);
  }
  const opening = words.slice(0, OPENING_WORDS).join(" ");
  return {
    paragraphId: first.id,
    openingWords:
      words.length > OPENING_WORDS
        ? `${opening.replace(TRAILING_PAUSE, "")}…`
        : opening,
  };
}
