import { sql } from "drizzle-orm";
import { putEntries } from "../journal/entry";
import { putRows } from "../put-rows";
import { selectSettings } from "../settings";
import type { Database, Storage } from "../storage";
import {
  BACKED_UP,
  backedUpColumns,
  type Records,
  type Row,
  SETTINGS,
  TABLE_NAMES,
  type TableSpec,
} from "../tables";
import { HEADER } from "./format";

function selectRows(db: Database, spec: TableSpec) {
  const columns = backedUpColumns(spec);
  return db
    .select(columns)
    .from(spec.table)
    .orderBy(...spec.key.map((field) => sql`${columns[field]}`));
}

export async function selectRecords(db: Database): Promise<Records> {
  const records: Record<string, Row[]> = {};
  for (const name of TABLE_NAMES) {
    // biome-ignore lint/performance/noAwaitInLoops: a failure must leave no statement running after the job
    records[name] = await selectRows(db, BACKED_UP[name]);
  }
  return records as Records;
}

export async function putRecords(db: Database, records: Records) {
  for (const name of TABLE_NAMES) {
    // biome-ignore lint/performance/noAwaitInLoops: a failure must leave no statement to run after the rollback
    await (name === "entries"
      ? putEntries(db, records.entries)
      : putRows(db, BACKED_UP[name].table, records[name]));
  }
}

/** The text of a backup file. */
export async function createBackup(storage: Storage): Promise<string> {
  const backup = await storage.read(async (db) => {
    const all: Row = await selectSettings(db);
    const fields = Object.keys(backedUpColumns(SETTINGS));
    return {
      createdAt: storage.now().toISOString(),
      settings: Object.fromEntries(fields.map((field) => [field, all[field]])),
      ...(await selectRecords(db)),
    };
  });
  // Indented, because mail programs break very long lines.
  return `${JSON.stringify({ ...HEADER, ...backup }, null, 1)}\n`;
}
