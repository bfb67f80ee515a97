import { COURSES_SCHEMA, type Lesson } from "@devotional/library";
import { z } from "zod";
import {
  type Citer,
  createCiter,
  isFirstOfItsCitation,
} from "../authored/citations";
import {
  areDistinct,
  prose,
  readDataFile,
  sourcedParagraph,
} from "../authored/data-file";
import type { BuildStep } from "../database/build-step";

/** In the Study tab's order. Progress hangs on these ids and the lessons'. */
const COURSE_IDS = [
  "fire-tablet",
  "advent-of-divine-justice",
  "world-order",
  "ridvan-messages",
  "junior-youth",
  "hands-of-the-cause",
  "pilgrimage",
];

const lessonSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  title: prose,
  introduction: z.array(sourcedParagraph).min(1),
  passages: z.array(prose).min(1),
  prompt: prose,
});

const courseSchema = z.strictObject({
  title: prose,
  summary: prose,
  lessons: z
    .array(lessonSchema)
    .min(5)
    .max(9)
    .refine(
      (lessons) => areDistinct(lessons.map(({ id }) => id)),
      "A lesson id is used twice."
    ),
});

function lessonOf(
  { introduction, passages, prompt }: z.infer<typeof lessonSchema>,
  citer: Citer
): Lesson {
  return {
    introduction: introduction.map(({ text }) => text),
    sources: citer.sourcesOf(introduction),
    // A text that is absent need only be cited once.
    passages: passages
      .map(citer.cite)
      .filter(
        (passage, index, all) =>
          passage.piece || isFirstOfItsCitation(passage, index, all)
      ),
    prompt,
  };
}

export const writeCourses: BuildStep = (db, corpus) => {
  db.exec(COURSES_SCHEMA);
  const citer = createCiter(corpus);
  for (const [courseOrdinal, courseId] of COURSE_IDS.entries()) {
    const course = readDataFile(`courses/${courseId}.json`, courseSchema);
    db.exec("insert into course values (?, ?, ?, ?)", {
      bind: [courseId, courseOrdinal, course.title, course.summary],
    });
    for (const [ordinal, lesson] of course.lessons.entries()) {
      const resolved = lessonOf(lesson, citer);
      const needsFullLibrary = resolved.passages.some(({ piece }) => !piece);
      db.exec("insert into lesson values (?, ?, ?, ?, ?, ?)", {
        bind: [
          courseId,
          lesson.id,
          ordinal,
          lesson.title,
          Number(needsFullLibrary),
          JSON.stringify(resolved),
        ],
      });
    }
  }
};
