import { AsyncQueuer } from "@tanstack/pacer/async-queuer";
import { DrizzleQueryError } from "drizzle-orm";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import { inTransaction, type UserFile } from "./driver";
import { migrate, NewerDatabaseError } from "./migrate";
import migrations from "./migrations.json";
import {
  ALL_TABLES,
  GarbledValueError,
  isFileDamaged,
  isTableDamaged,
} from "./salvage/damage";
import { type SalvageReport, salvage } from "./salvage/salvage";
import type { Storage } from "./storage";
import { SETTINGS, type TableSpec } from "./tables";
import { createEditCounter } from "./versions";

interface Options {
  /** Called for a new, empty file, but not for one that takes the place of a damaged one. */
  beforeCreate?: () => Promise<void>;
  driver: UserFile;
  newId: () => string;
  now: () => Date;
  /** Called after a damaged file has been replaced by what could be saved of it. */
  onSalvage?: (report: SalvageReport) => void;
}

const FULL_DISK = /disk is full/;

// Drizzle's message quotes the parameters, which would put journal text in logs.
const withoutParams = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

export async function openStorage({
  driver,
  now,
  newId,
  beforeCreate,
  onSalvage,
}: Options): Promise<Storage> {
  async function salvageFile() {
    const report = await driver.replace((fresh) => salvage(driver, fresh));
    onSalvage?.(report);
  }

  async function repairTable(spec: TableSpec) {
    const isDamaged = await isTableDamaged(driver, spec);
    if (isDamaged) {
      await salvageFile();
    }
    return isDamaged;
  }

  // Zeroed rows can fail as anything, such as a broken constraint, so the file is asked.
  const showsDamage = async (error: unknown) =>
    error instanceof GarbledValueError ||
    // Only a JSON column is ever parsed.
    error instanceof SyntaxError ||
    (!(error instanceof NewerDatabaseError || FULL_DISK.test(String(error))) &&
      (await isFileDamaged(driver)));

  async function despiteDamage<Result>(job: () => PromiseLike<Result>) {
    try {
      return await job();
    } catch (error) {
      if (!(await showsDamage(withoutParams(error)))) {
        throw error;
      }
      await salvageFile();
      return await job();
    }
  }

  await despiteDamage(() => migrate(driver, migrations, beforeCreate));
  await repairTable(SETTINGS);

  const db = drizzle(async (sql, params, method) => {
    const rows = await driver.run(sql, params);
    // Drizzle takes `undefined` for "no row", though its type does not say so.
    return { rows: (method === "get" ? rows[0] : rows) as unknown[] };
  });
  const queue = new AsyncQueuer<() => Promise<void>>((run) => run());
  const enqueue = <Result>(job: () => PromiseLike<Result>) =>
    new Promise<Result>((resolve, reject) => {
      queue.addItem(() =>
        despiteDamage(job).then(resolve, (error) =>
          reject(withoutParams(error))
        )
      );
    });

  return {
    now,
    newId,
    newEdit: createEditCounter(newId),
    read: (work) => enqueue(() => work(db)),
    write: (work) =>
      enqueue(() => inTransaction(driver, async () => await work(db))),
    async repair() {
      for (const spec of ALL_TABLES) {
        // biome-ignore lint/performance/noAwaitInLoops: the user's own reads go between the tables
        if (await enqueue(() => repairTable(spec))) {
          return true;
        }
      }
      return false;
    },
  };
}
