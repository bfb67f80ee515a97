import { and, eq, sql } from "drizzle-orm";
import { recordDeletion, recordEdit } from "./history";
import { devotionLog } from "./schema";
import type { Storage } from "./storage";

export type DevotionLog = typeof devotionLog.$inferSelect;
type DevotionKey = Pick<DevotionLog, "localDate" | "occasion">;
export type DevotionDay = DevotionKey & Pick<DevotionLog, "utcOffsetMinutes">;

const isDevotion = ({ localDate, occasion }: DevotionKey) =>
  and(eq(devotionLog.localDate, localDate), eq(devotionLog.occasion, occasion));

export const completeDevotion = (
  storage: Storage,
  devotion: DevotionDay & Partial<Pick<DevotionLog, "texts">>
): Promise<"completed" | "already-completed"> =>
  storage.write(async (db) => {
    if (await db.select().from(devotionLog).where(isDevotion(devotion)).get()) {
      return "already-completed";
    }
    await db.insert(devotionLog).values({
      ...devotion,
      id: storage.newId(),
      completedAt: storage.now().toISOString(),
      version: await recordEdit(db, storage, {
        list: "devotions",
        key: devotion,
      }),
    });
    return "completed";
  });

export const undoDevotion = (
  storage: Storage,
  key: DevotionKey
): Promise<void> =>
  storage.write(async (db) => {
    const rows = await db
      .delete(devotionLog)
      .where(isDevotion(key))
      .returning();
    await recordDeletion(db, storage, { list: "devotions", key, rows });
  });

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
