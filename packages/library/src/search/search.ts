import type { ContentDatabase } from "../content-database";
import { STANDING, STANDING_STRIDE } from "./index-schema";
import {
  allButOneMatch,
  everyWordMatch,
  phraseMatch,
  type Query,
} from "./query";

export interface Hit {
  /** Null for titles and editors' notes, which are not the author's words. */
  author: string | null;
  bookTitle: string;
  paragraphId: string;
  sectionTitle: string;
  /** The paragraph, or the section's or book's title if that is what matched. */
  text: string;
}

export interface SearchResult {
  hits: Hit[];
  /** Nothing holds every word, so these hits each lack one. */
  isApproximate: boolean;
  /** More than MAX_HITS paragraphs match. */
  isCapped: boolean;
}

export const MAX_HITS = 200;
/** A paragraph can be found by its text, its section's title and its book's. */
const ROWS_PER_PASS = 3 * (MAX_HITS + 1);
const APPROXIMATE_TERMS = { min: 3, max: 16 };

const IN_BOOK_ORDER = "rowid";
const CLOSEST_FIRST = `rowid / ${STANDING_STRIDE}, rank, rowid`;

interface Pass {
  match: string;
  order: string;
}

/** From the most exact match to the least. */
function passesFor(query: Query): Pass[] {
  const passes = [{ match: phraseMatch(query, false), order: IN_BOOK_ORDER }];
  if (query.terms.at(-1)?.isPrefix) {
    passes.push({ match: phraseMatch(query, true), order: IN_BOOK_ORDER });
  }
  if (query.terms.length > 1) {
    passes.push({ match: everyWordMatch(query), order: CLOSEST_FIRST });
  }
  return passes;
}

/** Index rows by paragraph rowid, running passes only until the cap is passed. */
async function findRows(
  db: ContentDatabase,
  [pass, ...later]: Pass[],
  found = new Map<number, number>()
): Promise<number[]> {
  if (!pass || found.size > MAX_HITS) {
    return [...found.values()];
  }
  const rows = await db.all<{ id: number }>(
    `select rowid as id from search where search match ?
     order by ${pass.order} limit ${ROWS_PER_PASS}`,
    [pass.match]
  );
  for (const { id } of rows) {
    if (!found.has(id % STANDING_STRIDE)) {
      found.set(id % STANDING_STRIDE, id);
    }
  }
  return findRows(db, later, found);
}

const readHits = (db: ContentDatabase, rows: number[]) =>
  db.all<Hit>(
    `select p.id as paragraphId, b.title as bookTitle, s.title as sectionTitle,
       iif(p.kind in ('text', 'verse') and hit.value / ${STANDING_STRIDE}
         not in (${STANDING.bookTitle}, ${STANDING.sectionTitle}), s.author, null) as author,
       case hit.value / ${STANDING_STRIDE}
         when ${STANDING.bookTitle} then b.title || ' · ' || b.author
         when ${STANDING.sectionTitle} then concat_ws(' · ', s.title, s.subtitle)
         else p.text end as text
     from json_each(?) hit
     cross join paragraph p on p.rowid = hit.value % ${STANDING_STRIDE}
     cross join section s on s.id = p.section_id
     cross join book b on b.id = s.book_id
     order by hit.key`,
    [JSON.stringify(rows)]
  );

/** The exact phrase first, then its words in any order; scripture before commentary in each. */
export async function searchLibrary(
  db: ContentDatabase,
  query: Query
): Promise<SearchResult> {
  const exact = await findRows(db, passesFor(query));
  const isApproximate =
    exact.length === 0 &&
    query.terms.length >= APPROXIMATE_TERMS.min &&
    query.terms.length <= APPROXIMATE_TERMS.max;
  const rows = isApproximate
    ? await findRows(db, [
        { match: allButOneMatch(query), order: CLOSEST_FIRST },
      ])
    : exact;
  return {
    hits: await readHits(db, rows.slice(0, MAX_HITS)),
    isApproximate,
    isCapped: rows.length > MAX_HITS,
  };
}
