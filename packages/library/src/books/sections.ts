import type { ContentDatabase } from "../content-database";
import type { Paragraph } from "../texts";

export interface SectionParagraph extends Paragraph {
  /** The publisher's paragraph number or list marker, where one is printed. */
  printedNumber: string | null;
}

export interface Section {
  author: string;
  bookId: string;
  bookTitle: string;
  citation: string;
  id: string;
  next: Neighbour | null;
  paragraphs: SectionParagraph[];
  part: string | null;
  previous: Neighbour | null;
  subtitle: string | null;
  title: string;
}

/** The section before or after another in the same book. */
export interface Neighbour {
  firstParagraphId: string;
  title: string;
}

const readNeighbour = async (
  db: ContentDatabase,
  sectionId: string,
  side: "<" | ">"
) => {
  const [neighbour] = await db.all<Neighbour>(
    `select n.title,
       (select id from paragraph where section_id = n.id order by ordinal limit 1)
         as firstParagraphId
     from section s join section n on n.book_id = s.book_id and n.ordinal ${side} s.ordinal
     where s.id = ? order by n.ordinal ${side === "<" ? "desc" : "asc"} limit 1`,
    [sectionId]
  );
  return neighbour ?? null;
};

/** A whole section, or null if this edition lacks it. */
export async function readSection(
  db: ContentDatabase,
  sectionId: string
): Promise<Section | null> {
  const [[section], paragraphs, previous, next] = await Promise.all([
    db.all<Omit<Section, "paragraphs" | "previous" | "next">>(
      `select s.id, s.book_id as bookId, b.title as bookTitle, s.part, s.title,
         s.subtitle, s.author, s.citation
       from section s join book b on b.id = s.book_id where s.id = ?`,
      [sectionId]
    ),
    db.all<SectionParagraph>(
      `select id, kind, text, printed_number as printedNumber
       from paragraph where section_id = ? order by ordinal`,
      [sectionId]
    ),
    readNeighbour(db, sectionId, "<"),
    readNeighbour(db, sectionId, ">"),
  ]);
  return section ? { ...section, paragraphs, previous, next } : null;
}

/** A paragraph's id is its section's, a dot and its ordinal. */
export const sectionIdOf = (paragraphId: string): string =>
  paragraphId.slice(0, paragraphId.lastIndexOf("."));

/** Those of the ids that this edition holds. */
export async function keepPresentParagraphs(
  db: ContentDatabase,
  paragraphIds: string[]
): Promise<Set<string>> {
  const rows = await db.all<{ id: string }>(
    "select id from paragraph where id in (select value from json_each(?))",
    [JSON.stringify(paragraphIds)]
  );
  return new Set(rows.map(({ id }) => id));
}

/** The book's name as its citations give it: "Gleanings", or "Message of 4 January 2026". */
export const shortTitleOf = ({ citation }: Pick<Section, "citation">): string =>
  citation.split(",", 1).join("");
