import { desc, eq } from "drizzle-orm";
import { putRows } from "../put-rows";
import { journalDraft, journalEntry } from "../schema";
import type { Database, Storage } from "../storage";
import {
  type Entry,
  entryColumns,
  problemWith,
  putEntries,
  storable,
  type Writing,
} from "./entry";

export interface OpenedEntry {
  draft: Writing | null;
  entry: Entry | null;
}

/** Everything that the editor does. One serves the whole app. */
export interface JournalWriter {
  discardDraft: (id: string) => Promise<void>;
  /** Whether text typed under this id is in memory only. */
  isHeld: (id: string) => boolean;
  /** Call on every change. Text that fails to store is still given by `open`. */
  keepDraft: (writing: Writing) => Promise<void>;
  /** Latest first. */
  listDrafts: () => Promise<Writing[]>;
  open: (id: string) => Promise<OpenedEntry>;
  /** Deletes an entry and its draft. */
  remove: (id: string) => Promise<void>;
  save: (writing: Writing) => Promise<void>;
  /** Tries again to store text that the disk refused. Never rejects. */
  storeHeld: () => Promise<void>;
}

const selectEntry = (db: Database, id: string) =>
  db
    .select(entryColumns)
    .from(journalEntry)
    .where(eq(journalEntry.id, id))
    .get();

const deleteDraft = (db: Database, id: string) =>
  db.delete(journalDraft).where(eq(journalDraft.id, id));

export const isSameWriting = (one: Writing, other?: Writing | null): boolean =>
  one.body === other?.body && one.questionDayIndex === other.questionDayIndex;

/** Later than the saved text even if the clock has gone back, for a restore to compare. */
function stampAfter(entry: Entry | undefined, now: Date): string {
  const earliest = entry ? Date.parse(entry.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}

async function writeDraft(db: Database, writing: Writing, now: Date) {
  const entry = await selectEntry(db, writing.id);
  if (problemWith(writing.body) === "blank" || isSameWriting(writing, entry)) {
    await deleteDraft(db, writing.id);
    return;
  }
  const body = storable(writing.body);
  const updatedAt = stampAfter(entry, now);
  await putRows(db, journalDraft, [{ ...writing, body, updatedAt }]);
}

async function writeEntry(db: Database, writing: Writing, now: Date) {
  const entry = await selectEntry(db, writing.id);
  if (!isSameWriting(writing, entry)) {
    const body = storable(writing.body);
    const updatedAt = stampAfter(entry, now);
    const createdAt = entry?.createdAt ?? updatedAt;
    await putEntries(db, [{ ...writing, body, createdAt, updatedAt }]);
  }
  await deleteDraft(db, writing.id);
}

export function createJournalWriter(storage: Storage): JournalWriter {
  // Typed text that has not reached the disk. It outlives the editor, which the
  // lock can close at any moment.
  const unstored = new Map<string, Writing>();
  // A draft's write that has not begun, so that fast typing makes no backlog.
  let waiting: { writing: Writing; done?: Promise<void> } | null = null;

  /** Lets go of text that a write has dealt with, unless more was typed meanwhile. */
  function release(id: string, dealtWith: Writing | undefined) {
    if (unstored.get(id) === dealtWith) {
      unstored.delete(id);
    }
  }

  function keepDraft(writing: Writing): Promise<void> {
    unstored.set(writing.id, writing);
    if (waiting?.done && waiting.writing.id === writing.id) {
      waiting.writing = writing;
      return waiting.done;
    }
    const job: NonNullable<typeof waiting> = { writing };
    const stopWaiting = () => {
      waiting = waiting === job ? null : waiting;
    };
    waiting = job;
    job.done = storage
      .write((db) => {
        stopWaiting();
        return writeDraft(db, job.writing, storage.now());
      })
      .then(() => release(writing.id, job.writing))
      .finally(stopWaiting);
    return job.done;
  }

  async function endDraft(
    id: string,
    work: (db: Database) => PromiseLike<unknown>
  ) {
    const typed = unstored.get(id);
    // Text typed from here on must be written after this job.
    waiting = null;
    await storage.write(work);
    release(id, typed);
  }

  async function storeHeld() {
    if (unstored.size === 0) {
      return;
    }
    const stored = await storage
      .write(async (db) => {
        // Taken only now, since a job ahead of this one may discard some of it.
        const held = [...unstored.values()];
        for (const writing of held) {
          // biome-ignore lint/performance/noAwaitInLoops: a failure must leave no statement to run after the rollback
          await writeDraft(db, writing, storage.now());
        }
        return held;
      })
      .catch(() => []);
    for (const writing of stored) {
      release(writing.id, writing);
    }
  }

  return {
    keepDraft,
    storeHeld,
    isHeld: (id) => unstored.has(id),
    save: (writing) =>
      endDraft(writing.id, (db) => writeEntry(db, writing, storage.now())),
    discardDraft: (id) => endDraft(id, (db) => deleteDraft(db, id)),
    remove: (id) =>
      endDraft(id, async (db) => {
        await db.delete(journalEntry).where(eq(journalEntry.id, id));
        await deleteDraft(db, id);
      }),
    open: async (id) => {
      await storeHeld();
      return storage.read(async (db) => {
        const entry = (await selectEntry(db, id)) ?? null;
        const stored = await db
          .select()
          .from(journalDraft)
          .where(eq(journalDraft.id, id))
          .get();
        return { entry, draft: unstored.get(id) ?? stored ?? null };
      });
    },
    listDrafts: async () => {
      await storeHeld();
      const stored = await storage.read((db) =>
        db.select().from(journalDraft).orderBy(desc(journalDraft.updatedAt))
      );
      return [
        ...unstored.values(),
        ...stored.filter(({ id }) => !unstored.has(id)),
      ].filter(({ body }) => problemWith(body) !== "blank");
    },
  };
}
