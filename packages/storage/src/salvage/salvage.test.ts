import { readFileSync } from "node:fs";
import { addDays } from "@devotional/almanac";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { readSettings, saveSettings } from "..";
import { createBackup, readBackup } from "../backup";
import { createJournalWriter, listEntries } from "../journal";
import { sqlite } from "../test/user-data";
import {
  aDevotionLog,
  aMark,
  anEntry,
  createTestDriver,
  openTestStorage,
  seed,
} from "../testing";

const BLOCK = 4096;
const dates = Array.from({ length: 730 }, (_, day) =>
  addDays("2025-01-01", day)
);
const bodyOf = (day) =>
  `Day ${day}. ${"A walk by the river. ".repeat(day === 400 ? 900 : 8 + (day % 12))}End`;

const sound = await (async () => {
  const storage = await openTestStorage(sqlite);
  await saveSettings(storage, { onboarded: true, theme: "dark" });
  await seed(storage, {
    entries: dates.map((localDate, day) =>
      anEntry({ localDate, body: bodyOf(day) })
    ),
    logs: dates.map((localDate) => aDevotionLog({ localDate })),
    marks: [aMark(), aMark({ kind: "note" })],
  });
  return storage.driver.bytes();
})();

const zeroed = (file, block) =>
  Uint8Array.from(file).fill(0, block * BLOCK, (block + 1) * BLOCK);
/** A block that is already empty cannot be damaged by zeroing it. */
const usedBlocks = (file) =>
  Array.from({ length: file.length / BLOCK }, (_, block) => block).filter(
    (block) => file.subarray(block * BLOCK, (block + 1) * BLOCK).some(Boolean)
  );

async function firstBlockOf(name) {
  const driver = createTestDriver(sqlite, sound);
  const [[page, size]] = await driver.run(
    "select rootpage, page_size from sqlite_schema, pragma_page_size where name = ?",
    [name]
  );
  return ((page - 1) * size) / BLOCK;
}

/** The days missing from a backup that plain SQLite gives back whole when asked by rowid. */
async function missedDays(file, backup) {
  const saved = new Set(backup.entries.map(({ body }) => body));
  const missing = [...dates.keys()].filter((day) => !saved.has(bodyOf(day)));
  const driver = createTestDriver(sqlite, file);
  const bodies = await Promise.all(
    missing.map((day) =>
      driver
        .run("select body from journal_entry where rowid = ?", [day + 1])
        .catch(() => [])
    )
  );
  driver.close();
  return missing.filter((day, at) => String(bodies[at]) === bodyOf(day));
}

async function openAndBackUp(file) {
  const onSalvage = vi.fn();
  const storage = await openTestStorage(sqlite, { file, onSalvage });
  const backup = await readBackup(
    new File([await createBackup(storage)], "backup.json")
  );
  expect(await storage.driver.run("PRAGMA integrity_check", [])).toEqual([
    ["ok"],
  ]);
  expect(onSalvage.mock.calls.length).toBeLessThanOrEqual(1);
  storage.driver.close();
  return { backup, report: onSalvage.mock.lastCall?.[0] };
}

describe("with any one block zeroed", () => {
  it("two years of use open, and a backup holds every entry that SQLite can read", async () => {
    const blocks = usedBlocks(sound);
    expect(blocks.length).toBeGreaterThan(150);
    for (const block of blocks) {
      const file = zeroed(sound, block);
      const { backup, report } = await openAndBackUp(file);
      const missed = await missedDays(file, backup);
      expect({ block, missed }).toEqual({ block, missed: [] });
      // Any loss is reported, and truly where it can be counted.
      const lost = dates.length - backup.entries.length;
      expect([lost, null]).toContain(report ? report.entries.lost : 0);
    }
  }, 600_000);

  it("a version 1 file opens and is backed up", async () => {
    const file = readFileSync("fixtures/user-v1.sqlite");
    const { backup: whole } = await openAndBackUp(file);
    const kept: number[] = [];
    for (const block of usedBlocks(file)) {
      kept.push(
        (await openAndBackUp(zeroed(file, block))).backup.entries.length
      );
    }
    // Only the schema's page and the entries' own can cost an entry.
    expect(
      kept.filter((count) => count < whole.entries.length).length
    ).toBeLessThanOrEqual(5);
    expect(kept.length).toBeGreaterThan(15);
  });
});

it(
  "opens and backs up whatever bytes are scribbled past the header",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...usedBlocks(sound).slice(1)),
        fc.nat(BLOCK - 64),
        fc.uint8Array({ minLength: 8, maxLength: 64 }),
        async (block, offset, bytes) => {
          const file = Uint8Array.from(sound);
          file.set(bytes, block * BLOCK + offset);
          expect((await openAndBackUp(file)).backup.isDamaged).toBeFalsy();
        }
      ),
      { seed: 7, numRuns: 25 }
    ),
  600_000
);

it("loses nothing to a damaged index, and the read that met it succeeds", async () => {
  const onSalvage = vi.fn();
  const file = zeroed(sound, await firstBlockOf("journal_entry_by_date"));
  const storage = await openTestStorage(sqlite, { file, onSalvage });
  const { entries } = await listEntries(storage, { query: "", offset: 0 });
  expect(entries[0].localDate).toBe(dates.at(-1));
  expect(onSalvage.mock.lastCall[0].entries).toEqual({
    saved: 730,
    partial: 0,
    lost: 0,
  });
  expect((await readSettings(storage)).theme).toBe("dark");
});

it("keeps the streak when the logs' own pages are gone", async () => {
  const { backup, report } = await openAndBackUp(
    zeroed(sound, await firstBlockOf("devotion_log"))
  );
  expect(backup.devotions.map(({ localDate }) => localDate).sort()).toEqual(
    dates
  );
  expect(report.devotions.lost).toBe(0);
});

it("keeps both ends of a long entry with a hole in it, and marks the gap", async () => {
  const start = Buffer.from(sound).lastIndexOf("Day 400. A walk");
  const file = Uint8Array.from(sound).fill(0, start + 100, start + 200);
  const { backup, report } = await openAndBackUp(file);
  const body = bodyOf(400);
  expect(
    backup.entries.find(({ localDate }) => localDate === dates[400]).body
  ).toBe(`${body.slice(0, 100)} […] ${body.slice(200)}`);
  expect(report.entries).toEqual({ saved: 730, partial: 1, lost: 0 });
});

it("leaves the damaged file as it was when there is no room for a fresh one", async () => {
  const file = zeroed(sound, await firstBlockOf("journal_entry_by_date"));
  const storage = await openTestStorage(sqlite, { file });
  storage.driver.setFull(true);
  await expect(storage.repair()).rejects.toThrow("full");
  expect(Buffer.compare(storage.driver.bytes(), file)).toBe(0);
  storage.driver.setFull(false);
  await createJournalWriter(storage).save(anEntry({ id: "new" }));
  expect(await storage.repair()).toBe(false);
});

it("never replaces a sound file", async () => {
  expect((await openAndBackUp(sound)).report).toBeUndefined();
});
