import initSqlite from "@sqlite.org/sqlite-wasm";
import { describe, expect, it } from "vitest";
import { openTestStorage } from "../testing";
import {
  completeLesson,
  listCompletedLessons,
  readLessonPosition,
  saveLessonPosition,
  undoLesson,
} from "./lessons";

const sqlite = await initSqlite();
const lesson = { courseId: "pilgrimage", lessonId: "arrival" };

describe("course progress", () => {
  it("keeps the first completion of a lesson that is completed again", async () => {
    let now = new Date("2027-01-06T07:00:00Z");
    const storage = await openTestStorage(sqlite, { now: () => now });
    await completeLesson(storage, lesson);
    now = new Date("2027-02-01T07:00:00Z");
    await completeLesson(storage, lesson);

    expect(await listCompletedLessons(storage)).toMatchObject([
      { ...lesson, completedAt: "2027-01-06T07:00:00.000Z" },
    ]);
  });

  it("tells apart lessons that share an id across courses", async () => {
    const storage = await openTestStorage(sqlite);
    await completeLesson(storage, lesson);
    await completeLesson(storage, { ...lesson, courseId: "world-order" });

    expect(await listCompletedLessons(storage)).toHaveLength(2);
  });

  it("undoes one lesson and leaves its namesake", async () => {
    const storage = await openTestStorage(sqlite);
    await completeLesson(storage, lesson);
    await completeLesson(storage, { ...lesson, courseId: "world-order" });
    await undoLesson(storage, lesson);

    expect(await listCompletedLessons(storage)).toMatchObject([
      { courseId: "world-order" },
    ]);
  });

  it("keeps the latest position in each lesson", async () => {
    const storage = await openTestStorage(sqlite);
    await saveLessonPosition(storage, { ...lesson, depth: 0.25 });
    await saveLessonPosition(storage, { ...lesson, depth: 0.66 });

    expect(await readLessonPosition(storage, lesson)).toBe(0.66);
    expect(
      await readLessonPosition(storage, { ...lesson, lessonId: "other" })
    ).toBe(0);
  });

  it("reports a failed write and records nothing", async () => {
    const storage = await openTestStorage(sqlite);
    storage.driver.failNextWrite();

    await expect(completeLesson(storage, lesson)).rejects.toThrow();
    expect(await listCompletedLessons(storage)).toEqual([]);
  });
});
