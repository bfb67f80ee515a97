// biome-ignore-all lint/performance/noAwaitInLoops: each read depends on how the last one went
import type { SqlDriver } from "../driver";
import { hasHole } from "./damage";

const LARGEST_BATCH = 500;

const tryToRead = (driver: SqlDriver, query: string) =>
  driver.run(query, []).catch(() => null);

/** A text with zeroed bytes comes as bytes. */
const valuesOf = (columns: string[]) =>
  columns
    .map((name) => `iif(${hasHole(name)}, cast("${name}" as blob), "${name}")`)
    .join();

/** Reads in batches, stepping over each row that fails, until a damaged page bars the way. */
async function scan(driver: SqlDriver, values: string, source: string) {
  const rows: unknown[][] = [];
  let offset = 0;
  let size = LARGEST_BATCH;
  const read = (what: string) =>
    tryToRead(
      driver,
      `select ${what} from ${source} limit ${size} offset ${offset}`
    );
  for (;;) {
    const batch = await read(values);
    if (batch) {
      rows.push(...batch);
      offset += batch.length;
      if (batch.length < size) {
        return { rows, total: offset };
      }
      size = Math.min(LARGEST_BATCH, size * 2);
    } else if (size > 1) {
      size = Math.ceil(size / 4);
    } else if ((await read("1"))?.length) {
      offset += 1;
    } else {
      return { rows, total: null };
    }
  }
}

/**
 * Every row that can be reached: from each end of the table, and then by each rowid that an
 * index knows. `total` is how many rows there were, or null if nothing could be read to its end.
 */
export async function readRows(
  driver: SqlDriver,
  {
    table,
    columns,
    indexes,
  }: {
    table: string;
    columns: string[];
    indexes: { name: string; firstColumn: string }[];
  }
) {
  const values = valuesOf(columns);
  const scans = await Promise.all(
    ["asc", "desc"].map((way) =>
      scan(
        driver,
        `rowid, ${values}`,
        `${table} not indexed order by rowid ${way}`
      )
    )
  );
  const indexScans = await Promise.all(
    indexes.map(({ name, firstColumn }) =>
      scan(
        driver,
        "rowid",
        `${table} indexed by ${name} order by "${firstColumn}"`
      )
    )
  );

  const found = new Map(
    scans.flatMap(({ rows }) => rows).map(([id, ...row]) => [id, row])
  );
  const indexed = indexScans.flatMap(({ rows }) => rows.flat());
  for (const id of new Set(indexed)) {
    if (!found.has(id)) {
      const [row] = await driver
        .run(`select ${values} from ${table} where rowid = ?`, [Number(id)])
        .catch(() => []);
      if (row) {
        found.set(id, row);
      }
    }
  }
  const totals = [...scans, ...indexScans].flatMap(({ total }) => total ?? []);
  return {
    rows: [...found.values()],
    total: totals.length > 0 ? Math.max(...totals) : null,
  };
}

/**
 * Reads every page of the file as if it were a table with these columns, and gives the rows that are
 * wanted. One damaged page near a table's root would otherwise hide all the sound pages below it.
 */
export async function readEveryPage(
  driver: SqlDriver,
  columns: string[],
  isWanted: (row: unknown[]) => boolean
): Promise<unknown[][]> {
  const rows: unknown[][] = [];
  const pageCount = Number(await tryToRead(driver, "PRAGMA page_count"));
  for (let page = 2; page <= pageCount; page += 1) {
    const found = await driver
      .exec(
        `BEGIN;
         insert into sqlite_schema values ('table', 'page', 'page', ${page}, 'create table page ("${columns.join('","')}")');
         PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON`
      )
      .then(() => driver.run(`select ${valuesOf(columns)} from page`, []))
      .catch(() => []);
    // The damaged file must stay as it is. Some errors have rolled back already.
    await driver.exec("ROLLBACK").catch(() => undefined);
    rows.push(...found.filter(isWanted));
  }
  return rows;
}

/** The index of logs holds all that the streak needs, so it outlives the logs' own pages. */
export const readLogIndex = async (driver: SqlDriver, columns: string[]) =>
  (
    await scan(
      driver,
      columns.join(),
      "devotion_log indexed by devotion_log_days order by local_date"
    )
  ).rows;
