import type { ContentDatabase } from "../content-database";
import type { Paragraph } from "../texts";

export interface Section {
  author: string;
  bookId: string;
  bookTitle: string;
  citation: string;
  id: string;
  paragraphs: Paragraph[];
  part: string | null;
  subtitle: string | null;
  title: string;
}

/** A whole section, or null if this edition lacks it. */
export async function readSection(
  db: ContentDatabase,
  sectionId: string
): Promise<Section | null> {
  const [[section], paragraphs] = await Promise.all([
    db.all<Omit<Section, "paragraphs">>(
      `select s.id, s.book_id as bookId, b.title as bookTitle, s.part, s.title,
         s.subtitle, s.author, s.citation
       from section s join book b on b.id = s.book_id where s.id = ?`,
      [sectionId]
    ),
    db.all<Paragraph>(
      "select id, kind, text from paragraph where section_id = ? order by ordinal",
      [sectionId]
    ),
  ]);
  return section ? { ...section, paragraphs } : null;
}
