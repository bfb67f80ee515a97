import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createTestDriver } from "@devotional/storage/testing";
import { Directory, File, Paths } from "./disk";
import { connectionTo } from "./phone";

export const databaseFolder = new Directory(Paths.document, "SQLite");

/** A stand-in for expo-sqlite whose databases are files, for tests that damage, move or delete them. */
export function openDatabaseAsync(name) {
  mkdirSync(databaseFolder.path, { recursive: true });
  const { path } = new File(databaseFolder, name);
  const bytes = existsSync(path)
    ? Uint8Array.from(readFileSync(path))
    : undefined;
  const driver = createTestDriver(globalThis.sqlite, bytes);
  return Promise.resolve({
    ...connectionTo(driver),
    async execAsync(sql) {
      await driver.exec(sql);
      if (sql === "COMMIT") {
        writeFileSync(path, driver.bytes());
      }
    },
    closeAsync: async () => driver.close(),
  });
}
