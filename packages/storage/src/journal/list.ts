import { and, desc, eq, gt, lte, type SQL, sql } from "drizzle-orm";
import { isAmong } from "../put-rows";
import { journalEntry } from "../schema";
import type { Database, Storage } from "../storage";
import { latestPlausible } from "../wrong-clock";
import {
  type EntryInput,
  entryColumns,
  isOtherVersion,
  type ListedDraft,
  withSoundDates,
} from "./entry";
import { excerptOf } from "./excerpt";
import {
  filterDrafts,
  parseSearch,
  refoldStaleEntries,
  type Search,
} from "./search";

const PAGE_SIZE = 20;

export type EntryStatus =
  | "saved"
  | "other-version"
  | "draft"
  | "other-draft"
  | "unsaved-edit"
  | "not-stored";

export interface EntrySummary extends Omit<EntryInput, "body"> {
  excerpt: string;
  status: EntryStatus;
}

export interface EntryFilter extends Search {
  /** Only this date's. */
  date?: string;
  /** "YYYY-MM": that month's, then the earlier ones. */
  fromMonth?: string;
}

export interface EntryPage {
  /** On the first page only. An entry with an unsaved edit is here instead of among the entries. */
  drafts: EntrySummary[];
  entries: EntrySummary[];
  nextOffset: number | null;
}

const { id, localDate, createdAt } = journalEntry;

/** Latest first, except that dates from a wrong clock come last. Both parts follow the index. */
function selectPage(
  db: Database,
  { where, offset, limit }: { limit: string; offset: number; where?: SQL }
) {
  const part = (dates: SQL) =>
    db.select().from(
      db
        .select(entryColumns)
        .from(journalEntry)
        .where(and(dates, where))
        .orderBy(desc(localDate), desc(createdAt), desc(id))
        .limit(offset + PAGE_SIZE + 1)
        .as("part")
    );
  return part(lte(localDate, limit))
    .unionAll(part(gt(localDate, limit)))
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

/** The drafts that are edits of a saved entry. */
async function selectEditedIds(db: Database, drafts: ListedDraft[]) {
  const ids = drafts.map((draft) => draft.id);
  const rows =
    ids.length > 0
      ? await db.select({ id }).from(journalEntry).where(isAmong(id, ids))
      : [];
  return new Set(rows.map((row) => row.id));
}

function draftStatus(draft: ListedDraft, isEdit: boolean): EntryStatus {
  if (!draft.isStored) {
    return "not-stored";
  }
  if (draft.isOtherVersion) {
    return "other-draft";
  }
  return isEdit ? "unsaved-edit" : "draft";
}

/** A page of the entries, and of the given drafts, that pass the filter. */
export async function listEntries(
  storage: Storage,
  {
    date,
    fromMonth,
    offset = 0,
    drafts = [],
    ...search
  }: EntryFilter & { drafts?: ListedDraft[]; offset?: number } = {}
): Promise<EntryPage> {
  const { term, condition } = parseSearch(search);
  if (condition) {
    // On a full disk the search goes on with the older folding.
    await refoldStaleEntries(storage).catch(() => undefined);
  }
  const lastDate = fromMonth && `${fromMonth}-31`;
  const where = and(
    condition,
    date ? eq(localDate, date) : undefined,
    lastDate ? lte(localDate, lastDate) : undefined
  );
  const summaryOf = (text: EntryInput, status: EntryStatus): EntrySummary => ({
    id: text.id,
    localDate: text.localDate,
    questionDayIndex: text.questionDayIndex,
    passageReference: text.passageReference,
    excerpt: excerptOf(text.body, term),
    status,
  });

  return storage.read(async (db) => {
    if (condition) {
      // Each keystroke scans the journal, which outgrows SQLite's 2 MB cache in a few years.
      await db.run(sql`PRAGMA cache_size = -32000`);
    }
    const limit = lastDate || latestPlausible(storage.now());
    const rows = withSoundDates(await selectPage(db, { where, offset, limit }));
    const shown = await filterDrafts(db, drafts, where);
    const edited = await selectEditedIds(db, drafts);
    return {
      drafts: (offset === 0 ? shown : []).map((draft) =>
        summaryOf(draft, draftStatus(draft, edited.has(draft.id)))
      ),
      entries: rows
        .slice(0, PAGE_SIZE)
        .filter((row) => !shown.some((draft) => draft.id === row.id))
        .map((row) => {
          const status = isOtherVersion(row) ? "other-version" : "saved";
          return summaryOf(row, edited.has(row.id) ? "unsaved-edit" : status);
        }),
      nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  });
}

/** The months ("YYYY-MM") that have entries, latest first. */
export async function listEntryMonths(storage: Storage): Promise<string[]> {
  const month = sql<string>`substr(${localDate}, 1, 7)`;
  const rows = await storage.read((db) =>
    db.selectDistinct({ month }).from(journalEntry).orderBy(desc(month))
  );
  return rows.map((row) => row.month);
}
