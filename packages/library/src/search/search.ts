import type { ContentDatabase } from "../content-database";
import { allButOneMatch, everyWordMatch, phraseMatch } from "./expressions";
import { STANDING, STANDING_STRIDE } from "./index-schema";
import { pairsOf, type Query, withoutLoneLetter } from "./query";
import { respell } from "./spelling";

export interface Hit {
  /** Null for an editor's note, and for a book's title, which names its author. */
  author: string | null;
  bookTitle: string;
  paragraphId: string;
  sectionTitle: string;
  /** The paragraph, or the section's or book's title if that is what matched. */
  text: string;
}

export interface SearchResult {
  hits: Hit[];
  /** Nothing holds the words as typed, so the first hits only come close. */
  isApproximate: boolean;
  /** More than MAX_HITS paragraphs match. */
  isCapped: boolean;
  /** The query as it was understood, for marking its words. */
  query: Query;
}

export const MAX_HITS = 200;
/** A paragraph can be found by its text, its section's title and its book's. */
const ROWS_PER_PASS = 3 * (MAX_HITS + 1);
const ALL_BUT_ONE_TERMS = { min: 3, max: 16 };
/** Few, so that they never crowd out the paragraphs that hold every word. */
const MAX_RESEMBLING = 10;

const IN_BOOK_ORDER = "rowid";
const CLOSEST_FIRST = `rowid / ${STANDING_STRIDE}, rank, rowid`;

/** Index rows in the order found, one for each paragraph. */
class Findings {
  private readonly db: ContentDatabase;
  private readonly byParagraph = new Map<number, number>();

  constructor(db: ContentDatabase) {
    this.db = db;
  }

  get rows(): number[] {
    return [...this.byParagraph.values()];
  }

  /** Resolves to whether anything is found so far. Past the cap, it asks nothing. */
  private async add(sql: string, param: string): Promise<boolean> {
    if (this.byParagraph.size <= MAX_HITS) {
      for (const { id } of await this.db.all<{ id: number }>(sql, [param])) {
        if (!this.byParagraph.has(id % STANDING_STRIDE)) {
          this.byParagraph.set(id % STANDING_STRIDE, id);
        }
      }
    }
    return this.byParagraph.size > 0;
  }

  addMatching(match: string, order: string) {
    return this.add(
      `select rowid as id from search where search match ?
       order by ${order} limit ${ROWS_PER_PASS}`,
      match
    );
  }

  /** The rows that share most of a line's pairs of words. Scripture starts one ahead of what quotes it. */
  async addResembling(query: Query) {
    const { pairs, needed } = pairsOf(query);
    return (
      pairs.length >= needed &&
      (await this.add(
        `select search.rowid as id from json_each(?) pair
         cross join search on search match pair.value
         group by 1 having count(*) >= ${needed}
         order by count(*) + (search.rowid / ${STANDING_STRIDE} = ${STANDING.scripture}) desc, 1
         limit ${MAX_RESEMBLING}`,
        JSON.stringify(
          pairs.map((pair) => phraseMatch(pair, pair.at(-1)?.isPrefix === true))
        )
      ))
    );
  }
}

const readHits = (db: ContentDatabase, rows: number[]) =>
  db.all<Hit>(
    `select p.id as paragraphId, b.title as bookTitle, s.title as sectionTitle,
       case hit.value / ${STANDING_STRIDE}
         when ${STANDING.bookTitle} then null
         when ${STANDING.sectionTitle} then s.author
         else iif(p.kind in ('text', 'verse'), s.author, null) end as author,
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

/** The exact phrase, then the phrase with its last word unfinished. */
async function findPhrase(db: ContentDatabase, typed: Query) {
  const query = await respell(db, typed);
  const found = new Findings(db);
  await found.addMatching(phraseMatch(query.terms, false), IN_BOOK_ORDER);
  if (query.terms.at(-1)?.isPrefix) {
    await found.addMatching(phraseMatch(query.terms, true), IN_BOOK_ORDER);
  }
  return { query, found, hasPhrase: found.rows.length > 0 };
}

/** From the most exact match to the least; scripture before commentary in each. */
export async function searchLibrary(
  db: ContentDatabase,
  typed: Query
): Promise<SearchResult> {
  const asTyped = await findPhrase(db, typed);
  const shorter = !asTyped.hasPhrase && withoutLoneLetter(typed);
  const { query, found, hasPhrase } = shorter
    ? await findPhrase(db, shorter)
    : asTyped;
  const { terms } = query;

  let isApproximate = !hasPhrase && (await found.addResembling(query));
  if (terms.length > 1) {
    await found.addMatching(everyWordMatch(terms), CLOSEST_FIRST);
  }
  if (
    found.rows.length === 0 &&
    terms.length >= ALL_BUT_ONE_TERMS.min &&
    terms.length <= ALL_BUT_ONE_TERMS.max
  ) {
    isApproximate = await found.addMatching(
      allButOneMatch(terms),
      CLOSEST_FIRST
    );
  }

  const { rows } = found;
  return {
    query,
    hits: await readHits(db, rows.slice(0, MAX_HITS)),
    isApproximate,
    isCapped: rows.length > MAX_HITS,
  };
}
