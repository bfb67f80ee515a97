import {
  openStorage,
  type SalvageReport,
  type SqlDriver,
  type Storage,
  type UserFile,
} from "@devotional/storage";
import { randomUUID } from "expo-crypto";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { now } from "@/lib/device/clock";
import { lockDevice } from "@/lib/device/lock";
import {
  claimUserFile,
  deleteUserFiles,
  prepareFreshFile,
  setUserFileAside,
} from "@/lib/device/user-file";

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

const connect = (name: string) =>
  openDatabaseAsync(name, {
    // Android can mount the app twice in one run, and destroys a shared
    // connection as soon as its first holder is collected.
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });

let openConnection: SQLiteDatabase | undefined;
let earlyConnection: Promise<SQLiteDatabase> | undefined;

/** Begins what `openUserDatabase` will finish, which also reports any failure. */
export function connectEarly(): void {
  earlyConnection = claimUserFile().then(connect);
  earlyConnection.catch(() => undefined);
}

async function disconnect() {
  await openConnection?.closeAsync().catch(() => undefined);
  openConnection = undefined;
}

function userFileOn(connection: SQLiteDatabase): UserFile {
  openConnection = connection;
  let driver = driverFor(connection);
  return {
    exec: (sql) => driver.exec(sql),
    run: (sql, params) => driver.run(sql, params),
    async replace(fill) {
      const fresh = await connect(await prepareFreshFile());
      const result = await fill(driverFor(fresh)).finally(() =>
        fresh.closeAsync()
      );
      await disconnect();
      try {
        await setUserFileAside();
      } finally {
        openConnection = await connect(await claimUserFile());
        driver = driverFor(openConnection);
      }
      return result;
    },
  };
}

/** Opens the file and reads from it. On any failure it is closed, and nothing is deleted. */
export async function openUserDatabase({
  firstRead,
  onSalvage,
}: {
  firstRead: (storage: Storage) => Promise<unknown>;
  onSalvage: (report: SalvageReport) => void;
}): Promise<Storage> {
  const connecting = earlyConnection ?? claimUserFile().then(connect);
  earlyConnection = undefined;
  const driver = userFileOn(
    await connecting.catch((cause: unknown) => {
      throw new NotStartedError(String(cause), { cause });
    })
  );
  try {
    const storage = await openStorage({
      driver,
      now,
      newId: randomUUID,
      // iOS keeps the lock's flag through an uninstall, and it would lock an empty journal.
      beforeCreate: () => lockDevice.writeFlag(false).catch(console.warn),
      onSalvage,
    });
    await firstRead(storage).catch(async (error: unknown) =>
      (await storage.repair()) ? firstRead(storage) : Promise.reject(error)
    );
    return storage;
  } catch (error) {
    await disconnect();
    throw error;
  }
}

export async function eraseUserDatabase(): Promise<void> {
  await disconnect();
  await deleteUserFiles();
}
