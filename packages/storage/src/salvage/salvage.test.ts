import { addDays } from "@devotional/almanac";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { readSettings, saveSettings } from "..";
import {
  createBackup,
  previewRestore,
  readBackup,
  restoreBackup,
} from "../backup";
import { createJournalWriter, listEntries } from "../journal";
import { migrate } from "../migrate";
import migrations from "../migrations.json";
import { sqlite } from "../test/user-data";
import {
  aDevotionLog,
  aMark,
  anEntry,
  createTestDriver,
  openTestStorage,
  seed,
} from "../testing";
import { salvage } from "./salvage";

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

/** The same two years as release 1 stored them. */
const release1 = await (async () => {
  const driver = createTestDriver(sqlite);
  await migrate(driver, migrations.slice(0, 1));
  await driver.run(
    `insert into journal_entry select 'entry-' || key, day, null, at, at, lower(body), body from
     (select key, value ->> 0 day, (value ->> 0) || 'T21:00:00.000Z' at, value ->> 1 body from json_each(?))`,
    [JSON.stringify(dates.map((date, day) => [date, bodyOf(day)]))]
  );
  return driver.bytes();
})();

const zeroed = (file, ...blocks) =>
  blocks.reduce(
    (copy, block) => copy.fill(0, block * BLOCK, (block + 1) * BLOCK),
    file.slice()
  );
/** A block that is already empty cannot be damaged by zeroing it. */
const usedBlocks = (file) =>
  Array.from({ length: file.length / BLOCK }, (_, block) => block).filter(
    (block) => file.subarray(block * BLOCK, (block + 1) * BLOCK).some(Boolean)
  );

async function firstBlockOf(name, file = sound) {
  const driver = createTestDriver(sqlite, file);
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

// Trying every block is slow, so the default is each page's first block and a spread of the rest.
const isSampled = (block) =>
  process.env.EVERY_BLOCK || block % 8 === 0 || block % 11 === 0;

describe.each([
  ["this release", sound],
  ["release 1", release1],
])("two years stored by %s", (_, whole) => {
  /** Checks that a backup holds every entry that SQLite can read, and gives how many were lost. */
  async function lossFrom(...blocks) {
    const file = zeroed(whole, ...blocks);
    const { backup, report } = await openAndBackUp(file);
    const missed = await missedDays(file, backup);
    expect({ blocks, missed }).toEqual({ blocks, missed: [] });
    // Any loss is reported, and truly where it can be counted.
    const lost = dates.length - backup.entries.length;
    expect([lost, null]).toContain(report ? report.entries.lost : 0);
    return lost;
  }
  const pageOf = (day) =>
    8 * Math.floor(Buffer.from(whole).lastIndexOf(`Day ${day}. `) / BLOCK / 8);

  it("open and are backed up with any one block zeroed", async () => {
    const blocks = usedBlocks(whole).filter(isSampled);
    expect(blocks.length).toBeGreaterThan(40);
    const costly: number[] = [];
    for (const block of blocks) {
      if ((await lossFrom(block)) > 60) {
        costly.push(block);
      }
    }
    // Without its header, SQLite cannot open the file at all.
    expect(costly).toEqual([0]);
  }, 600_000);

  it("keep the entries between two damaged pages", async () => {
    expect(await lossFrom(pageOf(100), pageOf(600))).toBeLessThan(100);
  });

  it.each([
    ["journal_entry"],
    ["journal_entry", "journal_entry_by_date"],
    ["journal_entry_by_date", "sqlite_autoindex_journal_entry_1"],
  ])(
    "lose no entry with the root pages of %s zeroed (%#)",
    async (...names) => {
      const blocks = await Promise.all(
        names.map((name) => firstBlockOf(name, whole))
      );
      expect(await lossFrom(...blocks)).toBe(0);
    }
  );
});

it("brings back no deleted entry from unlinked pages, and only reads the damaged file", async () => {
  const used = await openTestStorage(sqlite, { file: sound });
  await used.write((db) =>
    db.run("delete from journal_entry where local_date < '2026'")
  );
  const file = zeroed(used.driver.bytes(), await firstBlockOf("journal_entry"));
  const damaged = createTestDriver(sqlite, file);
  const report = await salvage(damaged, createTestDriver(sqlite));
  expect(report.entries).toEqual({ saved: 365, partial: 0, lost: 0 });
  expect(Buffer.compare(damaged.bytes(), file)).toBe(0);
});

it("keeps the words of an entry whose date is garbled", async () => {
  const used = createTestDriver(sqlite, sound);
  await used.exec(
    "update journal_entry set local_date = '2025-0?-01', updated_at = '?' where rowid = 1"
  );
  expect((await openAndBackUp(used.bytes())).backup.entries[0]).toEqual(
    anEntry({ localDate: dates[0], body: bodyOf(0) })
  );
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
      { seed: 7, numRuns: 15 }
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

describe("a long entry with a hole in it", () => {
  const start = Buffer.from(sound).lastIndexOf("Day 400. A walk");
  const file = Uint8Array.from(sound).fill(0, start + 100, start + 200);

  it("keeps both its ends, with the gap marked", async () => {
    const { backup, report } = await openAndBackUp(file);
    const body = bodyOf(400);
    expect(
      backup.entries.find(({ localDate }) => localDate === dates[400]).body
    ).toBe(`${body.slice(0, 100)} […] ${body.slice(200)}`);
    expect(report.entries).toEqual({ saved: 730, partial: 1, lost: 0 });
  });

  it("shows in a backup's review as one to replace", async () => {
    const { backup } = await openAndBackUp(sound);
    const storage = await openTestStorage(sqlite, { file });
    expect((await previewRestore(storage, backup)).counts.entries).toEqual({
      added: 0,
      replaced: 1,
      removed: 0,
    });
  });

  it("is made whole by a restore, even one with no review", async () => {
    const { backup } = await openAndBackUp(sound);
    const storage = await openTestStorage(sqlite, { file });
    await restoreBackup(storage, {
      backup,
      withSettings: false,
      canLock: false,
    });
    const { entries } = JSON.parse(await createBackup(storage));
    expect(
      entries.find(
        ({ localDate, otherVersionOf }) =>
          localDate === dates[400] && !otherVersionOf
      ).body
    ).toBe(bodyOf(400));
  });
});

it("leaves damage that a review does not meet for the restore to mend, before it writes", async () => {
  const onSalvage = vi.fn();
  const { backup } = await openAndBackUp(sound);
  const file = zeroed(sound, await firstBlockOf("journal_entry_by_date"));
  const storage = await openTestStorage(sqlite, { file, onSalvage });
  await previewRestore(storage, backup);
  expect(onSalvage).not.toHaveBeenCalled();
  await restoreBackup(storage, { backup, withSettings: false, canLock: false });
  expect(onSalvage).toHaveBeenCalledOnce();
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
