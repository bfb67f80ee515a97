import { createDraftQueue } from "../draft-queue";
import { journalDraft } from "../schema";
import type { Storage } from "../storage";
import { latestFirst } from "../wrong-clock";
import {
  type Entry,
  type EntryInput,
  isOtherVersion,
  type ListedDraft,
  problemWith,
  withSoundDates,
} from "./entry";
import {
  deleteDraft,
  deleteEntry,
  selectDraft,
  selectEntry,
  writeDraft,
  writeEntry,
} from "./writes";

export interface OpenedEntry {
  draft: EntryInput | null;
  entry: Entry | null;
}

/** Everything that the editor does. One serves the whole app. */
export interface JournalWriter {
  discardDraft: (id: string) => Promise<void>;
  /** Whether text typed under this id is in memory only. */
  isUnsaved: (id: string) => boolean;
  /** Call on every change. Text that fails to store is still given by `open`. */
  keepDraft: (input: EntryInput) => Promise<void>;
  /** Latest first. */
  listDrafts: () => Promise<ListedDraft[]>;
  open: (id: string) => Promise<OpenedEntry>;
  /** Deletes an entry and its draft. */
  remove: (id: string) => Promise<void>;
  save: (input: EntryInput) => Promise<void>;
}

export function createJournalWriter(storage: Storage): JournalWriter {
  const { keep, end, retry, unsaved } = createDraftQueue(storage, writeDraft);
  return {
    keepDraft: keep,
    isUnsaved: (id) => unsaved.has(id),
    save: (input) => end(input.id, (db) => writeEntry(db, storage, input)),
    discardDraft: (id) => end(id, (db) => deleteDraft(db, storage, id)),
    remove: (id) => end(id, (db) => deleteEntry(db, storage, id)),
    open: async (id) => {
      await retry();
      return storage.read(async (db) => {
        const entry = (await selectEntry(db, id)) ?? null;
        const stored = await selectDraft(db, id);
        return { entry, draft: unsaved.get(id) ?? stored ?? null };
      });
    },
    listDrafts: async () => {
      await retry();
      const stored = await storage.read((db) =>
        db
          .select()
          .from(journalDraft)
          .orderBy(...latestFirst(journalDraft.updatedAt, storage.now()))
          .then(withSoundDates)
      );
      return [
        ...[...unsaved.values()].map((input) => ({
          ...input,
          isStored: false,
          isOtherVersion: false,
        })),
        ...stored
          .filter(({ id }) => !unsaved.has(id))
          .map((draft) => ({
            ...draft,
            isStored: true,
            isOtherVersion: isOtherVersion(draft),
          })),
      ].filter(({ body }) => problemWith(body) !== "blank");
    },
  };
}
