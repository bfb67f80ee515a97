import type { ContentDatabase, SqlValue } from "../content-database";
import { gappedPhraseMatch, phraseMatch } from "./expressions";
import { TIER, TIER_STRIDE } from "./index-schema";
import { fragmentsOf, type Query } from "./query";

export const MAX_HITS = 200;
/** A paragraph can be found by its text, its section's title and its book's. */
const ROWS_PER_PASS = 3 * (MAX_HITS + 1);
/** Few, so that they never crowd out the paragraphs that hold every word. */
const MAX_RESEMBLING = 10;
/** A longer line has enough pairs of words to be known by. */
const MAX_GAPPED_WORDS = 8;

const IS_SCRIPTURE = `(search.rowid / ${TIER_STRIDE} = ${TIER.scripture})`;
const EACH_MATCH =
  "json_each(?) expression cross join search on search match expression.value";

/** Index rows in the order found, one for each paragraph. */
export class ResultRows {
  /** The first rows lack a word of the query. */
  isApproximate = false;
  /** How many of the first rows the query names. */
  namedCount = 0;
  private readonly db: ContentDatabase;
  private readonly byParagraph = new Map<number, number>();
  private readonly tried = new Set<string | null>();

  constructor(db: ContentDatabase) {
    this.db = db;
  }

  get rows(): number[] {
    return [...this.byParagraph.values()];
  }

  get isEmpty(): boolean {
    return this.byParagraph.size === 0;
  }

  get isFull(): boolean {
    return this.byParagraph.size > MAX_HITS;
  }

  private keep(rows: number[]) {
    for (const row of rows) {
      if (!this.byParagraph.has(row % TIER_STRIDE)) {
        this.byParagraph.set(row % TIER_STRIDE, row);
      }
    }
  }

  /** Past the cap, it asks nothing. One JSON value crosses from SQLite faster than many rows. */
  private async add(idsSql: string, params: SqlValue[]) {
    if (!this.isFull) {
      const [found] = await this.db.all<{ ids: string }>(
        `select json_group_array(id) as ids from (${idsSql})`,
        params
      );
      this.keep(JSON.parse(found?.ids ?? "[]"));
    }
  }

  /** Only while it is empty. */
  addNamed(rows: number[]) {
    this.keep(rows);
    this.namedCount = this.byParagraph.size;
  }

  /** Each expression's rows in turn. The limit stops it before the later ones are evaluated. */
  async addInBookOrder(matches: (string | null)[]) {
    const untried = matches.filter((match) => match && !this.tried.has(match));
    for (const match of untried) {
      this.tried.add(match);
    }
    if (untried.length > 0) {
      await this.add(
        `select distinct search.rowid as id from ${EACH_MATCH} limit ${ROWS_PER_PASS}`,
        [JSON.stringify([...new Set(untried)])]
      );
    }
  }

  /** By tier, then BM25. Rows that also match a `stricter` expression come first. */
  async addRanked(match: string, stricter: string[] = []) {
    const preferred = [...new Set(stricter)].filter((each) => each !== match);
    const order = "rowid not in (select rowid from search(?)), ";
    await this.add(
      `select rowid as id from search(?)
       order by ${order.repeat(preferred.length)} rowid / ${TIER_STRIDE}, rank, rowid
       limit ${ROWS_PER_PASS}`,
      [match, ...preferred]
    );
  }

  /** The rows that hold a short line but for one word. A short word inside it is the likeliest to be wrong. */
  async addOneWordOff({ terms }: Query) {
    if (terms.length > MAX_GAPPED_WORDS) {
      return;
    }
    const lengthAt = (gap: number) => terms[gap]?.parts.join("").length ?? 0;
    const inner = [...terms.keys()]
      .slice(1, -1)
      .sort((a, b) => lengthAt(a) - lengthAt(b));
    await this.add(
      `select search.rowid as id from ${EACH_MATCH} group by 1
       order by ${IS_SCRIPTURE} desc, count(*) desc, min(expression.key), 1
       limit ${MAX_RESEMBLING}`,
      [
        JSON.stringify(
          [...inner, terms.length - 1, 0].map((gap) =>
            gappedPhraseMatch(terms, gap)
          )
        ),
      ]
    );
  }

  /**
   * The rows that hold most of a long query's fragments. Scripture starts one
   * ahead of what quotes it, but the very source of a pasted text comes first.
   */
  async addResembling(query: Query) {
    const { fragments, needed } = fragmentsOf(query);
    if (fragments.length >= needed) {
      await this.add(
        `select found.id from (
           select search.rowid as id, count(*) + ${IS_SCRIPTURE} as score
           from ${EACH_MATCH} group by 1 having count(*) >= ${needed}
           order by score desc, id limit ${MAX_RESEMBLING}
         ) found cross join paragraph p on p.rowid = found.id % ${TIER_STRIDE}
         order by p.text = ?2 desc, instr(p.text, ?2) > 0 desc, score desc, found.id
         limit ${MAX_RESEMBLING}`,
        [JSON.stringify(fragments.map(phraseMatch)), query.pasted ?? null]
      );
    }
  }
}
