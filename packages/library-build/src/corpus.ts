import type { Edition, Footnote, Paragraph } from "@devotional/library";

export interface CorpusParagraph extends Paragraph {
  /** The publisher's permanent id, where the source has one. */
  anchor: string | null;
  /** From 1, counting every kind; the last part of the id. */
  ordinal: number;
  /** The number that the publisher prints beside it, such as "12" or "1.4". */
  printedNumber: string | null;
  sectionId: string;
}

export interface CorpusSection {
  /** Who wrote the `text` and `verse` paragraphs; not always the book's author. */
  author: string;
  bookId: string;
  /** Shown under a quotation, after the author. */
  citation: string;
  id: string;
  ordinal: number;
  paragraphs: CorpusParagraph[];
  /** Groups a contents list: a part, a prayer category or a message's year. */
  part: string | null;
  subtitle: string | null;
  title: string;
}

export interface CorpusBook {
  author: string;
  footnotes?: Footnote[];
  id: string;
  sections: CorpusSection[];
  title: string;
}

/** One edition in memory. A lookup gives undefined for what the edition lacks. */
export interface Corpus {
  book: (id: string) => CorpusBook | undefined;
  books: CorpusBook[];
  edition: Edition;
  paragraph: (id: string) => CorpusParagraph | undefined;
  section: (id: string) => CorpusSection | undefined;
}

function lookupById<Item extends { id: string }>(items: Item[]) {
  const byId = new Map<string, Item>();
  for (const item of items) {
    if (byId.has(item.id)) {
      throw new Error(`The id ${item.id} is used twice.`);
    }
    byId.set(item.id, item);
  }
  return (id: string) => byId.get(id);
}

export function createCorpus(edition: Edition, books: CorpusBook[]): Corpus {
  const sections = books.flatMap((book) => book.sections);
  return {
    edition,
    books,
    book: lookupById(books),
    section: lookupById(sections),
    paragraph: lookupById(sections.flatMap((section) => section.paragraphs)),
  };
}
