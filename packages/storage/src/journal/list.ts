import { and, desc, sql } from "drizzle-orm";
import { journalEntry } from "../schema";
import type { Storage } from "../storage";
import { MAX_ENTRY_LENGTH } from "../vocabulary";
import { isEarlierVersion, storable, type Writing } from "./entry";
import { foldForSearch, wordsOf } from "./fold";

const PAGE_SIZE = 20;
const EXCERPT_LENGTH = 240;
const WORDS_BEFORE_MATCH = 4;
const LETTERS_BEFORE_MATCH = 20;
/** A hundred words at most, well inside SQLite's limit on nested conditions. */
const MAX_QUERY_LENGTH = 200;

export interface EntrySummary {
  excerpt: string;
  id: string;
  isEarlierVersion: boolean;
  localDate: string;
  questionDayIndex: number | null;
}

export interface EntryPage {
  entries: EntrySummary[];
  nextOffset: number | null;
}

/** The words from just before the first that holds `term`, and whether any were passed over. */
function fromMatch(words: string[], term: string) {
  const match = words.findIndex((word) => foldForSearch(word).includes(term));
  const matched = words[match] ?? "";
  // Chinese, Japanese and Thai have no spaces, so one "word" can be a whole entry.
  const skipped = foldForSearch(matched).indexOf(term) - LETTERS_BEFORE_MATCH;
  if (skipped > 0) {
    const rest = [...matched].slice(skipped).join("");
    return { isCut: true, shown: [rest, ...words.slice(match + 1)] };
  }
  const start = Math.max(0, match - WORDS_BEFORE_MATCH);
  return { isCut: start > 0, shown: words.slice(start) };
}

/** The start of a text on one line, or the part that holds `term`. */
function excerptOf(body: string, term: string): string {
  // Room for any entry. Only a draft can be longer.
  const words = wordsOf(body.slice(0, 2 * MAX_ENTRY_LENGTH));
  const { isCut, shown } = fromMatch(words, term);
  const letters = [...shown.slice(0, EXCERPT_LENGTH).join(" ")];
  return [
    isCut ? "… " : "",
    ...letters.slice(0, EXCERPT_LENGTH),
    letters.length > EXCERPT_LENGTH ? "…" : "",
  ].join("");
}

const wordsSought = (query: string) =>
  wordsOf(storable(query.slice(0, MAX_QUERY_LENGTH)));

/** A word that folds to nothing, such as an apostrophe, is sought as typed. */
function needleOf(word: string) {
  const folded = foldForSearch(word);
  return folded === ""
    ? ({ text: word, within: "body" } as const)
    : ({ text: folded, within: "searchText" } as const);
}

// instr, unlike LIKE, gives % and _ no meaning.
function holds(word: string) {
  const { text, within } = needleOf(word);
  return sql`instr(${journalEntry[within]}, ${text})`;
}

const summaryOf = (
  { id, localDate, questionDayIndex, body }: Writing,
  [firstWord = ""]: string[]
): EntrySummary => ({
  id,
  localDate,
  questionDayIndex,
  excerpt: excerptOf(body, foldForSearch(firstWord)),
  isEarlierVersion: false,
});

/** The drafts that hold every word of `query`. Some may be in memory only, out of SQL's reach. */
export function searchDrafts(drafts: Writing[], query: string): EntrySummary[] {
  const words = wordsSought(query);
  const needles = words.map(needleOf);
  return drafts
    .filter(({ body }) =>
      needles.every(({ text, within }) =>
        (within === "body" ? body : foldForSearch(body)).includes(text)
      )
    )
    .map((draft) => summaryOf(draft, words));
}

/** A page of the entries that hold every word of `query`, latest first. */
export async function listEntries(
  storage: Storage,
  { query = "", offset = 0 }: { query?: string; offset?: number } = {}
): Promise<EntryPage> {
  const words = wordsSought(query);
  const { id, localDate, questionDayIndex, createdAt, updatedAt, body } =
    journalEntry;
  const rows = await storage.read((db) =>
    db
      .select({ id, localDate, questionDayIndex, updatedAt, body })
      .from(journalEntry)
      .where(and(...words.map(holds)))
      .orderBy(desc(localDate), desc(createdAt), desc(id))
      .limit(PAGE_SIZE + 1)
      .offset(offset)
  );
  return {
    entries: rows.slice(0, PAGE_SIZE).map((row) => ({
      ...summaryOf(row, words),
      isEarlierVersion: isEarlierVersion(row),
    })),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** Few enough that a save which is waiting its turn is not held up. */
const ENTRIES_A_READ = 250;

/** Brings the entries into SQLite's cache, so that the first search is as quick as the rest. */
export async function prepareSearch(
  storage: Storage,
  signal: { aborted: boolean }
): Promise<void> {
  await storage.read((db) => db.run(sql`PRAGMA cache_size = -32000`));
  const readAfter = async (rowid: number): Promise<void> => {
    if (signal.aborted) {
      return;
    }
    const [[last] = []] = await storage.read((db) =>
      db.values<[number | null]>(
        sql`select max(rowid), sum(length(text)) from (
          select rowid, ${journalEntry.searchText} as text from ${journalEntry}
          where rowid > ${rowid} order by rowid limit ${ENTRIES_A_READ})`
      )
    );
    if (last) {
      await readAfter(last);
    }
  };
  await readAfter(0);
}
