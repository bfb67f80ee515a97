import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import initSqlite from "@sqlite.org/sqlite-wasm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { describe, expect, it, vi } from "vitest";
import { migrate, NewerDatabaseError } from "./migrate";
import migrations from "./migrations.json";
import { createTestDriver, openTestStorage } from "./testing";

const sqlite = await initSqlite();
const tablesOf = async (driver) =>
  (await driver.run("select name from sqlite_schema order by name", [])).flat();

describe("opening", () => {
  it("only reads an up-to-date database, and none of its large tables", async () => {
    const file = (await openTestStorage(sqlite)).driver.bytes();
    const { driver } = await openTestStorage(sqlite, { file });
    expect(driver.statements).toEqual([
      "PRAGMA user_version",
      expect.stringContaining("pragma_integrity_check('settings')"),
    ]);
  });

  it("refuses a database from a newer version, untouched", async () => {
    const driver = createTestDriver(sqlite);
    await migrate(driver, ["create table a (x);", "create table b (x);"]);
    const before = driver.bytes();
    await expect(migrate(driver, ["create table a (x);"])).rejects.toThrow(
      NewerDatabaseError
    );
    expect(Buffer.compare(driver.bytes(), before)).toBe(0);
  });

  it("undoes a migration that fails, and resumes from it", async () => {
    const driver = createTestDriver(sqlite);
    const first = "create table a (x);";
    await expect(
      migrate(driver, [first, "create table b (x); nonsense;"])
    ).rejects.toThrow("syntax error");
    expect(await tablesOf(driver)).toEqual(["a"]);
    await migrate(driver, [first, "create table b (x);"]);
    expect(await tablesOf(driver)).toEqual(["a", "b"]);
  });

  it("starts empty on a file that is no database, and says that nothing was readable", async () => {
    const onSalvage = vi.fn();
    await openTestStorage(sqlite, {
      file: new Uint8Array(8192).fill(7),
      onSalvage,
    });
    expect(onSalvage.mock.lastCall[0].entries).toEqual({
      saved: 0,
      partial: 0,
      lost: null,
    });
  });
});

describe("the bundled migrations", () => {
  it("are those in the drizzle folder", () => {
    const files = readMigrationFiles({ migrationsFolder: "drizzle" });
    expect(migrations).toEqual(files.map(({ sql }) => sql.join("")));
  });

  it("leave nothing in the schema unmigrated", async () => {
    const kit = createRequire(import.meta.url)("drizzle-kit/api");
    const last = String(migrations.length - 1).padStart(4, "0");
    const migrated = JSON.parse(
      readFileSync(`drizzle/meta/${last}_snapshot.json`, "utf8")
    );
    const declared = await kit.generateSQLiteDrizzleJson(
      await import("./schema")
    );
    expect(await kit.generateSQLiteMigration(migrated, declared)).toEqual([]);
  });
});
