import { foldedWords, MESSAGES_ID } from "@devotional/library";
import {
  parseReferenceName,
  referenceKey,
  TIER,
} from "@devotional/library/search";
import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus, CorpusBook, CorpusSection } from "../corpus";
import { readPrayerBook, type Topic } from "../prayers/topics";
import { PRAYER_BOOK } from "../sources/books/prayer-book";

/** Any of the names stands for the sections. */
type Naming = [names: string[], sections: CorpusSection[]];

/** Their sections are known without the book: "Fire Tablet", "Ishráqát", "Arabic 12". */
const KNOWN_BY_TITLE = new Set([
  PRAYER_BOOK.id,
  "days-remembrance",
  "hidden-words",
  "summons",
  "tablets",
]);
const LEADING_NUMBER = /^(?:\d+|[IVXLC]+)(?:\. |$)/;
/** "Tablet of Carmel" is a name, where "Ornaments" is only a word. */
const ENGLISH_TITLE = /^\S+ (?:of|to) /i;
/** Either half of "Aid and Assistance" names the topic. */
const AND = / and (?:Their .*)?/;
const PRAYER_TITLE = /Prayer\b|Tablet\b/;
const FESTIVAL = /^(Riḍván|Naw-Rúz) |(Riḍván) Message/;
const MESSAGE_DATE = /(\d{4})(\d\d)(\d\d)_/;
const YEARS_BEFORE_BADI_ERA = 1843;

function namesInBook(book: CorpusBook, section: CorpusSection): string[] {
  const key = section.id.slice(book.id.length + 1);
  const titles = [
    section.title.replace(LEADING_NUMBER, ""),
    ...(section.subtitle?.match(ENGLISH_TITLE) ? [section.subtitle] : []),
  ].filter(Boolean);
  // A Hidden Word's number alone gives the Arabic one, then the Persian.
  const keys =
    book.id === "hidden-words" ? [key, key.split("-").at(-1)] : [key];
  return [
    ...[...keys, ...titles, section.title, section.part]
      .filter(Boolean)
      .map((name) => `${book.title}, ${name}`),
    ...(KNOWN_BY_TITLE.has(book.id) ? titles : []),
    // The Dispensation is also published alone.
    ...(book.id === "world-order" && section.part ? [section.part] : []),
  ];
}

function namesOfMessage({ id, title, subtitle }: CorpusSection): string[] {
  const [, year, month, day] = MESSAGE_DATE.exec(id) ?? [];
  const [, dated, summarised] = FESTIVAL.exec(`${title} ${subtitle}`) ?? [];
  // The first Riḍván message is dated only by its month.
  const festival = title === "April 1964" ? "Riḍván" : (dated ?? summarised);
  const dates = festival
    ? [year, Number(year) - YEARS_BEFORE_BADI_ERA].map(
        (n) => `${festival} ${n}`
      )
    : [];
  const numeric = [
    `${year}-${month}-${day}`,
    `${day}/${month}/${year}`,
    `${month}/${day}/${year}`,
  ];
  return [title, ...numeric, ...dates].flatMap((date) => [
    date,
    `Message of ${date}`,
    `Letter of ${date}`,
  ]);
}

function namingsOfBook(book: CorpusBook): Naming[] {
  const isMessages = book.id === MESSAGES_ID;
  // Oldest first, since the message to the whole world is its day's first.
  const sections = isMessages ? book.sections.toReversed() : book.sections;
  return [
    ...sections.map((section): Naming => [[section.citation], [section]]),
    ...sections.map(
      (section): Naming => [
        isMessages ? namesOfMessage(section) : namesInBook(book, section),
        [section],
      ]
    ),
  ];
}

function namingsOfTopic({ title, alsoFor, prayers }: Topic): Naming[] {
  const printed = prayers[0]?.section.part ?? title;
  const titles = [title, printed, ...title.split(AND).filter(Boolean)];
  const requests = [...titles, ...alsoFor].map((need) => `Prayer for ${need}`);
  const shortestFirst = prayers.toSorted((a, b) => a.wordCount - b.wordCount);
  return [
    [[...titles, ...requests], prayers.map(({ section }) => section)],
    [
      titles.map((need) => `Short prayer for ${need}`),
      shortestFirst.map(({ section }) => section),
    ],
  ];
}

/** "Prayer for the Dead", or "healing prayer for infants". */
const namingsOfPrayers = ({ title, prayers }: Topic): Naming[] =>
  prayers.map(({ name, section }) => [
    name ? [name, `Prayer for ${name}`, `${title} prayer for ${name}`] : [],
    [section],
  ]);

/** Where a name stands for several sections, they keep this order. */
function listNamings(corpus: Corpus): Naming[] {
  const { topics } = readPrayerBook(corpus);
  const isTitled = ([[name]]: Naming) => name?.match(PRAYER_TITLE);
  const prayers = topics.flatMap(namingsOfPrayers);
  return [
    ...prayers.filter(isTitled),
    ...topics.flatMap(namingsOfTopic),
    ...prayers,
    ...corpus.books.flatMap(namingsOfBook),
    // These two titles reduce to the plain words "prayer" and "message".
    ...corpus.books
      .filter(({ id }) => id !== PRAYER_BOOK.id && id !== MESSAGES_ID)
      .map(({ title, sections }): Naming => [[title], sections.slice(0, 1)]),
  ];
}

/** A section is shown by its title, unless it opens on words that say more. */
function tierOf({ bookId, paragraphs: [first] }: CorpusSection): number {
  const isTitled = bookId === MESSAGES_ID || bookId === PRAYER_BOOK.id;
  return isTitled || first?.kind !== "text"
    ? TIER.sectionTitle
    : TIER.scripture;
}

/** The source prints no numbers, but the publisher's footnotes count on from its invocation. */
const numberedInIqan = (corpus: Corpus) =>
  ["iqan.1", "iqan.2"]
    .flatMap((id) => corpus.section(id)?.paragraphs ?? [])
    .filter(({ kind }) => kind === "text")
    .slice(1);

export function writeReferences(
  db: Database,
  corpus: Corpus,
  rowOf: (tier: number, paragraphId: string) => number
): void {
  const references = new Map<string, Set<number>>();
  function add(names: string[], rows: number[]) {
    const keys = names
      .flatMap((name) => parseReferenceName(foldedWords(name)) ?? [])
      .map(referenceKey);
    for (const key of keys) {
      references.set(key, new Set([...(references.get(key) ?? []), ...rows]));
    }
  }
  for (const [names, sections] of listNamings(corpus)) {
    add(
      names,
      sections.map((section) => rowOf(tierOf(section), `${section.id}.1`))
    );
  }
  for (const [index, { id }] of numberedInIqan(corpus).entries()) {
    add([`Kitáb-i-Íqán, ¶${index + 1}`], [rowOf(TIER.scripture, id)]);
  }
  db.exec({
    sql: "insert into reference select value ->> 0, value ->> 1 from json_each(?) order by 1",
    bind: [
      JSON.stringify([...references].map(([key, rows]) => [key, [...rows]])),
    ],
  });
}
