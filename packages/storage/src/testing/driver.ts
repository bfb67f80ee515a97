import type { Database, Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import type { SqlParam, UserFile } from "../driver";
import { openStorage } from "../open-storage";
import type { SalvageReport } from "../salvage/salvage";
import type { Storage } from "../storage";

const WRITE = /^\s*(insert|update|delete|replace|commit)\b/i;

export interface TestDriver extends UserFile {
  /** The database file as it stands. */
  bytes: () => Uint8Array;
  /** Frees the memory. */
  close: () => void;
  /** Fails one writing statement as a full disk does, after letting `after` pass. */
  failNextWrite: (options?: { after: number }) => void;
  /** Fails every writing statement until there is room again. */
  setFull: (isFull: boolean) => void;
  /** Every statement asked for so far. */
  statements: string[];
}

function openInMemory(sqlite: Sqlite3Static, file?: Uint8Array): Database {
  const db = new sqlite.oo1.DB(":memory:");
  if (file) {
    const { capi, wasm } = sqlite;
    const pointer = wasm.alloc(file.length);
    wasm.heap8u().set(file, pointer);
    const flags =
      capi.SQLITE_DESERIALIZE_FREEONCLOSE + capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const size = file.length;
    db.checkRc(
      capi.sqlite3_deserialize(db, "main", pointer, size, size, flags)
    );
  }
  return db;
}

/** Real SQLite in memory, empty or holding a copy of `file`. */
export function createTestDriver(
  sqlite: Sqlite3Static,
  file?: Uint8Array
): TestDriver {
  let db = openInMemory(sqlite, file);
  const statements: string[] = [];
  let writesBeforeFailure = Number.POSITIVE_INFINITY;
  let isFull = false;

  const execute = async (on: Database, sql: string, params: SqlParam[]) => {
    statements.push(sql);
    await Promise.resolve();
    if (WRITE.test(sql)) {
      writesBeforeFailure -= 1;
      if (isFull || writesBeforeFailure < 0) {
        writesBeforeFailure = Number.POSITIVE_INFINITY;
        throw new Error("database or disk is full");
      }
    }
    return on.exec(sql, {
      bind: params.length > 0 ? params : undefined,
      rowMode: "array",
      returnValue: "resultRows",
    });
  };

  const driverOf = (current: () => Database) => ({
    run: (sql: string, params: SqlParam[]) => execute(current(), sql, params),
    exec: async (sql: string) => {
      await execute(current(), sql, []);
    },
  });

  return {
    statements,
    ...driverOf(() => db),
    async replace(fill) {
      const fresh = openInMemory(sqlite);
      const result = await fill(driverOf(() => fresh));
      db.close();
      db = fresh;
      return result;
    },
    close: () => db.close(),
    bytes: () => sqlite.capi.sqlite3_js_db_export(db),
    setFull: (value) => {
      isFull = value;
    },
    failNextWrite: (options) => {
      writesBeforeFailure = options?.after ?? 0;
    },
  };
}

let idsGiven = 0;

/** A migrated database with counted ids and, unless given, a fixed clock. */
export async function openTestStorage(
  sqlite: Sqlite3Static,
  {
    now = () => new Date("2027-01-06T12:00:00Z"),
    file,
    onSalvage,
  }: {
    now?: () => Date;
    file?: Uint8Array;
    onSalvage?: (report: SalvageReport) => void;
  } = {}
): Promise<Storage & { driver: TestDriver }> {
  const driver = createTestDriver(sqlite, file);
  const newId = () => {
    idsGiven += 1;
    return `id-${idsGiven}`;
  };
  return { ...(await openStorage({ driver, now, newId, onSalvage })), driver };
}
