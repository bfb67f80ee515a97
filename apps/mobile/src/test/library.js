import { readFileSync } from "node:fs";

const FILE = require.resolve("../../assets/library/library.db");

/** The built library, in whichever edition `npm run library` last made. */
export function openContentDatabase() {
  const { oo1, capi, wasm } = globalThis.sqlite;
  const bytes = readFileSync(FILE);
  const db = new oo1.DB();
  const pointer = wasm.allocFromTypedArray(new Uint8Array(bytes));
  const { length } = bytes;
  const flags = capi.SQLITE_DESERIALIZE_READONLY;
  db.checkRc(
    capi.sqlite3_deserialize(db, "main", pointer, length, length, flags)
  );
  return Promise.resolve({
    all: async (sql, params) =>
      db.selectObjects(sql, params?.length ? params : undefined),
  });
}
