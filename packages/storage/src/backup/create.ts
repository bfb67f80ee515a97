import { selectSettings } from "../settings";
import type { Storage } from "../storage";
import { backedUpColumns, type Row, SETTINGS } from "../tables";
import { checksumOf } from "./checksum";
import { HEADER } from "./format";
import { selectRecords } from "./records";

/** The text of a backup file. */
export async function createBackup(storage: Storage): Promise<string> {
  const content = await storage.read(async (db) => {
    const all: Row = await selectSettings(db);
    const fields = Object.keys(backedUpColumns(SETTINGS));
    return {
      ...HEADER,
      createdAt: storage.now().toISOString(),
      settings: Object.fromEntries(fields.map((field) => [field, all[field]])),
      ...(await selectRecords(db)),
    };
  });
  const file = { ...content, checksum: checksumOf(content) };
  // Indented, because mail programs break very long lines.
  return `${JSON.stringify(file, null, 1)}\n`;
}
