import { courseProgress } from "../schema";
import type { Storage } from "../storage";

type CompletedLesson = typeof courseProgress.$inferSelect;

/** Completing a lesson again keeps the time it was first completed. */
export async function completeLesson(
  storage: Storage,
  { courseId, lessonId }: Omit<CompletedLesson, "completedAt">
): Promise<void> {
  await storage.write((db) =>
    db
      .insert(courseProgress)
      .values({ courseId, lessonId, completedAt: storage.now().toISOString() })
      .onConflictDoNothing()
  );
}

export const listCompletedLessons = (
  storage: Storage
): Promise<CompletedLesson[]> =>
  storage.read((db) => db.select().from(courseProgress));
