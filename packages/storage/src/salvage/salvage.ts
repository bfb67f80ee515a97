// biome-ignore-all lint/performance/noAwaitInLoops: one table and one batch at a time bounds the memory
import { getTableName } from "drizzle-orm";
import { inTransaction, type SqlDriver } from "../driver";
import { migrate, readVersion } from "../migrate";
import migrations from "../migrations.json";
import {
  BACKED_UP,
  mapTables,
  SETTINGS,
  type TableName,
  type TableSpec,
} from "../tables";
import { ALL_TABLES } from "./damage";
import { readEveryPage, readLogIndex, readRows } from "./read-rows";
import { hasGap, rowRepairer, withTimesFilled } from "./repair-row";

export interface SalvageCount {
  /** Null where the file no longer says how many there were. */
  lost: number | null;
  /** How many of those saved have a marked gap in their text. */
  partial: number;
  saved: number;
}
export type SalvageReport = Record<TableName | "settings", SalvageCount>;

const UNREADABLE: SalvageCount = { saved: 0, partial: 0, lost: null };
const ROWS_A_STATEMENT = 500;

const names = async (driver: SqlDriver, pragma: string, of: string) =>
  (await driver.run(`select name from pragma_${pragma}(?)`, [of])).map(String);

async function insertRows(
  fresh: SqlDriver,
  table: string,
  columns: string[],
  rows: unknown[][]
) {
  const values = columns.map((_, at) => `value ->> ${at}`);
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    await fresh.run(
      `insert or ignore into ${table} ("${columns.join('","')}") select ${values.join()} from json_each(?)`,
      [JSON.stringify(rows.slice(start, start + ROWS_A_STATEMENT))]
    );
  }
}

/** A log known only from the index is given noon as its time. */
async function restoreLogsFromIndex(damaged: SqlDriver, fresh: SqlDriver) {
  const columns = ["local_date", "occasion", "utc_offset_minutes"];
  const rows = await readLogIndex(damaged, columns);
  await fresh.run(
    `insert or ignore into devotion_log (${columns.join()}, id, completed_at)
     select value ->> 0, value ->> 1, value ->> 2, lower(hex(randomblob(16))),
       strftime('%Y-%m-%dT%H:%M:%fZ', value ->> 0, (720 - (value ->> 2)) || ' minutes')
     from json_each(?)`,
    [JSON.stringify(rows.map(rowRepairer(BACKED_UP.devotions, columns)))]
  );
}

/** Entries and marks that their table no longer leads to. Their two times tell them from any other row. */
function readOrphans(
  damaged: SqlDriver,
  spec: TableSpec,
  { columns, rows }: { columns: string[]; rows: unknown[][] }
) {
  const repair = rowRepairer(spec, columns);
  const required = ["id", "created_at", "updated_at"].map((name) =>
    columns.indexOf(name)
  );
  const ids = new Set(rows.map(([id]) => id));
  return readEveryPage(damaged, columns, (row) => {
    const repaired = ids.has(row[0]) ? [] : repair(row);
    const isOrphan = required.every((at) => repaired[at]);
    if (isOrphan) {
      ids.add(row[0]);
    }
    return isOrphan;
  });
}

async function copyTable(
  damaged: SqlDriver,
  fresh: SqlDriver,
  spec: TableSpec
): Promise<SalvageCount> {
  const table = getTableName(spec.table);
  const columns = await names(fresh, "table_info", table);
  if (columns.length === 0) {
    // An older file has no such table.
    return { saved: 0, partial: 0, lost: 0 };
  }
  const indexes = await Promise.all(
    (await names(fresh, "index_list", table)).map(async (name) => ({
      name,
      firstColumn: String((await names(fresh, "index_info", name))[0]),
    }))
  );
  const { rows, total } = await readRows(damaged, { table, columns, indexes });
  if (rows.length !== total && columns.includes("created_at")) {
    rows.push(...(await readOrphans(damaged, spec, { columns, rows })));
  }
  const repaired = rows
    .map(rowRepairer(spec, columns))
    .map((row) => (spec.text ? withTimesFilled(row, columns) : row));
  await insertRows(fresh, table, columns, repaired);
  if (spec === BACKED_UP.devotions) {
    await restoreLogsFromIndex(damaged, fresh);
  } else if (spec === BACKED_UP.marks) {
    await fresh.exec(
      "delete from annotation where kind = 'note' and note_text is null"
    );
  }

  const saved = Number(await fresh.run(`select count(*) from ${table}`, []));
  const partial = repaired.filter((row, at) =>
    row.some((value, column) => hasGap(value) && value !== rows[at]?.[column])
  ).length;
  const lost = total === null ? null : Math.max(0, total - saved);
  return { saved, partial: Math.min(partial, saved), lost };
}

/** Copies every readable row into an empty file, which builds its own indexes. The damaged one is only read. */
export async function salvage(
  damaged: SqlDriver,
  fresh: SqlDriver
): Promise<SalvageReport> {
  // Lets SQLite go on with the tables whose definitions are still readable.
  await damaged.exec("PRAGMA writable_schema = ON").catch(() => undefined);
  const version = await readVersion(damaged).catch(() => 0);
  // Rows go in as the old file had them, and are then migrated as usual.
  await migrate(fresh, migrations.slice(0, version));
  const counts = new Map<TableSpec, SalvageCount>();
  await inTransaction(fresh, async () => {
    for (const spec of version > 0 ? ALL_TABLES : []) {
      counts.set(spec, await copyTable(damaged, fresh, spec));
    }
  });
  await migrate(fresh, migrations);
  await fresh.exec(
    "insert or ignore into stale_search_text select id from journal_entry where search_text = ''"
  );
  const countOf = (spec: TableSpec) => counts.get(spec) ?? UNREADABLE;
  return { ...mapTables(countOf), settings: countOf(SETTINGS) };
}
