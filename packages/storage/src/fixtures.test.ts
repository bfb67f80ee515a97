// The fixtures are what version 1 wrote. Every later version must open them, so never regenerate them.
import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { listScheduledReminders, readSectionMarks, readSettings } from ".";
import { listEntries } from "./journal";
import { contentsOf, restore, sqlite } from "./test/user-data";
import { openTestStorage } from "./testing";

const backup = readFileSync("fixtures/backup-v1.json", "utf8");
const { format, version, encoding, createdAt, ...everything } =
  JSON.parse(backup);

async function expectEverythingIn(storage) {
  expect(await contentsOf(storage)).toMatchObject(everything);
  expect(
    (await listEntries(storage, { query: "ridvan" })).entries
  ).toMatchObject([{ id: "entry-1" }]);
}

describe("version 1", () => {
  it("has a user database that opens whole", async () => {
    const storage = await openTestStorage(sqlite, {
      file: readFileSync("fixtures/user-v1.sqlite"),
    });
    await expectEverythingIn(storage);
    expect((await readSettings(storage)).onboarded).toBe(true);
    expect(await listScheduledReminders(storage)).toMatchObject([
      { targetDate: "2027-01-19" },
    ]);
    expect(
      (await readSectionMarks(storage, "gleanings.5"))["gleanings.5.1"]
    ).toEqual({ draft: "A note half" });
  });

  it("has a backup file that restores whole", async () => {
    const storage = await openTestStorage(sqlite);
    await restore(storage, backup);
    await expectEverythingIn(storage);
  });
});
