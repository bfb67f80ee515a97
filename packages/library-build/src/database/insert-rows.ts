import type { Database } from "@sqlite.org/sqlite-wasm";

/** Rows go in as one JSON text: binding each value across the WebAssembly boundary is far slower. */
export function insertRows(
  db: Database,
  table: string,
  rows: Record<string, string | number | null>[]
) {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) {
    return;
  }
  db.exec(
    `insert into ${table} (${columns.join()})
     select ${columns.map((_, index) => `value ->> ${index}`).join()} from json_each(?)`,
    { bind: [JSON.stringify(rows.map(Object.values))] }
  );
}
