import type { ContentDatabase, SqlValue } from "@devotional/library";
import { Asset } from "expo-asset";
import { BUNDLED_LIBRARY } from "./bundled-library";

type Reply = { id: number } & ({ rows: unknown[] } | { error: string });

interface Waiting {
  reject: (error: Error) => void;
  resolve: (rows: unknown[]) => void;
}

function startWorker() {
  const settings = new URLSearchParams({
    library: Asset.fromModule(BUNDLED_LIBRARY.asset).uri,
    bytes: String(BUNDLED_LIBRARY.bytes),
  });
  return new Worker(`/sqlite/worker.mjs?${settings}`, { type: "module" });
}

function connect(worker: Worker): ContentDatabase {
  const waiting = new Map<number, Waiting>();
  let lastId = 0;

  worker.addEventListener("message", ({ data }: MessageEvent<Reply>) => {
    const query = waiting.get(data.id);
    waiting.delete(data.id);
    if ("error" in data) {
      query?.reject(new Error(data.error));
    } else {
      query?.resolve(data.rows);
    }
  });
  worker.addEventListener("error", () => {
    for (const query of waiting.values()) {
      query.reject(new Error("The library could not be started."));
    }
    waiting.clear();
  });

  return {
    all: async <Row>(sql: string, params: SqlValue[] = []) =>
      (await new Promise<unknown[]>((resolve, reject) => {
        lastId += 1;
        waiting.set(lastId, { resolve, reject });
        worker.postMessage({ id: lastId, sql, params });
      })) as Row[],
  };
}

/** expo-sqlite's web build has no full-text search, so the library runs on sqlite-wasm in a worker. */
export async function openContentDatabase(): Promise<ContentDatabase> {
  const worker = startWorker();
  const db = connect(worker);
  try {
    await db.all("select 1 from meta");
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return db;
}
