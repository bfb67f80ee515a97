import {
  BrokenReferenceError,
  driftsInStarter,
  type Paragraph,
  type Piece,
  referencedSectionId,
  selectPiece,
} from "@devotional/library";
import type { Corpus } from "../corpus";
import { LEFT_OUT_OF_STARTER } from "../sources/starter-repairs";

/**
 * Gives the referenced text, or null for what only the full edition holds.
 * Throws a BrokenReferenceError for a reference that points at nothing.
 */
export function resolveReference(
  corpus: Corpus,
  reference: string
): Piece | null {
  const sectionId = referencedSectionId(reference);
  const [bookId = ""] = sectionId.split(".");
  const isBeyondStarter =
    !corpus.book(bookId) ||
    LEFT_OUT_OF_STARTER.includes(sectionId) ||
    driftsInStarter(reference);
  if (corpus.edition === "starter" && isBeyondStarter) {
    return null;
  }
  const section = corpus.section(sectionId);
  if (!section) {
    throw new BrokenReferenceError(
      reference,
      `the ${corpus.edition} edition has no ${sectionId}`
    );
  }
  return selectPiece(section, reference);
}

export const isScripture = ({ kind }: Paragraph) =>
  kind === "text" || kind === "verse";

/** The text without the rubrics and attribution around it; throws if one lies inside it. */
export function resolveScripture(
  corpus: Corpus,
  reference: string
): Piece | null {
  const piece = resolveReference(corpus, reference);
  if (!piece || piece.paragraphs.every(isScripture)) {
    return piece;
  }
  const [first, last] = [
    piece.paragraphs.find(isScripture),
    piece.paragraphs.findLast(isScripture),
  ].map((paragraph) => paragraph && corpus.paragraph(paragraph.id));
  if (!(first && last)) {
    throw new Error("it holds none of its author's words");
  }
  const trimmed = resolveReference(
    corpus,
    first === last ? first.id : `${first.id}-${last.ordinal}`
  );
  const inside = trimmed?.paragraphs.find((one) => !isScripture(one));
  if (inside) {
    throw new Error(`it runs across the ${inside.kind} ${inside.id}`);
  }
  return trimmed;
}

/** Whether a piece includes the whole of another. */
export const holds = (piece: Piece, part: Piece): boolean =>
  part.paragraphs.every(({ id, text }) =>
    piece.paragraphs.some((one) => one.id === id && one.text.includes(text))
  );
