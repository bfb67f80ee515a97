import type { ContentDatabase } from "../content-database";
import type { Book } from "./books";
import { openingWordsOf } from "./opening-words";

export interface ContentsEntry {
  author: string;
  firstParagraphId: string;
  id: string;
  /** Given wherever a number is all there is to go by. */
  openingWords: string | null;
  /** A part of a book, or a year of messages. */
  part: string | null;
  subtitle: string | null;
  title: string;
}

export interface Contents extends Book {
  sections: ContentsEntry[];
}

/** "XIV", "119" or "Arabic 3", but not a date. */
const NUMBERED = /^[IVXLC]+$|(?:^| )\d{1,3}$/;

/** A book's sections in reading order, or null if this edition lacks it. */
export async function readContents(
  db: ContentDatabase,
  bookId: string
): Promise<Contents | null> {
  const [[book], sections] = await Promise.all([
    db.all<Book>("select id, title, author from book where id = ?", [bookId]),
    // Many prayers open with a one-line invocation, so take two paragraphs.
    db.all<ContentsEntry & { openingWords: string }>(
      `select s.id, s.part, s.title, s.subtitle, s.author,
         (select id from paragraph where section_id = s.id order by ordinal limit 1)
           as firstParagraphId,
         (select coalesce(group_concat(opening, ' '), '') from (
           select substr(text, 1, 240) as opening from paragraph
           where section_id = s.id and s.subtitle is null and kind in ('text', 'verse')
           order by ordinal limit 2
         )) as openingWords
       from section s where s.book_id = ? order by s.ordinal`,
      [bookId]
    ),
  ]);
  return book
    ? {
        ...book,
        sections: sections.map((section) => ({
          ...section,
          openingWords:
            !section.subtitle && NUMBERED.test(section.title)
              ? openingWordsOf(section.openingWords)
              : null,
        })),
      }
    : null;
}
