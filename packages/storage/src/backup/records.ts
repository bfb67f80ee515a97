import { or, type SQL, sql } from "drizzle-orm";
import { putEntries } from "../journal/entry";
import { isAmong, putRows } from "../put-rows";
import { GarbledValueError, rowHasHole } from "../salvage/damage";
import type { Database } from "../storage";
import {
  BACKED_UP,
  backedUpColumns,
  keyOf,
  type Records,
  type Row,
  TABLE_NAMES,
  type TableName,
  type TableSpec,
} from "../tables";

function keyColumns(spec: TableSpec): SQL[] {
  const columns = backedUpColumns(spec);
  return spec.key.map((field) => sql`${columns[field]}`);
}

/** A row's subject is the first field of its record's key: a date, paragraph, book, course or entry. */
function isAbout(spec: TableSpec, subjects: string[]) {
  const [first] = keyColumns(spec);
  const { otherVersionOf } = backedUpColumns(spec);
  return or(
    isAmong(sql`${first}`, subjects),
    otherVersionOf && isAmong(otherVersionOf, subjects),
    // Release 1 marked an other version only in its id. The inner search reads just the index of ids.
    otherVersionOf &&
      sql`${first} in (select ${first} from ${spec.table} where instr(${first}, '~'))`
  );
}

async function selectRows(db: Database, spec: TableSpec, subjects?: string[]) {
  const rows = await db
    .select({ ...backedUpColumns(spec), hasHole: sql.raw(rowHasHole(spec)) })
    .from(spec.table)
    .where(subjects && isAbout(spec, subjects))
    .orderBy(...keyColumns(spec))
    .catch((error: unknown) => {
      // JSON.parse's message would quote the user's words.
      throw error instanceof SyntaxError
        ? new GarbledValueError("A stored value is not JSON")
        : error;
    });
  return rows.map(({ hasHole, ...row }) => {
    if (hasHole) {
      throw new GarbledValueError("A stored value has a hole");
    }
    return row;
  });
}

/** Every row; or, given `subjects`, the rows about them and all the deletions. */
export async function selectRecords(
  db: Database,
  subjects?: string[]
): Promise<Records> {
  const records: Record<string, Row[]> = {};
  for (const name of TABLE_NAMES) {
    // biome-ignore lint/performance/noAwaitInLoops: a failure must leave no statement running after the job
    records[name] = await selectRows(
      db,
      BACKED_UP[name],
      name === "deletions" ? undefined : subjects
    );
  }
  return records as Records;
}

export interface TableChanges {
  /** New rows, and new forms of rows that are here. */
  put: Row[];
  removed: Row[];
}

export async function applyChanges(
  db: Database,
  name: TableName,
  { put, removed }: TableChanges
) {
  const spec: TableSpec = BACKED_UP[name];
  if (removed.length > 0) {
    const key = sql.join(keyColumns(spec), sql` || '/' || `);
    const keys = removed.map((row) => keyOf(spec, row));
    await db.delete(spec.table).where(isAmong(key, keys));
  }
  await (name === "entries"
    ? putEntries(db, put as Records["entries"])
    : putRows(db, spec.table, put));
}
