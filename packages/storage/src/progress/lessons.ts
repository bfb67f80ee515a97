import { and, eq } from "drizzle-orm";
import { recordDeletion, recordEdit } from "../history";
import { courseProgress } from "../schema";
import type { Storage } from "../storage";

type CompletedLesson = typeof courseProgress.$inferSelect;
type LessonKey = Pick<CompletedLesson, "courseId" | "lessonId">;

const isLesson = ({ courseId, lessonId }: LessonKey) =>
  and(
    eq(courseProgress.courseId, courseId),
    eq(courseProgress.lessonId, lessonId)
  );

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
      .where(isLesson(key))
      .returning();
    await recordDeletion(db, storage, { list: "lessons", key, rows });
  });

export const listCompletedLessons = (
  storage: Storage
): Promise<CompletedLesson[]> =>
  storage.read((db) => db.select().from(courseProgress));
