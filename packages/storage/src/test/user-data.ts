import initSqlite from "@sqlite.org/sqlite-wasm";
import { createBackup, readBackup, restoreBackup } from "../backup";
import { HEADER } from "../backup/format";
import { selectRecords } from "../backup/records";
import { DEFAULT_SETTINGS } from "../settings";
import { openTestStorage } from "../testing";

export const sqlite = await initSqlite();

export const fileOf = (text, name = "backup.json") => ({
  name,
  size: Buffer.byteLength(text),
  text: async () => text,
});

/** The text of a backup file that holds only what is given. */
export const backupOf = ({ settings, ...records } = {}) =>
  JSON.stringify({
    ...HEADER,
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
