import { civilParts } from "@devotional/almanac";
import { foldJoined, substringsOf } from "@devotional/library/fold";
import { and, or, type SQL, sql } from "drizzle-orm";
import { isAmong } from "../put-rows";
import { journalEntry, staleSearchText } from "../schema";
import type { Database, Storage } from "../storage";
import { type EntryInput, storable } from "./entry";
import { wordsOf } from "./excerpt";

/** A hundred words at most, well inside SQLite's limit on nested conditions. */
const MAX_QUERY_LENGTH = 200;
const SHORTEST_MONTH = 3;
/** So that "sun" and "sat" are not taken for days. */
const SHORTEST_WEEKDAY = 4;
const DAY_OR_YEAR = /^\d{1,4}$/;

export interface Search {
  query?: string;
  /** The library's questions, each as `foldJoined` gives it. */
  questions?: { id: number; text: string }[];
}

const { localDate, questionDayIndex, searchText, body } = journalEntry;

const datePart = (format: string) =>
  sql`cast(strftime(${format}, ${localDate}) as integer)`;
const twoDigits = (value: number) => String(value).padStart(2, "0");

// Numbered as strftime numbers them. 2023 began on a Sunday.
const DATE_NAMES = [
  ...Array.from({ length: 12 }, (_, at) => ({
    name: civilParts(`2023-${twoDigits(at + 1)}-01`).month.toLowerCase(),
    shortest: SHORTEST_MONTH,
    matches: sql`${datePart("%m")} = ${at + 1}`,
  })),
  ...Array.from({ length: 7 }, (_, at) => ({
    name: civilParts(`2023-01-0${at + 1}`).weekday.toLowerCase(),
    shortest: SHORTEST_WEEKDAY,
    matches: sql`${datePart("%w")} = ${at}`,
  })),
];

function inDate(term: string): SQL[] {
  if (DAY_OR_YEAR.test(term)) {
    return [sql`${Number(term)} in (${datePart("%d")}, ${datePart("%Y")})`];
  }
  return DATE_NAMES.filter(
    ({ name, shortest }) => term.length >= shortest && name.startsWith(term)
  ).map(({ matches }) => matches);
}

/** The first word sought, and the condition that an entry's card holds them all. */
export function parseSearch({ query = "", questions = [] }: Search) {
  const typed = storable(query.slice(0, MAX_QUERY_LENGTH));
  const terms = substringsOf(typed);
  // instr, unlike LIKE, gives % and _ no meaning.
  const holds = (term: string) =>
    or(
      ...inDate(term),
      isAmong(
        questionDayIndex,
        questions.filter(({ text }) => text.includes(term)).map(({ id }) => id)
      ),
      sql`instr(${searchText}, ${term})`
    );
  // Punctuation alone folds to nothing, and is sought as typed.
  const conditions =
    terms.length > 0
      ? terms.map(holds)
      : wordsOf(typed).map((word) => sql`instr(${body}, ${word})`);
  return { term: terms[0], condition: and(...conditions) };
}

/** Some drafts are in memory only, so they are handed to SQLite in the shape of entries. */
export async function filterDrafts<Draft extends EntryInput>(
  db: Database,
  drafts: Draft[],
  condition?: SQL
): Promise<Draft[]> {
  if (!condition || drafts.length === 0) {
    return drafts;
  }
  const rows = drafts.map((draft) => [
    draft.localDate,
    draft.questionDayIndex,
    foldJoined(draft.body),
    draft.body,
  ]);
  const columns = [localDate, questionDayIndex, searchText, body].map(
    ({ name }, at) => `value ->> ${at} as ${name}`
  );
  const found = await db.values<[number]>(
    sql`select key from (select key, ${sql.raw(columns.join())} from json_each(${JSON.stringify(rows)})) as ${journalEntry} where ${condition}`
  );
  return found.flatMap(([at]) => drafts[at] ?? []);
}

/** Few enough that a save which is waiting its turn is not held up. */
const ENTRIES_A_WRITE = 200;

/** Folds again the search text that an earlier release stored. */
export async function refoldStaleEntries(storage: Storage): Promise<void> {
  const stale = await storage.read((db) =>
    db.select().from(staleSearchText).limit(ENTRIES_A_WRITE)
  );
  if (stale.length === 0) {
    return;
  }
  const ids = stale.map(({ id }) => id);
  await storage.write(async (db) => {
    const entries = await db
      .select({ id: journalEntry.id, body })
      .from(journalEntry)
      .where(isAmong(journalEntry.id, ids));
    const folded = entries.map((entry) => [entry.id, foldJoined(entry.body)]);
    await db.run(
      sql`update ${journalEntry} set search_text = value ->> 1 from json_each(${JSON.stringify(folded)}) where ${journalEntry.id} = value ->> 0`
    );
    await db.delete(staleSearchText).where(isAmong(staleSearchText.id, ids));
  });
  await refoldStaleEntries(storage);
}
