import { getTableColumns } from "drizzle-orm";
import { defaultOf } from "./column-default";
import { settings } from "./schema";
import type { Database, Storage } from "./storage";

export type Settings = Omit<typeof settings.$inferSelect, "id">;

const { id: _onlyRow, ...columns } = getTableColumns(settings);

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(columns).map(([name, column]) => [name, defaultOf(column)])
) as Settings;

export async function selectSettings(db: Database): Promise<Settings> {
  return (await db.select(columns).from(settings).get()) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(
  db: Database,
  patch: Partial<Settings>
): Promise<Settings> {
  const given = Object.entries(patch).filter(([, v]) => v !== undefined);
  const next = { ...(await selectSettings(db)), ...Object.fromEntries(given) };
  await db
    .insert(settings)
    .values({ ...next, id: 1 })
    .onConflictDoUpdate({ target: settings.id, set: next });
  return next;
}

export const readSettings = (storage: Storage): Promise<Settings> =>
  storage.read(selectSettings);

export const saveSettings = (
  storage: Storage,
  patch: Partial<Settings>
): Promise<Settings> => storage.write((db) => updateSettings(db, patch));
