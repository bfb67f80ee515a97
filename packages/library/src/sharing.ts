import { openingWordsOf } from "./books";
import { authorAndCitation, labelledCitation, textOf } from "./references";
import type { Paragraph, Piece } from "./texts";

export const PRAYER_ID_PREFIXES = [
  "prayers.",
  "prayers-meditations.",
  "selections-bab.prayers-",
];

/** Whether a paragraph or section belongs to a prayer, which is a section of its own. */
export const isInPrayer = (id: string): boolean =>
  PRAYER_ID_PREFIXES.some((prefix) => id.startsWith(prefix));

/** The author's own words, unlike a heading or an editor's note. */
export const isByAuthor = ({ kind }: Pick<Paragraph, "kind">): boolean =>
  kind === "text" || kind === "verse";

/** An editor's note or a heading alone is not credited to the book's author. */
const creditOf = (piece: Piece): string =>
  piece.paragraphs.some(isByAuthor)
    ? authorAndCitation(piece)
    : labelledCitation(piece);

/** Whether the text itself ends with its author's name, as the prayer book's prayers do. */
export function isSigned({ author, paragraphs }: Piece): boolean {
  const last = paragraphs.at(-1);
  return (
    paragraphs.some(isByAuthor) &&
    last?.kind === "attribution" &&
    last.text.includes(author)
  );
}

/** What Copy and Share send: the text, then its author and citation. */
export function shareTextOf(piece: Piece): string {
  const text = textOf(
    isSigned(piece) ? { paragraphs: piece.paragraphs.slice(0, -1) } : piece
  );
  return `${text}\n\n—${creditOf(piece)}`;
}

/** A mark on a piece hangs on its first paragraph, and is listed under these words. */
export function markTargetOf(piece: Piece) {
  const [first] = piece.paragraphs;
  const words = piece.paragraphs.filter(isByAuthor).slice(0, 2);
  return {
    paragraphId: first?.id ?? piece.reference,
    citation: creditOf({ ...piece, isExcerpt: false }),
    openingWords: openingWordsOf(
      textOf(words.length > 0 ? { paragraphs: words } : piece)
    ),
  };
}
