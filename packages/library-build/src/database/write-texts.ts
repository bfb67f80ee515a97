import { TEXTS_SCHEMA } from "@devotional/library";
import type { Database, SqlValue } from "@sqlite.org/sqlite-wasm";
import type { Corpus } from "../corpus";

function insertRows(db: Database, sql: string, rows: SqlValue[][]) {
  const statement = db.prepare(sql);
  try {
    for (const row of rows) {
      statement.bind(row).stepReset();
    }
  } finally {
    statement.finalize();
  }
}

export function writeTexts(db: Database, { books, edition }: Corpus) {
  const sections = books.flatMap((book) => book.sections);
  db.exec(TEXTS_SCHEMA);
  db.exec("insert into meta values ('edition', ?)", { bind: [edition] });
  insertRows(
    db,
    "insert into book (id, title, author, sort_order) values (?, ?, ?, ?)",
    books.map((book, index) => [book.id, book.title, book.author, index + 1])
  );
  insertRows(
    db,
    `insert into section (id, book_id, ordinal, part, title, subtitle, author, citation)
     values (?, ?, ?, ?, ?, ?, ?, ?)`,
    sections.map((s) => [
      s.id,
      s.bookId,
      s.ordinal,
      s.part,
      s.title,
      s.subtitle,
      s.author,
      s.citation,
    ])
  );
  insertRows(
    db,
    `insert into paragraph (id, section_id, ordinal, kind, printed_number, text)
     values (?, ?, ?, ?, ?, ?)`,
    sections
      .flatMap((section) => section.paragraphs)
      .map((p) => [
        p.id,
        p.sectionId,
        p.ordinal,
        p.kind,
        p.printedNumber,
        p.text,
      ])
  );
}
