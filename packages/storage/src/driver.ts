export type SqlParam = string | number | null;

/** One open connection to the user database, whichever engine holds it. */
export interface SqlDriver {
  /** Runs a script of one or more statements. */
  exec: (sql: string) => Promise<void>;
  /** Runs one statement, and gives each row as an array of its columns. */
  run: (sql: string, params: SqlParam[]) => Promise<unknown[][]>;
}

export interface UserFile extends SqlDriver {
  /** Has `fill` write an empty file. If that succeeds, keeps this file aside and goes on with that one. */
  replace: <Result>(
    fill: (fresh: SqlDriver) => Promise<Result>
  ) => Promise<Result>;
}

export async function inTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>
): Promise<Result> {
  // Without secure_delete, deleted text stays readable in the file's free pages.
  await driver.exec("PRAGMA secure_delete = ON; BEGIN IMMEDIATE");
  try {
    const result = await work();
    await driver.exec("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and then refuses a ROLLBACK.
    await driver.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
