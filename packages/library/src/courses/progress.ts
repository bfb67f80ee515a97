import type { Course, LessonKey, LessonSummary } from "./course";

export interface LessonWithProgress extends LessonSummary {
  isComplete: boolean;
  /** From 1. */
  number: number;
}

export interface CourseWithProgress extends Omit<Course, "lessons"> {
  completedCount: number;
  lessons: LessonWithProgress[];
  /** The first lesson not yet complete; null once the course is finished. */
  next: LessonWithProgress | null;
}

/** Progress on lessons that the course no longer has is not counted. */
export function courseProgress(
  course: Course,
  completed: LessonKey[]
): CourseWithProgress {
  const lessons = course.lessons.map((lesson, index) => ({
    ...lesson,
    number: index + 1,
    isComplete: completed.some(
      ({ courseId, lessonId }) =>
        courseId === course.id && lessonId === lesson.id
    ),
  }));
  return {
    ...course,
    lessons,
    completedCount: lessons.filter(({ isComplete }) => isComplete).length,
    next: lessons.find(({ isComplete }) => !isComplete) ?? null,
  };
}
