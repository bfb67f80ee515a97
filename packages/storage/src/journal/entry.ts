import { getTableColumns } from "drizzle-orm";
import { putRows } from "../put-rows";
import { type journalDraft, journalEntry } from "../schema";
import type { Database } from "../storage";
import { MAX_ENTRY_LENGTH } from "../vocabulary";
import { foldForSearch } from "./fold";

export type Entry = Omit<typeof journalEntry.$inferSelect, "searchText">;
export type Draft = typeof journalDraft.$inferSelect;
/** What the editor holds. */
export type Writing = Pick<
  Draft,
  "id" | "localDate" | "questionDayIndex" | "body"
> &
  Partial<Pick<Draft, "passageReference">>;

const { searchText: _derived, ...columns } = getTableColumns(journalEntry);
export const entryColumns = columns;

/** In the id of a text that a restore set beside a newer one. */
export const EARLIER_VERSION = "~";

/** Its id ends in its own time, so a text that is saved again is one no longer. */
export const isEarlierVersion = ({
  id,
  updatedAt,
}: Pick<Entry, "id" | "updatedAt">): boolean =>
  id.endsWith(`${EARLIER_VERSION}${Date.parse(updatedAt)}`);

export const isSameWriting = (one: Writing, other?: Writing | null): boolean =>
  one.body === other?.body &&
  one.localDate === other.localDate &&
  one.questionDayIndex === other.questionDayIndex &&
  (one.passageReference ?? null) === (other.passageReference ?? null);

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_SURROGATES = /\0|[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** In code points, so that an emoji counts once. */
export const lengthOf = (body: string): number =>
  body.replace(SURROGATE_PAIR, "_").length;

export function problemWith(body: string): "blank" | "too-long" | null {
  if (body.trim() === "") {
    return "blank";
  }
  return lengthOf(body) > MAX_ENTRY_LENGTH ? "too-long" : null;
}

/** SQLite's drivers end a text at a NUL, and half a surrogate pair is not UTF-8. */
export const storable = (text: string): string =>
  text.replace(NUL_OR_SURROGATES, (found) =>
    found.length === 2 ? found : "\ufffd"
  );

export const putEntries = (db: Database, entries: readonly Entry[]) =>
  putRows(
    db,
    journalEntry,
    entries.map((entry) => ({
      ...entry,
      searchText: foldForSearch(entry.body),
    }))
  );
