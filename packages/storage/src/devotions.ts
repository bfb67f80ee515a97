import { eq, sql } from "drizzle-orm";
import { devotionLog } from "./schema";
import type { Storage } from "./storage";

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

/** Every log, read as one list a column: the bridge to SQLite is slow for each row. */
export async function listDevotionDays(
  storage: Storage
): Promise<DevotionDay[]> {
  const { localDate, occasion, utcOffsetMinutes } = devotionLog;
  const [dates, mornings, offsets] = await storage.read((db) =>
    db.get<[string, string, string]>(
      sql`select json_group_array(${localDate}), json_group_array(${occasion} = 'morning'), json_group_array(${utcOffsetMinutes}) from ${devotionLog}`
    )
  );
  const isMorning: number[] = JSON.parse(mornings);
  const offset: number[] = JSON.parse(offsets);
  return (JSON.parse(dates) as string[]).map((date, row) => ({
    localDate: date,
    occasion: isMorning[row] ? "morning" : "evening",
    utcOffsetMinutes: offset[row] ?? 0,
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
