import {
  countWords,
  listCourses,
  readLesson,
  textOf,
} from "@devotional/library";
import { describe, expect, it } from "vitest";
import { buildContent, hasFullSources } from "../test/build-content";
import { writeCourses } from "./write-courses";

describe("courses in the starter", async () => {
  const db = await buildContent("starter", [writeCourses]);

  it("are seven, with a lesson for each day of the pilgrimage", async () => {
    const courses = await listCourses(db);
    const pilgrimage = courses.find(({ id }) => id === "pilgrimage");
    expect(courses).toHaveLength(7);
    expect(pilgrimage.lessons).toHaveLength(9);
    expect(pilgrimage.lessons[0].id).toBe("setting-out");
  });

  it("hold the texts that the starter has, and cite the rest", async () => {
    const { passages } = await readLesson(db, {
      courseId: "pilgrimage",
      lessonId: "mount-carmel",
    });
    expect(passages).toMatchObject([
      {
        author: "Shoghi Effendi",
        citation: expect.stringContaining("God Passes By"),
        piece: null,
      },
      { author: "Bahá’u’lláh", piece: { isExcerpt: false } },
    ]);
  });

  it("give every lesson something to read, and say which lack more", async () => {
    for (const { id: courseId, lessons } of await listCourses(db)) {
      for (const { id: lessonId, needsFullLibrary } of lessons) {
        const { passages } = await readLesson(db, { courseId, lessonId });
        expect(
          passages.some(({ piece }) => piece),
          lessonId
        ).toBe(true);
        expect(needsFullLibrary).toBe(lessonId !== "the-most-holy-shrine");
      }
    }
  });

  it("have nothing for a lesson of another course", async () => {
    expect(
      await readLesson(db, { courseId: "world-order", lessonId: "setting-out" })
    ).toBeNull();
  });
});

describe.skipIf(!hasFullSources)("courses in full", () => {
  // Scripture is read slowly, and history at about 180 words a minute.
  it("take about ten minutes a lesson", { timeout: 120_000 }, async () => {
    const db = await buildContent("full", [writeCourses]);
    for (const { id: courseId, lessons } of await listCourses(db)) {
      for (const { id: lessonId } of lessons) {
        const { passages } = await readLesson(db, { courseId, lessonId });
        const words = countWords(
          passages.map(({ piece }) => textOf(piece)).join(" ")
        );
        expect(words, lessonId).toBeGreaterThan(600);
        expect(words, lessonId).toBeLessThan(1900);
      }
    }
  });
});
