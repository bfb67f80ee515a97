// Which of the user's texts no backup holds. `recordEdit` adds to the table.
import { MS_PER_DAY } from "@devotional/almanac";
import { notBetween } from "drizzle-orm";
import { isAmong, putRows } from "../put-rows";
import { pendingBackup } from "../schema";
import { type Settings, updateSettings } from "../settings";
import type { Database, Storage } from "../storage";
import { type Records, TABLE_NAMES } from "../tables";
import { lastEdit } from "../versions";
import { latestPlausible } from "../wrong-clock";
import type { Backup } from "./format";
import { textVersionsIn } from "./row-versions";

const DAYS_BEFORE_NOTICE = 30;

const editsIn = (records: Records) =>
  new Set(
    TABLE_NAMES.flatMap((name) =>
      textVersionsIn(name, records[name]).map(lastEdit)
    )
  );

const clear = (db: Database, edits: string[]) =>
  db.delete(pendingBackup).where(isAmong(pendingBackup.edit, edits));

/** Call only once `createBackup`'s text has been saved and read back. */
export const recordBackup = (
  storage: Storage,
  text: string
): Promise<Settings> =>
  storage.write(async (db) => {
    const backup: Backup = JSON.parse(text);
    await clear(db, [...editsIn(backup)]);
    return updateSettings(db, { lastBackupAt: backup.createdAt });
  });

/** A sound file is a backup of what it holds, and of nothing else here. */
export async function recordRestore(
  db: Database,
  {
    backup,
    before,
    after,
    now,
  }: { after: Records; backup: Backup; before: Records; now: Date }
): Promise<void> {
  const [had, has] = [editsIn(before), editsIn(after)];
  const saved = backup.isDamaged ? new Set<string>() : editsIn(backup);
  await clear(
    db,
    [...had].filter((edit) => saved.has(edit) || !has.has(edit))
  );
  await putRows(
    db,
    pendingBackup,
    [...has]
      .filter((edit) => !(saved.has(edit) || had.has(edit)))
      .map((edit) => ({ edit, since: now.toISOString() }))
  );
}

/** Whether some writing has been in no backup for over 30 days, or since a wrong clock's date. */
export async function isBackupDue(storage: Storage): Promise<boolean> {
  const now = storage.now();
  const oldest = new Date(now.getTime() - DAYS_BEFORE_NOTICE * MS_PER_DAY);
  const found = await storage.read((db) =>
    db
      .select()
      .from(pendingBackup)
      .where(
        notBetween(
          pendingBackup.since,
          oldest.toISOString(),
          latestPlausible(now)
        )
      )
      .limit(1)
  );
  return found.length > 0;
}
