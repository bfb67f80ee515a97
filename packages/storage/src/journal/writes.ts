import { eq } from "drizzle-orm";
import { recordDeletion, recordEdit } from "../history";
import { putRows } from "../put-rows";
import { journalDraft, journalEntry } from "../schema";
import type { Database, Storage } from "../storage";
import {
  type Draft,
  type EntryInput,
  entryColumns,
  isOtherVersion,
  isSameInput,
  problemWith,
  putEntries,
  recordIdOf,
  storable,
} from "./entry";

export const selectEntry = (db: Database, id: string) =>
  db
    .select(entryColumns)
    .from(journalEntry)
    .where(eq(journalEntry.id, id))
    .get();

export const selectDraft = (db: Database, id: string) =>
  db.select().from(journalDraft).where(eq(journalDraft.id, id)).get();

/** An other version is part of the record that it was kept beside. */
const deletionOf = (list: "entries" | "drafts", row: Draft) => ({
  list,
  key: { id: recordIdOf(row) },
  rows: [row],
});

/** Once edited, an other version is a text of its own. */
const rowFrom = (input: EntryInput, storage: Storage) => ({
  ...input,
  body: storable(input.body),
  updatedAt: storage.now().toISOString(),
  otherVersionOf: null,
});

export async function deleteDraft(db: Database, storage: Storage, id: string) {
  const [draft] = await db
    .delete(journalDraft)
    .where(eq(journalDraft.id, id))
    .returning();
  if (draft) {
    await recordDeletion(db, storage, deletionOf("drafts", draft));
  }
}

export async function deleteEntry(db: Database, storage: Storage, id: string) {
  const [entry] = await db
    .delete(journalEntry)
    .where(eq(journalEntry.id, id))
    .returning(entryColumns);
  if (entry) {
    await recordDeletion(db, storage, deletionOf("entries", entry));
  }
  await deleteDraft(db, storage, id);
}

export async function writeDraft(
  db: Database,
  storage: Storage,
  input: EntryInput
) {
  const { id } = input;
  const entry = await selectEntry(db, id);
  if (problemWith(input.body) === "blank" || isSameInput(input, entry)) {
    return deleteDraft(db, storage, id);
  }
  const draft = await selectDraft(db, id);
  if (draft && isOtherVersion(draft)) {
    await recordDeletion(db, storage, deletionOf("drafts", draft));
  }
  const version = await recordEdit(db, storage, {
    list: "drafts",
    key: { id },
    begunFrom: entry,
    replaces: [draft],
    isText: true,
  });
  await putRows(db, journalDraft, [{ ...rowFrom(input, storage), version }]);
}

export async function writeEntry(
  db: Database,
  storage: Storage,
  input: EntryInput
) {
  const { id } = input;
  const entry = await selectEntry(db, id);
  if (isSameInput(input, entry)) {
    return deleteDraft(db, storage, id);
  }
  const [draft] = await db
    .delete(journalDraft)
    .where(eq(journalDraft.id, id))
    .returning();
  if (draft && isOtherVersion(draft)) {
    await recordDeletion(db, storage, deletionOf("drafts", draft));
  }
  if (entry && isOtherVersion(entry)) {
    await recordDeletion(db, storage, deletionOf("entries", entry));
  }
  const version = await recordEdit(db, storage, {
    list: "entries",
    key: { id },
    replaces: [entry, draft],
    isText: true,
  });
  const row = rowFrom(input, storage);
  const createdAt = entry?.createdAt ?? row.updatedAt;
  await putEntries(db, [{ ...row, createdAt, version }]);
}
