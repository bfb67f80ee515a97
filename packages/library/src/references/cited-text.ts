import { readEdition } from "../books/books";
import { readSection } from "../books/sections";
import type { ContentDatabase } from "../content-database";
import type { Piece } from "../texts";
import { selectPiece } from "./piece";
import { BrokenReferenceError, referencedSectionId } from "./reference";
import { driftsInStarter } from "./starter-drift";

export interface CitedText {
  author: string;
  citation: string;
  /** Null when the text is only in the full library. */
  piece: Piece | null;
}

/** The texts that the app cites and this edition lacks. */
export const CITATIONS_SCHEMA = `
create table absent_text (
  reference text primary key,
  author text not null,
  citation text not null
) without rowid;
`;

async function readPiece(db: ContentDatabase, reference: string) {
  try {
    if (driftsInStarter(reference) && (await readEdition(db)) === "starter") {
      return null;
    }
    const section = await readSection(db, referencedSectionId(reference));
    return section && selectPiece(section, reference);
  } catch (error) {
    // A stored reference may come from a backup that someone has edited.
    if (error instanceof BrokenReferenceError) {
      return null;
    }
    throw error;
  }
}

/** Null for a reference that this edition can neither show nor cite. */
export async function readCitedText(
  db: ContentDatabase,
  reference: string
): Promise<CitedText | null> {
  const piece = await readPiece(db, reference);
  if (piece) {
    return { author: piece.author, citation: piece.citation, piece };
  }
  const [absent] = await db.all<Omit<CitedText, "piece">>(
    "select author, citation from absent_text where reference = ?",
    [reference]
  );
  return absent ? { ...absent, piece } : null;
}
