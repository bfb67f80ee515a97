import { getTableColumns, type SQLWrapper, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./storage";

const ROWS_A_STATEMENT = 500;

/**
 * Writes many whole rows, replacing any that share a key. Each batch travels as
 * one JSON parameter, since the bridge to SQLite is slow for each bound value.
 */
export async function putRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: readonly Table["$inferSelect"][]
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, { name }]) => name).join());
  const values = sql.raw(columns.map((_, at) => `value ->> ${at}`).join());
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows
      .slice(start, start + ROWS_A_STATEMENT)
      .map((row) => columns.map(([key]) => row[key]));
    // biome-ignore lint/performance/noAwaitInLoops: one batch at a time bounds the memory
    await db.run(
      sql`insert or replace into ${table} (${names}) select ${values} from json_each(${JSON.stringify(batch)})`
    );
  }
}

/** As Drizzle's `inArray`, but for a list of any length. */
export const isAmong = (value: SQLWrapper, list: (string | number)[]) =>
  sql`(${value}) in (select value from json_each(${JSON.stringify(list)}))`;
