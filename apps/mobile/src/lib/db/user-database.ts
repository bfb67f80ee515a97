import { openStorage, type SqlDriver, type Storage } from "@devotional/storage";
import { randomUUID } from "expo-crypto";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { now } from "@/lib/device/clock";
import { claimUserFile } from "@/lib/device/user-file";

// Async only: the sync API cuts long results short on the web.
const driverFor = (database: SQLiteDatabase): SqlDriver => ({
  exec: (sql) => database.execAsync(sql),
  async run(sql, params) {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(params);
      return await result.getAllAsync();
    } finally {
      // Finalizing repeats a failed statement's error and would hide the first.
      await statement.finalizeAsync().catch(() => undefined);
    }
  },
});

/** SQLite itself did not start, which says nothing about the file. */
export class NotStartedError extends Error {}

const connect = async () =>
  openDatabaseAsync(await claimUserFile(), {
    // Android can mount the app twice in one run, and destroys a shared
    // connection as soon as its first holder is collected.
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });

let earlyConnection: Promise<SQLiteDatabase> | undefined;

/** Begins what `openUserDatabase` will finish, which also reports any failure. */
export function connectEarly(): void {
  earlyConnection = connect();
  earlyConnection.catch(() => undefined);
}

/** Opens the file and reads from it; on any failure it is closed, untouched. */
export async function openUserDatabase<Value>(
  firstRead: (storage: Storage) => Promise<Value>
): Promise<Value> {
  const connecting = earlyConnection ?? connect();
  earlyConnection = undefined;
  const database = await connecting.catch((cause: unknown) => {
    throw new NotStartedError(String(cause), { cause });
  });
  try {
    return await firstRead(
      await openStorage({ driver: driverFor(database), now, newId: randomUUID })
    );
  } catch (error) {
    await database.closeAsync().catch(() => undefined);
    throw error;
  }
}
