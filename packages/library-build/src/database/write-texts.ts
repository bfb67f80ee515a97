import { FOOTNOTES_SCHEMA, TEXTS_SCHEMA } from "@devotional/library";
import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus } from "../corpus";
import { insertRows } from "./insert-rows";

export function writeTexts(db: Database, { books, edition }: Corpus) {
  const sections = books.flatMap((book) => book.sections);
  db.exec(TEXTS_SCHEMA + FOOTNOTES_SCHEMA);
  insertRows(db, "meta", [{ key: "edition", value: edition }]);
  insertRows(
    db,
    "book",
    books.map(({ id, title, author }, index) => ({
      id,
      title,
      author,
      sort_order: index + 1,
    }))
  );
  insertRows(
    db,
    "section",
    sections.map((s) => ({
      id: s.id,
      book_id: s.bookId,
      ordinal: s.ordinal,
      part: s.part,
      title: s.title,
      subtitle: s.subtitle,
      author: s.author,
      citation: s.citation,
    }))
  );
  insertRows(
    db,
    "paragraph",
    sections
      .flatMap((section) => section.paragraphs)
      .map((p) => ({
        id: p.id,
        section_id: p.sectionId,
        ordinal: p.ordinal,
        kind: p.kind,
        printed_number: p.printedNumber,
        text: p.text,
      }))
  );
  insertRows(
    db,
    "footnote",
    books
      .flatMap((book) => book.footnotes ?? [])
      .map(({ paragraphId, ...note }) => ({
        paragraph_id: paragraphId,
        ...note,
      }))
  );
}
