import { isByAuthor } from "@devotional/library";
import {
  indexColumns,
  modernForms,
  SEARCH_SCHEMA,
  soundOf,
  spellingsIn,
  TIER,
  TIER_STRIDE,
} from "@devotional/library/search";
import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus, CorpusParagraph, CorpusSection } from "../corpus";
import { ABDUL_BAHA, BAHAULLAH, THE_BAB } from "../sources/authors";
import { writeReferences } from "./write-references";

const CENTRAL_FIGURES = new Set([BAHAULLAH, THE_BAB, ABDUL_BAHA]);

const tierOf = (section: CorpusSection, paragraph: CorpusParagraph) =>
  CENTRAL_FIGURES.has(section.author) && isByAuthor(paragraph)
    ? TIER.scripture
    : TIER.commentary;

/** Where the books divide the same letters in two ways, the commoner one is kept. */
function writeSpellings(db: Database, texts: string[]): void {
  db.exec({
    sql: `insert or ignore into spelling
      select value ->> 0, value ->> 1 from json_each(?)
      group by 1, 2 order by 1, count(*) desc, 2`,
    bind: [JSON.stringify(texts.flatMap(spellingsIn))],
  });
}

/** An archaic word is also indexed under the stems of its modern forms. */
function writeVocabulary(db: Database): void {
  db.createFunction("modern_forms", (_, word) =>
    modernForms(String(word)).join(" ")
  );
  db.createFunction("sound_of", (_, word) => soundOf(String(word)));
  db.exec(`
    create virtual table temp.vocabulary using fts5vocab(main, search, row);
    insert into word (text)
      select term from temp.vocabulary where term not glob '*[^a-z]*' order by doc desc, term;
    insert into word_stem (rowid, text)
      select id, text || ' ' || modern_forms(text) from word order by id;
    insert into word_stem (word_stem) values ('optimize');
    insert into word_sound (rowid, text) select id, sound_of(text) from word order by id;
    insert into word_sound (word_sound) values ('optimize');
  `);
}

export function writeSearchIndex(db: Database, corpus: Corpus): void {
  const rowids = new Map(
    db.selectArrays("select id, rowid from paragraph") as [string, number][]
  );
  const rowOf = (tier: number, paragraphId: string) => {
    const rowid = rowids.get(paragraphId);
    if (rowid === undefined || rowid >= TIER_STRIDE) {
      throw new Error(`The search index has no place for ${paragraphId}.`);
    }
    return tier * TIER_STRIDE + rowid;
  };
  const entry = (tier: number, paragraphId: string, text: string) => ({
    id: rowOf(tier, paragraphId),
    text,
  });

  // A title is found at the first paragraph beneath it.
  const titleEntries = (
    tier: number,
    section: CorpusSection | undefined,
    words: (string | null)[]
  ) =>
    (section?.paragraphs ?? [])
      .slice(0, 1)
      .map(({ id }) => entry(tier, id, words.join(" ")));

  const entries = corpus.books
    .flatMap(({ title, author, sections }) => [
      ...titleEntries(TIER.bookTitle, sections[0], [title, author]),
      ...sections.flatMap((section) => [
        ...titleEntries(TIER.sectionTitle, section, [
          section.title,
          section.subtitle,
        ]),
        ...section.paragraphs.map((paragraph) =>
          entry(tierOf(section, paragraph), paragraph.id, paragraph.text)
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
  writeVocabulary(db);
  writeReferences(db, corpus, rowOf);
}
