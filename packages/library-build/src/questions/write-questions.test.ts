import { readDailyQuestion } from "@devotional/library";
import { describe, expect, it } from "vitest";
import { buildContent } from "../test/build-content";
import { questionsSchema, writeQuestions } from "./write-questions";

const db = await buildContent("starter", [writeQuestions]);
const questions = await Promise.all(
  Array.from({ length: 366 }, (_, day) => readDailyQuestion(db, day))
);

const monthsOf = (lengths: number[]) =>
  lengths.map((length, month) => ({
    month: `Month ${month}`,
    questions: Array.from({ length }, (_, day) => `Day ${month}.${day}?`),
  }));
const eighteenMonths = new Array(18).fill(19);

describe("the daily questions", () => {
  it.each([
    [0, "new year"],
    [19 + 12, "Riḍván"],
    [3 * 19 + 7, "Declaration"],
    [5 * 19 + 16, "Martyrdom"],
    [13 * 19 + 3, "Day of the Covenant"],
    [342, "Ayyám-i-Há"],
    [346, "fifth day"],
    [347, "Fast"],
    [365, "last day"],
  ])("speak on day %i of its occasion: %s", (day, occasion) => {
    expect(questions[day]).toContain(occasion);
  });

  it("never repeat a question with a word or two swapped", () => {
    const words = questions.map((text) => text.toLowerCase().split(" "));
    const alike = words.flatMap((one, index) =>
      words
        .slice(0, index)
        .filter(
          (other) =>
            other.length === one.length &&
            other.filter((word, at) => word !== one[at]).length <= 2
        )
        .map((other) => [one.join(" "), other.join(" ")])
    );
    expect(alike).toEqual([]);
  });

  it("name a day that has none", async () => {
    await expect(readDailyQuestion(db, 366)).rejects.toThrow("day 366");
  });

  it("are refused when the months would shift the day index", () => {
    const accepts = (lengths: number[]) =>
      questionsSchema.safeParse(monthsOf(lengths)).success;
    expect(accepts([...eighteenMonths, 5, 19])).toBe(true);
    expect(accepts([...eighteenMonths, 19, 5])).toBe(false);
    expect(accepts([...eighteenMonths, 4, 19])).toBe(false);
  });
});
