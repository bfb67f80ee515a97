import stableStringify from "fast-json-stable-stringify";
import { type Settings, selectSettings, updateSettings } from "../settings";
import type { Database, Storage } from "../storage";
import {
  BACKED_UP,
  keyOf,
  mapTables,
  type Records,
  type Row,
  TABLE_NAMES,
  type TableName,
} from "../tables";
import { latestPlausible } from "../wrong-clock";
import type { Backup } from "./format";
import { mergeRecords } from "./merge";
import { recordRestore } from "./pending";
import { applyChanges, selectRecords, type TableChanges } from "./records";
import { recordKeyOf, textVersionsIn } from "./row-versions";

export type ChangeCounts = Record<"added" | "replaced" | "removed", number>;
export type CountedKind = Exclude<TableName, "deletions"> | "otherVersions";

export interface RestorePreview {
  changesSettings: boolean;
  counts: Record<CountedKind, ChangeCounts>;
}

/** All that a backup can change. A note and its draft share a subject, as do an entry and its draft. */
function subjectsOf(backup: Backup): string[] {
  const keys = TABLE_NAMES.flatMap((name) =>
    backup[name].map((row: Row) =>
      name === "deletions" ? String(row.id) : recordKeyOf(name, row)
    )
  );
  // The whole key too, since an entry's id may hold a slash.
  return [...new Set(keys.flatMap((key) => [key, ...key.split("/", 1)]))];
}

async function plan(
  db: Database,
  storage: Storage,
  { backup, subjects }: { backup: Backup; subjects?: string[] }
) {
  const before = await selectRecords(db, subjects);
  const after = mergeRecords(before, backup, {
    addOnly: backup.isDamaged === true,
    limit: latestPlausible(storage.now()),
    newId: storage.newId,
  });
  return { before, after, settings: await selectSettings(db) };
}

const byKey = (name: TableName, rows: Row[]) =>
  new Map(rows.map((row) => [keyOf(BACKED_UP[name], row), row]));

function compare(
  before: Map<string, Row>,
  after: Map<string, Row>,
  view = (row: Row) => row
): TableChanges {
  const isSame = (row: Row, old?: Row) =>
    row === old ||
    (old && stableStringify(view(row)) === stableStringify(view(old)));
  return {
    put: [...after]
      .filter(([key, row]) => !isSame(row, before.get(key)))
      .map(([, row]) => row),
    removed: [...before]
      .filter(([key]) => !after.has(key))
      .map(([, row]) => row),
  };
}

/** Counts only what the user would see change. */
function count(
  before: Map<string, Row>,
  after: Map<string, Row>
): ChangeCounts {
  const { put, removed } = compare(
    before,
    after,
    ({
      id,
      version,
      otherVersions,
      createdAt,
      updatedAt,
      completedAt,
      ...shown
    }) => shown
  );
  const added = after.size - before.size + removed.length;
  return { added, replaced: put.length - added, removed: removed.length };
}

const isMain = (name: TableName, row: Row) =>
  keyOf(BACKED_UP[name], row) === recordKeyOf(name, row);

const mainRows = (name: TableName, rows: Row[]) =>
  byKey(
    name,
    rows.filter((row) => isMain(name, row))
  );

const otherVersionsIn = (records: Records) =>
  new Map(
    TABLE_NAMES.flatMap((name) =>
      records[name].flatMap((row) =>
        textVersionsIn(name, [row])
          .slice(Number(isMain(name, row)))
          .map(
            ({ text }) =>
              [`${name} ${recordKeyOf(name, row)} ${text}`, {}] as const
          )
      )
    )
  );

/** The backup's settings, without its lock, and without a place that is worse than ours. */
function settingsFrom(
  { settings, isDamaged }: Backup,
  ours: Settings
): Partial<Settings> {
  if (isDamaged) {
    return {};
  }
  const { journalLock, ...withPlace } = settings;
  const {
    locationMode,
    lat,
    lon,
    tz,
    placeName,
    placeUtcOffsetMinutes,
    ...withoutPlace
  } = withPlace;
  const hasPlace = locationMode !== "none" && lat !== null && lon !== null;
  // This phone's own position is fresher than any in a file.
  const isFollowedHere =
    locationMode === "device" && ours.locationMode === "device";
  return hasPlace && !isFollowedHere ? withPlace : withoutPlace;
}

/** Reads only the rows that the backup bears on, so years of others cost little. */
export async function previewRestore(
  storage: Storage,
  backup: Backup
): Promise<RestorePreview> {
  const { before, after, settings } = await storage.read((db) =>
    plan(db, storage, { backup, subjects: subjectsOf(backup) })
  );
  const { deletions, ...counts } = mapTables((_, name) =>
    count(mainRows(name, before[name]), mainRows(name, after[name]))
  );
  return {
    changesSettings: Object.entries(settingsFrom(backup, settings)).some(
      ([name, value]) => settings[name as keyof Settings] !== value
    ),
    counts: {
      ...counts,
      otherVersions: count(otherVersionsIn(before), otherVersionsIn(after)),
    },
  };
}

/** Merges a backup in one transaction, and gives the settings as they then stand. */
export async function restoreBackup(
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
): Promise<Settings> {
  await storage.repair();
  return storage.write(async (db) => {
    const { before, after, settings } = await plan(db, storage, { backup });
    for (const name of TABLE_NAMES) {
      const changes = compare(
        byKey(name, before[name]),
        byKey(name, after[name])
      );
      // biome-ignore lint/performance/noAwaitInLoops: a failure must leave no statement to run after the rollback
      await applyChanges(db, name, changes);
    }
    await recordRestore(db, { backup, before, after, now: storage.now() });
    return updateSettings(db, {
      ...(withSettings ? settingsFrom(backup, settings) : {}),
      journalLock:
        settings.journalLock || (canLock && backup.settings.journalLock),
    });
  });
}
