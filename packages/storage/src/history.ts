// Every write to a backed-up table calls one of these, in its own transaction.
import { and, eq, inArray } from "drizzle-orm";
import { deletion, type OtherVersion, pendingBackup } from "./schema";
import type { Database, Storage } from "./storage";
import { BACKED_UP, keyOf, type Row, type TableName } from "./tables";
import {
  creationOf,
  joinVersions,
  lastEdit,
  type Versioned,
  versionOf,
} from "./versions";

interface Target {
  /** The record's key fields, as `BACKED_UP` lists them. */
  key: Row;
  list: TableName;
}

/** A version that follows `rows`, and takes the place of the record's deletion if it has one. */
async function nextVersion(
  db: Database,
  storage: Storage,
  { list, key, rows }: Target & { rows: Versioned[] }
): Promise<string> {
  const id = keyOf(BACKED_UP[list], key);
  const deleted = await db
    .delete(deletion)
    .where(and(eq(deletion.list, list), eq(deletion.id, id)))
    .returning();
  return joinVersions([
    ...[...deleted, ...rows].map(versionOf),
    storage.newEdit(),
  ]);
}

const clearPending = (db: Database, rows: Versioned[]) =>
  db
    .delete(pendingBackup)
    .where(inArray(pendingBackup.edit, rows.map(lastEdit)))
    .returning();

/** Gives the `version` of a row that is about to be written. */
export async function recordEdit(
  db: Database,
  storage: Storage,
  {
    begunFrom,
    replaces = [],
    isText = false,
    ...target
  }: Target & {
    /** The saved text, when the row is its draft. */
    begunFrom?: Versioned;
    /** Whether the row holds the user's own words, which then await a backup. */
    isText?: boolean;
    replaces?: (Versioned | undefined)[];
  }
): Promise<string> {
  const replaced = replaces.filter((row) => row !== undefined);
  const rows = begunFrom ? [begunFrom, ...replaced] : replaced;
  const version = await nextVersion(db, storage, { ...target, rows });
  if (isText) {
    const since = (await clearPending(db, replaced)).reduce(
      (oldest, row) => (row.since < oldest ? row.since : oldest),
      storage.now().toISOString()
    );
    await db
      .insert(pendingBackup)
      .values({ edit: lastEdit({ version }), since });
  }
  return version;
}

/** Notes the key and time of rows that were just deleted, and none of their text. */
export async function recordDeletion(
  db: Database,
  storage: Storage,
  {
    list,
    key,
    rows,
  }: Target & { rows: (Versioned & { otherVersions?: OtherVersion[] })[] }
): Promise<void> {
  const all = rows.flatMap((row) => [row, ...(row.otherVersions ?? [])]);
  if (all.length === 0) {
    return;
  }
  await clearPending(db, all);
  await db.insert(deletion).values({
    list,
    id: keyOf(BACKED_UP[list], key),
    deletedAt: storage.now().toISOString(),
    // The creation tells this note from another phone's on the same paragraph.
    version: await nextVersion(db, storage, {
      list,
      key,
      rows: [...rows.map(creationOf), ...all],
    }),
  });
}
