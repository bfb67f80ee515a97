import type { Database, Storage } from "./storage";

/** Stores text as it is typed, and holds in memory what the disk refuses. */
export interface DraftQueue<Input> {
  /** Runs the write that saves or discards a draft, and then forgets its text. */
  end: (
    id: string,
    work: (db: Database) => PromiseLike<unknown>
  ) => Promise<void>;
  /** Call on every change. */
  keep: (input: Input) => Promise<void>;
  /** Tries again to store what the disk refused, and says whether any was stored. Never rejects. */
  retry: () => Promise<boolean>;
  /** Typed text that has not reached the disk, by id. */
  unsaved: ReadonlyMap<string, Input>;
}

const retries = new WeakMap<Storage, (() => Promise<boolean>)[]>();

/** Retries every queue that was made on this storage, and says whether anything was stored. Never rejects. */
export async function retryUnsavedDrafts(storage: Storage): Promise<boolean> {
  const results = await Promise.all(
    (retries.get(storage) ?? []).map((retry) => retry())
  );
  return results.includes(true);
}

/** Make one for the whole app: it must outlive an editor, which can close at any moment. */
export function createDraftQueue<Input extends { id: string }>(
  storage: Storage,
  write: (db: Database, storage: Storage, input: Input) => PromiseLike<unknown>
): DraftQueue<Input> {
  const unsaved = new Map<string, Input>();
  // A write that has not begun, so that fast typing makes no backlog.
  let waiting: { input: Input; done?: Promise<void> } | null = null;

  /** Forgets text that a write has dealt with, unless more was typed meanwhile. */
  function forget(id: string, written: Input | undefined) {
    if (unsaved.get(id) === written) {
      unsaved.delete(id);
    }
  }

  function keep(input: Input): Promise<void> {
    unsaved.set(input.id, input);
    if (waiting?.done && waiting.input.id === input.id) {
      waiting.input = input;
      return waiting.done;
    }
    const job: NonNullable<typeof waiting> = { input };
    const stopWaiting = () => {
      waiting = waiting === job ? null : waiting;
    };
    waiting = job;
    job.done = storage
      .write((db) => {
        stopWaiting();
        return write(db, storage, job.input);
      })
      .then(() => forget(input.id, job.input))
      .finally(stopWaiting);
    return job.done;
  }

  async function end(id: string, work: (db: Database) => PromiseLike<unknown>) {
    const typed = unsaved.get(id);
    // Text typed from here on must be written after this job.
    waiting = null;
    await storage.write(work);
    forget(id, typed);
  }

  async function retry() {
    if (unsaved.size === 0) {
      return false;
    }
    const stored = await storage
      .write(async (db) => {
        // Taken only now, since a job ahead of this one may discard some of it.
        const inputs = [...unsaved.values()];
        for (const input of inputs) {
          // biome-ignore lint/performance/noAwaitInLoops: a failure must leave no statement to run after the rollback
          await write(db, storage, input);
        }
        return inputs;
      })
      .catch(() => []);
    for (const input of stored) {
      forget(input.id, input);
    }
    return stored.length > 0;
  }

  retries.set(storage, [...(retries.get(storage) ?? []), retry]);
  return { keep, end, retry, unsaved };
}
