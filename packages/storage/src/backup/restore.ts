import { isEarlierVersion } from "../journal/entry";
import { putRows } from "../put-rows";
import { journalDraft } from "../schema";
import { type Settings, selectSettings, updateSettings } from "../settings";
import type { Database, Storage } from "../storage";
import { mapTables, type Records } from "../tables";
import type { Backup } from "./format";
import { mergeRecords, settingsFrom } from "./merge";
import { putRecords, selectRecords } from "./records";

/** How many of each kind a restore adds or brings up to date. */
export interface RestorePreview {
  changesSettings: boolean;
  counts: Record<keyof Records | "earlierVersions", number>;
}

function changed<Row>(before: Row[], after: Row[]): Row[] {
  const unchanged = new Set(before);
  return after.filter((row) => !unchanged.has(row));
}

async function plan(db: Database, backup: Backup, newId: () => string) {
  const ours = await selectRecords(db);
  const merged = mergeRecords({ ours, theirs: backup, newId });
  const changes = mapTables((_, name) =>
    changed<object>(ours[name], merged[name])
  ) as Records;
  return { merged, changes, settings: await selectSettings(db) };
}

export async function previewRestore(
  storage: Storage,
  backup: Backup
): Promise<RestorePreview> {
  const { changes, settings } = await storage.read((db) =>
    plan(db, backup, storage.newId)
  );
  const earlierVersions = changes.entries.filter(isEarlierVersion).length;
  return {
    changesSettings: Object.entries(settingsFrom(backup, settings)).some(
      ([name, value]) => settings[name as keyof Settings] !== value
    ),
    counts: {
      ...mapTables((_, name) => changes[name].length),
      entries: changes.entries.length - earlierVersions,
      earlierVersions,
    },
  };
}

/** Merges a backup in one transaction, and gives the settings as they then stand. */
export const restoreBackup = (
  storage: Storage,
  {
    backup,
    withSettings,
    canLock,
  }: {
    backup: Backup;
    withSettings: boolean;
    /** Whether this device has a passcode, so that a locked journal can stay locked. */
    canLock: boolean;
  }
): Promise<Settings> =>
  storage.write(async (db) => {
    const { merged, changes, settings } = await plan(db, backup, storage.newId);
    await putRecords(db, changes);
    // A draft can change its id, so all of them are written afresh.
    await db.delete(journalDraft);
    await putRows(db, journalDraft, merged.drafts);
    return updateSettings(db, {
      ...(withSettings ? settingsFrom(backup, settings) : {}),
      journalLock:
        settings.journalLock || (canLock && backup.settings.journalLock),
      lastBackupAt: settings.lastBackupAt ?? backup.createdAt,
    });
  });
