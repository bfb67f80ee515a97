import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { courseProgress } from "./progress";

const ids = ["a", "b", "c", "d", "e"];
const course = {
  id: "course",
  title: "A course",
  summary: "",
  lessons: ids.map((id) => ({ id, title: id })),
};
const done = (lessonIds: string[], courseId = "course") =>
  lessonIds.map((lessonId) => ({ courseId, lessonId }));

describe("a course's progress", () => {
  it("resumes at a lesson that was skipped", () => {
    expect(courseProgress(course, done(["a", "c"]))).toMatchObject({
      completedCount: 2,
      next: { id: "b", number: 2 },
    });
  });

  it("ignores other courses and lessons that have been removed", () => {
    const completed = [...done(["a"], "other"), ...done(["removed"])];
    expect(courseProgress(course, completed)).toMatchObject({
      completedCount: 0,
      next: { id: "a" },
    });
  });

  it("has a next lesson until all are complete, in any order", () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(ids), (completed) => {
        const { completedCount, next } = courseProgress(
          course,
          done(completed)
        );
        expect(completedCount).toBe(completed.length);
        expect(next?.id).toBe(ids.find((id) => !completed.includes(id)));
      }),
      { seed: 19 }
    );
  });
});
