// The fixtures are what each version wrote. Every later version must open them, so never regenerate them.
import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { listScheduledReminders, readSectionMarks, readSettings } from ".";
import { listEntries } from "./journal";
import { contentsOf, restore, sqlite } from "./test/user-data";
import { createTestDriver, openTestStorage } from "./testing";

describe.each([
  [1, 1],
  [2, 2],
  [3, 2],
])("version %i", (number, backupVersion) => {
  const file = readFileSync(`fixtures/user-v${number}.sqlite`);
  const backup = readFileSync(`fixtures/backup-v${backupVersion}.json`, "utf8");
  const { format, version, encoding, createdAt, checksum, ...everything } =
    JSON.parse(backup);

  async function expectEverythingIn(storage) {
    expect(await contentsOf(storage)).toMatchObject(everything);
    expect(
      (await listEntries(storage, { query: "ridvan" })).entries
    ).toMatchObject([{ id: "entry-1" }]);
  }

  it("has a user database that opens whole", async () => {
    const storage = await openTestStorage(sqlite, { file });
    await expectEverythingIn(storage);
    expect((await readSettings(storage)).onboarded).toBe(true);
    expect(await listScheduledReminders(storage)).toMatchObject([
      { targetDate: "2027-01-19" },
    ]);
    expect(
      (await readSectionMarks(storage, "gleanings.5"))["gleanings.5.1"]
    ).toMatchObject({ draft: "A note half" });
  });

  it("has a backup file that restores whole", async () => {
    const storage = await openTestStorage(sqlite);
    await restore(storage, backup);
    await expectEverythingIn(storage);
  });

  it("has a database that its own backup leaves unchanged", async () => {
    const storage = await openTestStorage(sqlite, { file });
    const before = await contentsOf(storage);
    await restore(storage, backup);
    expect(await contentsOf(storage)).toEqual(before);
  });
});

it("has a value other than the default in every column of version 2", async () => {
  const { run } = createTestDriver(
    sqlite,
    readFileSync("fixtures/user-v2.sqlite")
  );
  const columns = await run(
    "select t.name, c.name, c.dflt_value from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'",
    []
  );
  for (const [table, column, fallback] of columns) {
    const rows = await run(
      `select 1 from ${table} where "${column}" is not ${fallback}`,
      []
    );
    expect(rows, `${table}.${column}`).not.toEqual([]);
  }
});
