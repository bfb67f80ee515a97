import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

export type Database = SqliteRemoteDatabase;
type Job = <Result>(
  work: (db: Database) => PromiseLike<Result>
) => Promise<Result>;

/**
 * The user database. Jobs run one at a time in the order asked, so a job must
 * use the `db` that it is handed and never wait for another job. One that meets
 * a damaged file runs again once the file has been salvaged.
 */
export interface Storage {
  /** Names one more edit, for a row's version. */
  newEdit: () => string;
  newId: () => string;
  now: () => Date;
  read: Job;
  /** Looks for damage that raises no error, and resolves to whether it salvaged the file. */
  repair: () => Promise<boolean>;
  /** One transaction: if the work fails, none of it is kept. */
  write: Job;
}
