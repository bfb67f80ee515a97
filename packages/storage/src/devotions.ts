import { eq, sql } from "drizzle-orm";
import { devotionLog } from "./schema";
import type { Storage } from "./storage";
import type { Occasion } from "./vocabulary";

export type DevotionLog = typeof devotionLog.$inferSelect;
export type DevotionDay = Omit<DevotionLog, "id" | "completedAt">;

export async function completeDevotion(
  storage: Storage,
  { localDate, occasion, utcOffsetMinutes }: DevotionDay
): Promise<"completed" | "already-completed"> {
  const inserted = await storage.write((db) =>
    db
      .insert(devotionLog)
      .values({
        id: storage.newId(),
        localDate,
        occasion,
        utcOffsetMinutes,
        completedAt: storage.now().toISOString(),
      })
      .onConflictDoNothing()
      .returning({ id: devotionLog.id })
  );
  return inserted.length > 0 ? "completed" : "already-completed";
}

/** Every log, as one JSON value: the bridge to SQLite is slow for each row. */
export async function listDevotionDays(
  storage: Storage
): Promise<DevotionDay[]> {
  const { localDate, occasion, utcOffsetMinutes } = devotionLog;
  const [json] = await storage.read((db) =>
    db.get<[string]>(
      sql`select json_group_array(json_array(${localDate}, ${occasion}, ${utcOffsetMinutes})) from ${devotionLog}`
    )
  );
  const rows: [string, Occasion, number][] = JSON.parse(json);
  return rows.map((row) => ({
    localDate: row[0],
    occasion: row[1],
    utcOffsetMinutes: row[2],
  }));
}

export const readDevotionLogsOn = (
  storage: Storage,
  localDate: string
): Promise<DevotionLog[]> =>
  storage.read((db) =>
    db
      .select()
      .from(devotionLog)
      .where(eq(devotionLog.localDate, localDate))
      .orderBy(devotionLog.completedAt)
  );
