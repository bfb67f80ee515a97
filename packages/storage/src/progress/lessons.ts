import { and, eq } from "drizzle-orm";
import { recordDeletion, recordEdit } from "../history";
import { courseProgress, lessonPosition } from "../schema";
import type { Storage } from "../storage";

type CompletedLesson = typeof courseProgress.$inferSelect;
type LessonKey = Pick<CompletedLesson, "courseId" | "lessonId">;

const isLesson = (
  table: typeof courseProgress | typeof lessonPosition,
  { courseId, lessonId }: LessonKey
) => and(eq(table.courseId, courseId), eq(table.lessonId, lessonId));

/** Completing a lesson again keeps the time it was first completed. */
export const completeLesson = (
  storage: Storage,
  key: LessonKey
): Promise<void> =>
  storage.write(async (db) => {
    await db
      .insert(courseProgress)
      .values({
        ...key,
        completedAt: storage.now().toISOString(),
        version: await recordEdit(db, storage, { list: "lessons", key }),
      })
      .onConflictDoNothing();
  });

export const undoLesson = (storage: Storage, key: LessonKey): Promise<void> =>
  storage.write(async (db) => {
    const rows = await db
      .delete(courseProgress)
      .where(isLesson(courseProgress, key))
      .returning();
    await recordDeletion(db, storage, { list: "lessons", key, rows });
  });

export const listCompletedLessons = (
  storage: Storage
): Promise<CompletedLesson[]> =>
  storage.read((db) => db.select().from(courseProgress));

/** `depth` is how far the lesson is scrolled, from 0 to 1. */
export async function saveLessonPosition(
  storage: Storage,
  position: typeof lessonPosition.$inferInsert
): Promise<void> {
  await storage.write((db) =>
    db
      .insert(lessonPosition)
      .values(position)
      .onConflictDoUpdate({
        target: [lessonPosition.courseId, lessonPosition.lessonId],
        set: { depth: position.depth },
      })
  );
}

export async function readLessonPosition(
  storage: Storage,
  key: LessonKey
): Promise<number> {
  const [row] = await storage.read((db) =>
    db.select().from(lessonPosition).where(isLesson(lessonPosition, key))
  );
  return row?.depth ?? 0;
}
