import type { ParagraphKind } from "@devotional/library";
import type { CorpusBook, CorpusSection } from "../corpus";
import { EDITORS } from "./authors";

export interface ParagraphDraft {
  anchor?: string | null;
  kind: ParagraphKind;
  printedNumber?: string | null;
  text: string;
}

export interface SectionName {
  /** The book's, unless given. */
  author?: string;
  citation: string;
  /** Follows the book's id in the section's id. */
  key: string;
  part?: string | null;
  subtitle?: string | null;
  title: string;
}

export interface SectionDraft extends SectionName {
  paragraphs: ParagraphDraft[];
}

export type BookName = Pick<CorpusBook, "author" | "id" | "title">;

function assembleSection(
  book: BookName,
  draft: SectionDraft,
  ordinal: number
): CorpusSection {
  const id = `${book.id}.${draft.key}`;
  const author = draft.author ?? book.author;
  return {
    id,
    bookId: book.id,
    ordinal,
    part: draft.part ?? null,
    title: draft.title,
    subtitle: draft.subtitle ?? null,
    author,
    citation: draft.citation,
    paragraphs: draft.paragraphs.map((paragraph, index) => ({
      id: `${id}.${index + 1}`,
      sectionId: id,
      ordinal: index + 1,
      kind: author === EDITORS ? "note" : paragraph.kind,
      text: paragraph.text.normalize("NFC"),
      anchor: paragraph.anchor ?? null,
      printedNumber: paragraph.printedNumber ?? null,
    })),
  };
}

/** Gives a book's sections and paragraphs their ids. Every importer ends here. */
export function assembleBook(
  book: BookName,
  drafts: SectionDraft[]
): CorpusBook {
  return {
    id: book.id,
    title: book.title,
    author: book.author,
    sections: drafts.map((draft, index) =>
      assembleSection(book, draft, index + 1)
    ),
  };
}
