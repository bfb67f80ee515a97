import { asyncQueue } from "@tanstack/pacer/async-queuer";
import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { inTransaction, type SqlDriver } from "./driver";
import { migrate } from "./migrate";
import migrations from "./migrations.json";
import { createEditCounter } from "./versions";

export type Database = SqliteRemoteDatabase;
type Job = <Result>(
  work: (db: Database) => PromiseLike<Result>
) => Promise<Result>;

/**
 * The user database. Jobs run one at a time in the order asked, so a job must
 * use the `db` that it is handed and never wait for another job.
 */
export interface Storage {
  /** Names one more edit, for a row's version. */
  newEdit: () => string;
  newId: () => string;
  now: () => Date;
  read: Job;
  /** One transaction: if the work fails, none of it is kept. */
  write: Job;
}

export async function openStorage({
  driver,
  now,
  newId,
}: {
  driver: SqlDriver;
  now: () => Date;
  newId: () => string;
}): Promise<Storage> {
  await migrate(driver, migrations);
  const db = drizzle(async (sql, params, method) => {
    const rows = await driver.run(sql, params);
    // Drizzle takes `undefined` for "no row", though its type does not say so.
    return { rows: (method === "get" ? rows[0] : rows) as unknown[] };
  });

  const addToQueue = asyncQueue((job: () => Promise<void>) => job(), {});
  const enqueue = <Result>(job: () => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      addToQueue(() => job().catch(throwWithoutParams).then(resolve, reject));
    });

  return {
    now,
    newId,
    newEdit: createEditCounter(newId),
    read: (work) => enqueue(async () => await work(db)),
    write: (work) =>
      enqueue(() => inTransaction(driver, async () => await work(db))),
  };
}

// Drizzle's message quotes the parameters, which would put journal text in logs.
function throwWithoutParams(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}
