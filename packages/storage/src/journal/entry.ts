import { isCivilDate } from "@devotional/almanac";
import { foldJoined } from "@devotional/library/fold";
import { getTableColumns } from "drizzle-orm";
import { putRows } from "../put-rows";
import { GarbledValueError } from "../salvage/damage";
import { type journalDraft, journalEntry } from "../schema";
import type { Database } from "../storage";
import { MAX_ENTRY_LENGTH } from "../vocabulary";

export type Entry = Omit<typeof journalEntry.$inferSelect, "searchText">;
export type Draft = typeof journalDraft.$inferSelect;
/** What the editor holds. */
export type EntryInput = Pick<
  Draft,
  "id" | "localDate" | "questionDayIndex" | "passageReference" | "body"
>;

export interface ListedDraft extends EntryInput {
  isOtherVersion: boolean;
  /** False while its latest words are in memory only. */
  isStored: boolean;
}

const { searchText: _derived, ...columns } = getTableColumns(journalEntry);
export const entryColumns = columns;

type Identified = Pick<
  Draft,
  "id" | "updatedAt" | "version" | "otherVersionOf"
>;

export const otherVersionSuffix = (updatedAt: string) =>
  `~${Date.parse(updatedAt)}`;

/** A text's own id, or that of the one that a restore kept it beside. */
export function recordIdOf({
  id,
  updatedAt,
  version,
  otherVersionOf,
}: Identified): string {
  if (otherVersionOf || version) {
    return otherVersionOf ?? id;
  }
  // Release 1 marked an other version only by the end of its id.
  const suffix = otherVersionSuffix(updatedAt);
  return id.endsWith(suffix) ? id.slice(0, -suffix.length) : id;
}

export const isOtherVersion = (row: Identified): boolean =>
  recordIdOf(row) !== row.id;

export const isSameInput = (
  one: EntryInput,
  other?: EntryInput | null
): boolean =>
  one.body === other?.body &&
  one.localDate === other.localDate &&
  one.questionDayIndex === other.questionDayIndex &&
  one.passageReference === other.passageReference;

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

/** Call within a job: a garbled date cannot be shown, and has the file salvaged. */
export function withSoundDates<Row extends { localDate: string }>(
  rows: Row[]
): Row[] {
  if (!rows.every(({ localDate }) => isCivilDate(localDate))) {
    throw new GarbledValueError("A stored date is not valid");
  }
  return rows;
}

export const putEntries = (db: Database, entries: readonly Entry[]) =>
  putRows(
    db,
    journalEntry,
    entries.map((entry) => ({
      ...entry,
      searchText: foldJoined(entry.body),
    }))
  );
