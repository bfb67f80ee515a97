import {
  indexColumns,
  SEARCH_SCHEMA,
  STANDING,
  STANDING_STRIDE,
  spellingsIn,
} from "@devotional/library/search";
import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus, CorpusParagraph, CorpusSection } from "../corpus";
import { ABDUL_BAHA, BAHAULLAH, THE_BAB } from "../sources/authors";

const CENTRAL_FIGURES = new Set([BAHAULLAH, THE_BAB, ABDUL_BAHA]);

const standingOf = (section: CorpusSection, { kind }: CorpusParagraph) =>
  CENTRAL_FIGURES.has(section.author) && (kind === "text" || kind === "verse")
    ? STANDING.scripture
    : STANDING.commentary;

/** Where the books divide the same letters in two ways, the commoner one is kept. */
function writeSpellings(db: Database, texts: string[]): void {
  db.exec({
    sql: `insert or ignore into spelling
      select value ->> 0, value ->> 1 from json_each(?)
      group by 1, 2 order by 1, count(*) desc, 2`,
    bind: [JSON.stringify(texts.flatMap(spellingsIn))],
  });
}

export function writeSearchIndex(db: Database, corpus: Corpus): void {
  const rowids = new Map(
    db.selectArrays("select id, rowid from paragraph") as [string, number][]
  );
  const entry = (standing: number, paragraphId: string, text: string) => {
    const rowid = rowids.get(paragraphId);
    if (rowid === undefined || rowid >= STANDING_STRIDE) {
      throw new Error(`The search index has no place for ${paragraphId}.`);
    }
    return { id: standing * STANDING_STRIDE + rowid, text };
  };

  // A title is found at the first paragraph beneath it.
  const titleEntries = (
    standing: number,
    section: CorpusSection | undefined,
    words: (string | null)[]
  ) =>
    (section?.paragraphs ?? [])
      .slice(0, 1)
      .map(({ id }) => entry(standing, id, words.join(" ")));

  const entries = corpus.books
    .flatMap(({ title, author, sections }) => [
      ...titleEntries(STANDING.bookTitle, sections[0], [title, author]),
      ...sections.flatMap((section) => [
        ...titleEntries(STANDING.sectionTitle, section, [
          section.title,
          section.subtitle,
        ]),
        ...section.paragraphs.map((paragraph) =>
          entry(standingOf(section, paragraph), paragraph.id, paragraph.text)
        ),
      ]),
    ])
    // FTS5 flushes a segment whenever a rowid goes backwards.
    .sort((a, b) => a.id - b.id);

  db.exec(SEARCH_SCHEMA);
  const insert = db.prepare(
    "insert into search (rowid, text, joined) values (?, ?, ?)"
  );
  for (const { id, text } of entries) {
    insert.bind([id, ...indexColumns(text)]).stepReset();
  }
  insert.finalize();
  writeSpellings(
    db,
    entries.map(({ text }) => text)
  );
  db.exec("insert into search (search) values ('optimize')");
}
