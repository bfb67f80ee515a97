import { z } from "zod";
import { EXPORT_TITLE } from "../journal/export";
import { TABLE_NAMES } from "../tables";
import { listsInBrokenJson, parseJson } from "./broken-json";
import { checksumOf } from "./checksum";
import {
  type Backup,
  backupSchema,
  damagedBackupSchema,
  HEADER,
} from "./format";

const MAX_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_MEGABYTES * 1_000_000;

/** Its message is written for the user. */
export class BackupRefusedError extends Error {
  /** What a damaged backup still holds, for the user to add if they choose. */
  readonly readable?: Backup;

  constructor(fileName: string, cause: string, readable?: Backup) {
    super(`“${fileName}” ${cause}`);
    this.name = "BackupRefusedError";
    this.readable = readable;
  }
}

export interface BackupFile {
  name: string;
  size: number;
  text: () => Promise<string>;
}

const headerSchema = z.looseObject({
  format: z.literal(HEADER.format),
  version: z.int().positive(),
  encoding: z.unknown(),
});

const NOT_A_BACKUP =
  "is not a backup from this app. Choose the file that “Make a backup” saved, whose name ends in .json.";
const OTHER_ENCODING =
  "was saved again in an encoding other than UTF-8, which changes its text. Use the original file.";

const OPENING_LENGTH = 10_000;
const JSON_OPENING = /^\{\s*(?:"|$)/;

function whyUnreadable(text: string, hasRows: boolean): string {
  if (text === "") {
    return "is empty. Copy the backup across again.";
  }
  if (text.startsWith(EXPORT_TITLE)) {
    return "is the journal’s text export, which is for reading and cannot be restored. Choose the file that “Make a backup” saved.";
  }
  const opening = text.slice(0, OPENING_LENGTH);
  const hasHeader = opening.includes(HEADER.format);
  if (JSON_OPENING.test(opening) || (hasRows && !hasHeader)) {
    return "is cut short or damaged. Copy the backup across again.";
  }
  if (hasHeader) {
    return "holds a backup with other text around it, as when it is pasted into a message or a document. Use the original file.";
  }
  // UTF-16, read as UTF-8, has a NUL beside each letter.
  return opening.replaceAll("\0", "").includes(HEADER.format)
    ? OTHER_ENCODING
    : NOT_A_BACKUP;
}

/** Undefined if no row is left. */
function remainsOf(text: string): Backup | undefined {
  const backup = damagedBackupSchema.parse(listsInBrokenJson(text));
  return TABLE_NAMES.some((name) => backup[name].length > 0)
    ? backup
    : undefined;
}

/** "entries, item 3, body" */
const describePath = (path: PropertyKey[] = []) =>
  path
    .map((step) =>
      typeof step === "number" ? `item ${step + 1}` : String(step)
    )
    .join(", ");

/** Reads and checks the whole of a file, touching no database. */
export async function readBackup(file: BackupFile): Promise<Backup> {
  const refusal = (cause: string) => new BackupRefusedError(file.name, cause);
  if (file.size > MAX_BACKUP_BYTES) {
    throw refusal(
      `is larger than ${MAX_MEGABYTES} MB, the most that can be restored.`
    );
  }
  // Trimming also drops a byte-order mark.
  const text = (await file.text()).trim();
  const json = parseJson(text);
  if (json === undefined) {
    const readable = remainsOf(text);
    throw new BackupRefusedError(
      file.name,
      whyUnreadable(text, readable !== undefined),
      readable
    );
  }
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw refusal(NOT_A_BACKUP);
  }
  if (header.version > HEADER.version) {
    throw refusal(
      `was made by a newer version of this app (backup version ${header.version}). Update the app, then restore it.`
    );
  }
  if (header.encoding !== HEADER.encoding) {
    throw refusal(OTHER_ENCODING);
  }
  const damaged = (cause: string) =>
    new BackupRefusedError(
      file.name,
      `is damaged: ${cause}.`,
      damagedBackupSchema.parse(json)
    );
  const { checksum, ...content } = header;
  // Version 1 has no checksum.
  if ((header.version > 1 || checksum) && checksum !== checksumOf(content)) {
    throw damaged("its contents have changed since it was made");
  }
  const { data, error } = backupSchema.safeParse(json);
  if (!data) {
    throw damaged(
      `a value is missing or wrong at ${describePath(error.issues[0]?.path)}`
    );
  }
  return data;
}
