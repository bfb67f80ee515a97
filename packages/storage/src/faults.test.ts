import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import {
  completeDevotion,
  completeLesson,
  removeMark,
  replaceScheduledReminders,
  saveMark,
  saveNoteDraft,
  saveReadingPosition,
  saveSettings,
} from ".";
import { createJournalWriter } from "./journal";
import { backupOf, restore, sqlite } from "./test/user-data";
import { aDevotionLog, aMark, anEntry, openTestStorage } from "./testing";

const file = readFileSync("fixtures/user-v1.sqlite");
const writing = { ...anEntry(), id: "entry-3" };
const newer = { updatedAt: "2028-01-01T00:00:00.000Z" };
const backup = backupOf({
  devotions: [aDevotionLog({ localDate: "2020-01-01" })],
  marks: [aMark({ kind: "note", noteText: "Another note", ...newer })],
  positions: [{ bookId: "gleanings", paragraphId: "gleanings.9.1", ...newer }],
  lessons: [{ courseId: "a", lessonId: "b", completedAt: newer.updatedAt }],
  entries: [anEntry({ id: "entry-1", ...newer })],
});

const WRITES = {
  "a setting": (storage) => saveSettings(storage, { theme: "light" }),
  "a devotion": (storage) =>
    completeDevotion(storage, aDevotionLog({ localDate: "2027-01-06" })),
  "a lesson": (storage) =>
    completeLesson(storage, { courseId: "a", lessonId: "b" }),
  reminders: (storage) =>
    replaceScheduledReminders(storage, [
      {
        id: "r",
        kind: "feast",
        targetDate: "2027-02-07",
        fireAt: newer.updatedAt,
      },
    ]),
  "a note": (storage) =>
    saveMark(storage, aMark({ paragraphId: "gleanings.5.1" }), {
      kind: "note",
      noteText: "Whole",
    }),
  "a note's draft": (storage) =>
    saveNoteDraft(storage, { paragraphId: "gleanings.5.1", body: "More" }),
  "a removed mark": (storage) => removeMark(storage, aMark({ kind: "note" })),
  "a reading position": (storage) =>
    saveReadingPosition(storage, {
      bookId: "gleanings",
      paragraphId: "gleanings.6.1",
    }),
  "a draft": (storage) => createJournalWriter(storage).keepDraft(writing),
  "a discarded draft": (storage) =>
    createJournalWriter(storage).discardDraft("entry-3"),
  "an entry": (storage) => createJournalWriter(storage).save(writing),
  "a deleted entry": (storage) =>
    createJournalWriter(storage).remove("entry-1"),
  "a restore": (storage) => restore(storage, backup),
};

async function everyRow({ driver }) {
  const tables = await driver.run(
    "select name from sqlite_schema where type = 'table'",
    []
  );
  return Promise.all(
    tables.map(([name]) => driver.run(`select * from ${name}`, []))
  );
}

describe.each(Object.entries(WRITES))("writing %s", (_, write) => {
  it("changes nothing when any of its statements fails, and then works", async () => {
    const storage = await openTestStorage(sqlite, { file });
    const before = await everyRow(storage);
    let failures = 0;
    const failsAtNextStatement = () => {
      storage.driver.failNextWrite({ after: failures });
      return write(storage).then(
        () => false,
        (error) => error.message.includes("disk is full")
      );
    };
    while (await failsAtNextStatement()) {
      failures += 1;
      expect(await everyRow(storage)).toEqual(before);
    }
    expect(failures).toBeGreaterThan(0);
    expect(await everyRow(storage)).not.toEqual(before);
  });
});

describe("a database with no room to grow", () => {
  it("refuses a long entry, keeps the rest, and takes it once there is room", async () => {
    const storage = await openTestStorage(sqlite, { file });
    const before = await everyRow(storage);
    const save = () =>
      createJournalWriter(storage).save({
        ...writing,
        body: "word ".repeat(4000),
      });
    await storage.driver.exec("PRAGMA max_page_count = 1");
    await expect(save()).rejects.toThrow("SQLITE_FULL");
    expect(await everyRow(storage)).toEqual(before);
    await storage.driver.exec("PRAGMA max_page_count = 1000");
    await expect(save()).resolves.toBeUndefined();
  });
});
