import { readFileSync } from "node:fs";
import initSqlite from "@sqlite.org/sqlite-wasm";
import { createBackup, readBackup, restoreBackup } from "../backup";
import { HEADER } from "../backup/format";
import { selectRecords } from "../backup/records";
import { createJournalWriter } from "../journal";
import { saveMark } from "../marks";
import { DEFAULT_SETTINGS } from "../settings";
import { aMark, anEntry, createTestDriver, openTestStorage } from "../testing";

export const sqlite = await initSqlite();

export const fileOf = (text, name = "backup.json") => ({
  name,
  size: Buffer.byteLength(text),
  text: async () => text,
});

/** The text of a version 1 file that holds only what is given. */
export const backupOf = ({ settings, ...records } = {}) =>
  JSON.stringify({
    ...HEADER,
    version: 1,
    createdAt: "2027-01-06T12:00:00.000Z",
    settings: { ...DEFAULT_SETTINGS, ...settings },
    devotions: [],
    marks: [],
    positions: [],
    lessons: [],
    entries: [],
    drafts: [],
    ...records,
  });

/** Release 1's database, after `script` has stood in for further use of that release. */
export async function release1File(script = "select 1") {
  const driver = createTestDriver(
    sqlite,
    readFileSync("fixtures/user-v1.sqlite")
  );
  await driver.exec(script);
  return driver.bytes();
}

export const restore = async (storage, text, options) =>
  restoreBackup(storage, {
    backup: await readBackup(fileOf(text)),
    withSettings: true,
    canLock: true,
    ...options,
  });

/** A device that holds only what is given. */
export async function deviceWith(data) {
  const storage = await openTestStorage(sqlite);
  await restore(storage, backupOf(data));
  return storage;
}

export const recordsOf = (storage) => storage.read(selectRecords);
export const contentsOf = async (storage) =>
  JSON.parse(await createBackup(storage));

export const PARAGRAPH = "gleanings.5.2";

/** A phone that is used through the app's own writes. Each reading of its clock is a second later. */
export async function aPhone(time = "2027-01-06T12:00:00Z", { file } = {}) {
  const clock = { time: Date.parse(time) };
  const now = () => {
    clock.time += 1000;
    return new Date(clock.time);
  };
  const storage = await openTestStorage(sqlite, { now, file });
  const writer = createJournalWriter(storage);
  return {
    ...storage,
    writer,
    clock,
    save: (body, id = "one") => writer.save(anEntry({ id, body })),
    type: (body, id = "one") => writer.keepDraft(anEntry({ id, body })),
    note: (noteText) => saveMark(storage, aMark(), { kind: "note", noteText }),
    take: async (other) => restore(storage, await createBackup(other)),
    /** Each list's texts, a record's main one before its other versions. */
    async texts() {
      const { entries, drafts, marks, noteDrafts } = await recordsOf(storage);
      const of = (rows) =>
        rows.flatMap((row) => [
          row.body ?? row.noteText,
          ...(row.otherVersions ?? []).map(({ text }) => text),
        ]);
      return {
        entries: of(entries),
        drafts: of(drafts),
        notes: of(marks.filter(({ kind }) => kind === "note")),
        noteDrafts: of(noteDrafts),
      };
    },
  };
}
