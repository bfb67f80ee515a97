import { GarbledValueError } from "../salvage/damage";
import { selectSettings } from "../settings";
import type { Storage } from "../storage";
import { backedUpColumns, type Row, SETTINGS } from "../tables";
import { checksumOf } from "./checksum";
import { backupSchema, HEADER } from "./format";
import { selectRecords } from "./records";

/** The text of a backup file. */
export async function createBackup(storage: Storage): Promise<string> {
  await storage.repair();
  const content = await storage.read(async (db) => {
    const all: Row = await selectSettings(db);
    const fields = Object.keys(backedUpColumns(SETTINGS));
    const read = {
      ...HEADER,
      createdAt: storage.now().toISOString(),
      settings: Object.fromEntries(fields.map((field) => [field, all[field]])),
      ...(await selectRecords(db)),
    };
    // Such a file could never be restored.
    if (!backupSchema.safeParse(read).success) {
      throw new GarbledValueError("A stored value is not valid");
    }
    return read;
  });
  const file = { ...content, checksum: checksumOf(content) };
  // Indented, because mail programs break very long lines.
  return `${JSON.stringify(file, null, 1)}\n`;
}
