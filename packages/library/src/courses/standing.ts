import type { Course, LessonKey, LessonSummary } from "./course";

export interface LessonStanding extends LessonSummary {
  isComplete: boolean;
  /** From 1. */
  number: number;
}

export interface CourseStanding extends Omit<Course, "lessons"> {
  completedCount: number;
  lessons: LessonStanding[];
  /** The first lesson not yet complete; null once the course is finished. */
  next: LessonStanding | null;
}

/** Progress on lessons that the course no longer has is not counted. */
export function standingIn(
  course: Course,
  completed: LessonKey[]
): CourseStanding {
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
