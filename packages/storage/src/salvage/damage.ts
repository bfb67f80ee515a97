import { getTableColumns, getTableName } from "drizzle-orm";
import type { SqlDriver } from "../driver";
import {
  BACKED_UP,
  LEFT_OUT_TABLES,
  SETTINGS,
  type TableSpec,
} from "../tables";

// SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB, which every driver passes on.
const DAMAGE = /malformed|file is not a database|unsupported file format/;

const isDamage = (error: unknown): boolean => DAMAGE.test(String(error));

/** A stored value that the app could not have written, in a file whose structure is sound. */
export class GarbledValueError extends Error {}

export const ALL_TABLES: TableSpec[] = [
  SETTINGS,
  ...Object.values(BACKED_UP),
  ...LEFT_OUT_TABLES.map((table) => ({ table, key: [] })),
];

/** SQL for whether a value holds zero bytes, which the app never stores. */
export const hasHole = (column: string): string =>
  `instr(cast("${column}" as blob), x'00') > 0`;

/** SQL for whether any of a row's values does. */
export const rowHasHole = ({ table }: TableSpec): string =>
  Object.values(getTableColumns(table))
    .map((column) => hasHole(column.name))
    .join(" or ");

/** Whether the query, a search for faults, finds one or cannot be run for damage. */
const findsFault = (driver: SqlDriver, query: string) =>
  driver.run(query, []).then(
    ([row]) => row !== undefined && row[0] !== "ok",
    (error: unknown) => isDamage(error) || Promise.reject(error)
  );

export const isFileDamaged = (driver: SqlDriver): Promise<boolean> =>
  findsFault(driver, "PRAGMA integrity_check(1)");

/** Zeroed bytes can read as empty rows or a shortened text, with no error. */
export function isTableDamaged(
  driver: SqlDriver,
  spec: TableSpec
): Promise<boolean> {
  const name = getTableName(spec.table);
  return findsFault(
    driver,
    `select 1 from pragma_integrity_check('${name}') where integrity_check != 'ok' union all select 1 from ${name} where ${rowHasHole(spec)} limit 1`
  );
}
