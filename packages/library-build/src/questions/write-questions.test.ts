import { createHash } from "node:crypto";
import { holyDayOn } from "@devotional/almanac";
import { readDailyQuestion } from "@devotional/library";
import { QUESTION_COUNT, questionIdOf } from "@devotional/practice";
import { describe, expect, it } from "vitest";
import { datesOfYear } from "../plan/year-dates";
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

  it("keep the words that stored entries answered", () => {
    expect(
      createHash("sha256").update(questions.join("\n")).digest("hex")
    ).toBe("fa243507e6492160899ad390a66bb8e18fbfe42b4c4a666b6ed4e27a24b8a90f");
  });

  it.each([183, 184, 185])(
    "speak of the Birthdays on them alone in %i",
    async (year) => {
      const asked: string[][] = [];
      for (const date of datesOfYear(year)) {
        const text = await readDailyQuestion(db, questionIdOf(date));
        if (/birthday/i.test(text)) {
          asked.push([holyDayOn(date)?.id, text]);
        }
      }
      expect(asked).toEqual([
        ["birth-of-the-bab", expect.stringContaining("the Báb")],
        ["birth-of-bahaullah", expect.stringContaining("Bahá’u’lláh")],
      ]);
    }
  );

  it("end at the last id", async () => {
    expect(await readDailyQuestion(db, QUESTION_COUNT - 1)).toMatch(/\?$/);
    await expect(readDailyQuestion(db, QUESTION_COUNT)).rejects.toThrow(
      `no question ${QUESTION_COUNT}`
    );
  });

  it("are refused when the months would shift the day index", () => {
    const accepts = (lengths: number[]) =>
      questionsSchema.safeParse(monthsOf(lengths)).success;
    expect(accepts([...eighteenMonths, 5, 19])).toBe(true);
    expect(accepts([...eighteenMonths, 19, 5])).toBe(false);
    expect(accepts([...eighteenMonths, 4, 19])).toBe(false);
  });
});
