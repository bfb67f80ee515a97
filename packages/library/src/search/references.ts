import type { ContentDatabase } from "../content-database";
import { foldedWords } from "../fold";
import { TIER_STRIDE } from "./index-schema";
import type { Query } from "./query";
import {
  parseReferenceName,
  type ReferenceName,
  referenceKey,
} from "./reference-key";

interface NamedSection {
  author: string;
  row: number;
  sectionId: string;
  /** How many of the typed numbers are left over to name a paragraph. */
  spare: number;
}

/** As in "¶1.21–1.23". */
const MAX_SPARE_NUMBERS = 4;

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

/** The index rows of the passage, or the prayers of the topic, that a query names. */
export async function findReference(
  db: ContentDatabase,
  { terms }: Query
): Promise<number[]> {
  const typed = terms.flatMap(({ parts }) => parts);
  const name = parseReferenceName(typed);
  if (!name) {
    return [];
  }
  const { author, words, numbers } = name;
  const keys = Array.from(
    { length: Math.min(numbers.length, MAX_SPARE_NUMBERS) + 1 },
    (_, cut) =>
      referenceKey({ words, numbers: numbers.slice(0, numbers.length - cut) })
  );
  const completed = await completeNeed(db, typed, name);
  const sections = await db.all<NamedSection>(
    `select named.spare, entry.value as row, s.id as sectionId, s.author
     from (select typed.key as spare, r.rows from json_each(?) typed
       cross join reference r on r.key = typed.value order by 1 limit 1) named
     cross join json_each(named.rows) entry
     cross join paragraph p on p.rowid = entry.value % ${TIER_STRIDE}
     cross join section s on s.id = p.section_id
     order by entry.key`,
    [JSON.stringify(completed.length > 0 ? completed : keys)]
  );
  const spare = sections[0]?.spare;
  if (spare) {
    const sectionNumber = numbers.at(-spare - 1);
    return findParagraph(db, sections, sectionNumber, numbers.slice(-spare));
  }
  const byAuthor = sections.filter(
    (section) => author && foldedWords(section.author).join("").endsWith(author)
  );
  return [...new Set([...byAuthor, ...sections])].map(({ row }) => row);
}
