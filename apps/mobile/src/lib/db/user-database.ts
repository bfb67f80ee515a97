import { openStorage, type SqlDriver, type Storage } from "@devotional/storage";
import { randomUUID } from "expo-crypto";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { now } from "@/lib/device/clock";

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

/** Opens the file and reads from it; on any failure it is closed, untouched. */
export async function openUserDatabase<Value>(
  name: string,
  firstRead: (storage: Storage) => Promise<Value>
): Promise<Value> {
  const database = await openDatabaseAsync(name, {
    finalizeUnusedStatementsBeforeClosing: false,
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
