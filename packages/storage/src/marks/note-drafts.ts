import { createDraftQueue, type DraftQueue } from "../draft-queue";
import { recordDeletion, recordEdit } from "../history";
import { storable } from "../journal/entry";
import { annotation, noteDraft } from "../schema";
import type { Database, Storage } from "../storage";
import { isDraftOn, isMark } from "./keys";

interface Typed {
  body: string | null;
  /** The paragraph's. */
  id: string;
}

export async function deleteNoteDraft(
  db: Database,
  storage: Storage,
  paragraphId: string
) {
  const rows = await db
    .delete(noteDraft)
    .where(isDraftOn(paragraphId))
    .returning();
  await recordDeletion(db, storage, {
    list: "noteDrafts",
    key: { paragraphId },
    rows,
  });
}

async function writeNoteDraft(
  db: Database,
  storage: Storage,
  { id: paragraphId, body }: Typed
) {
  if (body === null) {
    return deleteNoteDraft(db, storage, paragraphId);
  }
  const note = isMark({ paragraphId, kind: "note" });
  const set = {
    body: storable(body),
    updatedAt: storage.now().toISOString(),
    version: await recordEdit(db, storage, {
      list: "noteDrafts",
      key: { paragraphId },
      begunFrom: await db.select().from(annotation).where(note).get(),
      replaces: await db.select().from(noteDraft).where(isDraftOn(paragraphId)),
      isText: true,
    }),
  };
  await db
    .insert(noteDraft)
    .values({ paragraphId, ...set })
    .onConflictDoUpdate({ target: noteDraft.paragraphId, set });
}

const queues = new WeakMap<Storage, DraftQueue<Typed>>();

export function noteDraftQueue(storage: Storage): DraftQueue<Typed> {
  const queue =
    queues.get(storage) ?? createDraftQueue(storage, writeNoteDraft);
  queues.set(storage, queue);
  return queue;
}

/**
 * Keeps a note in progress, of any length; null means that nothing is in
 * progress. What the disk refuses is still read back, and is tried again.
 */
export const saveNoteDraft = (
  storage: Storage,
  { paragraphId, body }: { paragraphId: string; body: string | null }
): Promise<void> => noteDraftQueue(storage).keep({ id: paragraphId, body });

export const discardNoteDraft = (
  storage: Storage,
  paragraphId: string
): Promise<void> =>
  noteDraftQueue(storage).end(paragraphId, (db) =>
    deleteNoteDraft(db, storage, paragraphId)
  );
