import { and, eq } from "drizzle-orm";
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
