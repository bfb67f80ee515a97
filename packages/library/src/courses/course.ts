import type { ContentDatabase } from "../content-database";
import type { Source } from "../programmes";
import type { CitedText } from "../references";

export interface LessonKey {
  courseId: string;
  lessonId: string;
}

export interface LessonSummary {
  id: string;
  /** Whether this edition lacks some of its passages. */
  needsFullLibrary: boolean;
  title: string;
}

export interface Course {
  id: string;
  /** In the order they are studied. */
  lessons: LessonSummary[];
  summary: string;
  title: string;
}

export interface Lesson {
  /** Paragraphs in the app's own words. */
  introduction: string[];
  passages: CitedText[];
  prompt: string;
  sources: Source[];
}

/** A lesson is only ever read whole, so it is stored as one JSON value. */
export const COURSES_SCHEMA = `
create table course (
  id text primary key,
  ordinal integer not null,
  title text not null,
  summary text not null
);
create table lesson (
  course_id text not null references course (id),
  id text not null,
  ordinal integer not null,
  title text not null,
  needs_full_library integer not null,
  json text not null,
  primary key (course_id, id)
);
`;

export async function listCourses(db: ContentDatabase): Promise<Course[]> {
  const [courses, lessons] = await Promise.all([
    db.all<Omit<Course, "lessons">>(
      "select id, title, summary from course order by ordinal"
    ),
    db.all<{ courseId: string; id: string; title: string; needsFull: 0 | 1 }>(
      `select course_id as courseId, id, title, needs_full_library as needsFull
       from lesson order by ordinal`
    ),
  ]);
  return courses.map((course) => ({
    ...course,
    lessons: lessons
      .filter(({ courseId }) => courseId === course.id)
      .map(({ id, title, needsFull }) => ({
        id,
        title,
        needsFullLibrary: needsFull === 1,
      })),
  }));
}

/** Null for a lesson that the library does not have, such as an old link's. */
export async function readLesson(
  db: ContentDatabase,
  { courseId, lessonId }: LessonKey
): Promise<Lesson | null> {
  const [row] = await db.all<{ json: string }>(
    "select json from lesson where course_id = ? and id = ?",
    [courseId, lessonId]
  );
  return row ? JSON.parse(row.json) : null;
}
