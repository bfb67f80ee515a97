// biome-ignore-all lint/performance/noAwaitInLoops: each read depends on how the last one went
import type { SqlDriver } from "../driver";
import { hasHole } from "./damage";

const LARGEST_PAGE = 500;
/** More rows than one damaged block can hold. Past this many, the scan itself is blocked. */
const MOST_BAD_ROWS = 250;

/** Reads a query page by page, stepping over each row that fails. */
async function scan(driver: SqlDriver, query: string) {
  const rows: unknown[][] = [];
  let offset = 0;
  let size = LARGEST_PAGE;
  let badRows = 0;
  while (badRows < MOST_BAD_ROWS) {
    const page = await driver
      .run(`${query} limit ${size} offset ${offset}`, [])
      .catch(() => null);
    if (page) {
      rows.push(...page);
      offset += page.length;
      if (page.length < size) {
        return { rows, total: offset };
      }
      size = Math.min(LARGEST_PAGE, size * 2);
      badRows = 0;
    } else if (size > 1) {
      size = Math.ceil(size / 4);
    } else {
      offset += 1;
      badRows += 1;
    }
  }
  return { rows, total: null };
}

/**
 * Every row that can be reached: from each end of the table, and then by each rowid that an
 * index knows. A text with zeroed bytes comes as bytes. `total` is how many rows there were,
 * or null if nothing could be read to its end.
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
  const values = columns.map(
    (name) => `iif(${hasHole(name)}, cast("${name}" as blob), "${name}")`
  );
  const select = `select rowid, ${values.join()} from ${table} not indexed`;
  const scans = await Promise.all(
    ["asc", "desc"].map((way) =>
      scan(driver, `${select} order by rowid ${way}`)
    )
  );
  const indexScans = await Promise.all(
    indexes.map(({ name, firstColumn }) =>
      scan(
        driver,
        `select rowid from ${table} indexed by ${name} order by "${firstColumn}"`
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
        .run(`${select} where rowid = ?`, [Number(id)])
        .catch(() => []);
      if (row) {
        found.set(id, row.slice(1));
      }
    }
  }
  const totals = [...scans, ...indexScans].flatMap(({ total }) => total ?? []);
  return {
    rows: [...found.values()],
    total: totals.length > 0 ? Math.max(...totals) : null,
  };
}

/** The index of logs holds all that the streak needs, so it outlives the logs' own pages. */
export const readLogIndex = async (driver: SqlDriver) =>
  (
    await scan(
      driver,
      "select local_date, occasion, utc_offset_minutes from devotion_log indexed by devotion_log_days order by local_date"
    )
  ).rows;
