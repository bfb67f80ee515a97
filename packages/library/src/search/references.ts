import type { ContentDatabase } from "../content-database";
import { foldedWords } from "../fold";
import { TIER_STRIDE } from "./index-schema";
import type { Query, Term } from "./query";
import {
  parseReferenceName,
  type ReferenceName,
  referenceKey,
} from "./reference-key";

interface NamedSection {
  author: string;
  row: number;
  sectionId: string;
}

/** As in "¶1.21–1.23". */
const MAX_SPARE_NUMBERS = 4;
/** A longer sentence that has "prayer for" in it is a remembered line. */
const MAX_REQUEST_WORDS = 10;

/** The paragraph with that printed number, or at that place in a numbered section that prints none. */
async function findParagraph(
  db: ContentDatabase,
  sections: NamedSection[],
  sectionNumber: number | undefined,
  [first = 0, second]: number[]
): Promise<number[]> {
  const paragraphs = await db.all<{ row: number; printed: string | null }>(
    // A message's first lines are its date and address, so it cannot be counted.
    `select p.rowid as row, p.printed_number as printed from json_each(?) named
     cross join paragraph p on p.section_id = named.value
     where p.printed_number is not null
       or (p.kind in ('text', 'verse') and p.section_id not like 'messages.%')`,
    [JSON.stringify(sections.map(({ sectionId }) => sectionId))]
  );
  const [numbered] = [
    `${first}.${second}`,
    `${sectionNumber}.${first}`,
    `${first}`,
  ].flatMap((wanted) => paragraphs.filter(({ printed }) => printed === wanted));
  if (numbered || sectionNumber === undefined) {
    return numbered ? [numbered.row] : [];
  }
  const counted =
    sections[0]?.sectionId.endsWith(`.${sectionNumber}`) &&
    paragraphs.every(({ printed }) => printed === null) &&
    paragraphs[first - 1];
  return (counted ? [counted] : sections).map(({ row }) => row);
}

const UNFINISHED_NEED = /\bprayers? (?:for|about) (?:\w+ )*([a-z]{3,})$/;

/** The key that a "prayer for…" will have once its last word is finished. */
async function completeNeed(
  db: ContentDatabase,
  typed: string[],
  name: ReferenceName
) {
  const [, last] = UNFINISHED_NEED.exec(typed.join(" ")) ?? [];
  if (!last) {
    return [];
  }
  const words = name.words.map((word) => (word === last ? `${word}*` : word));
  const found = await db.all<{ key: string }>(
    "select key from reference where key glob ? order by length(key) limit 1",
    [referenceKey({ ...name, words })]
  );
  return found.map(({ key }) => key);
}

const wordsOf = (terms: Term[]) => terms.flatMap(({ parts }) => parts);

/** A name's key, then the same with ever more of its last numbers left over for a paragraph. */
const keysOf = ({ words, numbers }: ReferenceName) =>
  Array.from(
    { length: Math.min(numbers.length, MAX_SPARE_NUMBERS) + 1 },
    (_, cut) =>
      referenceKey({ words, numbers: numbers.slice(0, numbers.length - cut) })
  );

/** The keys that the library has, in the same order, each with a JSON list of its index rows. */
const lookUpKeys = (db: ContentDatabase, keys: string[]) =>
  db.all<{ key: string; rows: string }>(
    "select r.key, rows from json_each(?) cross join reference r on r.key = value",
    [JSON.stringify(keys)]
  );

/** The index rows of the passage, or the prayers of the topic, that a query names. */
export async function findReference(
  db: ContentDatabase,
  { terms }: Query
): Promise<number[]> {
  const typed = wordsOf(terms);
  const name = parseReferenceName(typed);
  if (!name) {
    return [];
  }
  const { author, numbers } = name;
  const completed = await completeNeed(db, typed, name);
  const keys = completed.length > 0 ? completed : keysOf(name);
  const [found] = await lookUpKeys(db, keys);
  if (!found) {
    return [];
  }
  const sections = await db.all<NamedSection>(
    `select entry.value as row, s.id as sectionId, s.author from json_each(?) entry
     cross join paragraph p on p.rowid = entry.value % ${TIER_STRIDE}
     cross join section s on s.id = p.section_id`,
    [found.rows]
  );
  const spare = keys.indexOf(found.key);
  if (spare > 0) {
    const sectionNumber = numbers.at(-spare - 1);
    return findParagraph(db, sections, sectionNumber, numbers.slice(-spare));
  }
  const byAuthor = sections.filter(
    (section) => author && foldedWords(section.author).join("").endsWith(author)
  );
  return [...new Set([...byAuthor, ...sections])].map(({ row }) => row);
}

/** For each list of terms, whether it names anything. One statement rules out nearly all. */
export async function areReferences(
  db: ContentDatabase,
  rewrites: Term[][]
): Promise<boolean[]> {
  const keys = rewrites.map((terms) => {
    const name = parseReferenceName(wordsOf(terms));
    return name ? keysOf(name) : [];
  });
  const found = await lookUpKeys(db, keys.flat());
  return Promise.all(
    rewrites.map(
      async (terms, i) =>
        found.some(({ key }) => keys[i]?.includes(key)) &&
        (await findReference(db, { terms })).length > 0
    )
  );
}

const PRAYER_REQUEST =
  /\bprayers? (?:about|after|before|during|for|to|when) (.+)/;

/** The prayers for the first need in a sentence such as "a prayer for my sick mother". */
export async function findMentionedTopic(
  db: ContentDatabase,
  { terms }: Query
): Promise<number[]> {
  const words = PRAYER_REQUEST.exec(wordsOf(terms).join(" "))?.[1]?.split(" ");
  if (!words || terms.length > MAX_REQUEST_WORDS) {
    return [];
  }
  const keys = words
    .flatMap((word, at) => [words.slice(at, at + 2), [word]])
    .flatMap((need) => parseReferenceName([...need, "prayer"]) ?? [])
    .map(referenceKey);
  const [found] = await lookUpKeys(db, keys);
  return JSON.parse(found?.rows ?? "[]");
}
