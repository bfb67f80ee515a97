import initSqlite from "@sqlite.org/sqlite-wasm";
import { describe, expect, it } from "vitest";
import { openTestStorage } from "../testing";
import { completeLesson, listCompletedLessons } from "./lessons";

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

  it("reports a failed write and records nothing", async () => {
    const storage = await openTestStorage(sqlite);
    storage.driver.failNextWrite();

    await expect(completeLesson(storage, lesson)).rejects.toThrow();
    expect(await listCompletedLessons(storage)).toEqual([]);
  });
});
