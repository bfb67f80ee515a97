import {
  addDays,
  daysBetween,
  fromBadi,
  holyDaysOf,
} from "@devotional/almanac";
import { describe, expect, it } from "vitest";
import { dayIndexOf, devotionDayOf, questionIdOf } from "./day-index";

function indexesOf(year) {
  const first = fromBadi({ year, month: 1, day: 1 });
  const next = fromBadi({ year: year + 1, month: 1, day: 1 });
  return Array.from({ length: daysBetween(first, next) }, (_, days) =>
    dayIndexOf(addDays(first, days))
  );
}

const EVERY_INDEX = Array.from({ length: 366 }, (_, index) => index);

describe("the day's index", () => {
  it("runs from 0 to 365 in a year with five Intercalary Days", () => {
    expect(indexesOf(182)).toEqual(EVERY_INDEX);
  });

  it("skips only 346 in a year with four", () => {
    expect(indexesOf(183)).toEqual(EVERY_INDEX.filter((i) => i !== 346));
  });

  it("names a Holy Day, a moving one too", () => {
    expect(devotionDayOf("2026-03-21")).toEqual({
      dayIndex: 0,
      holyDayId: "naw-ruz",
      evening: { dayIndex: 1, holyDayId: null },
    });
    expect(devotionDayOf("2026-11-10").holyDayId).toBe("birth-of-the-bab");
    expect(devotionDayOf("2027-01-06").holyDayId).toBeNull();
  });
});

describe("a date's Evening", () => {
  it.each([
    ["2027-05-23", 64, "declaration-of-the-bab"],
    ["2027-05-24", 65, null],
    ["2027-03-01", 347, null],
    ["2026-02-28", 346, null],
    ["2027-03-20", 0, "naw-ruz"],
  ])("on %s belongs to day %i", (date, dayIndex, holyDayId) => {
    expect(devotionDayOf(date).evening).toEqual({ dayIndex, holyDayId });
  });
});

describe("a date's question", () => {
  it("is a Holy Day's own in every year, and no other day's", () => {
    const own = holyDaysOf(184).map(({ date }) => questionIdOf(date));
    expect(new Set(own).size).toBe(11);
    for (let year = 172; year < 200; year += 1) {
      const first = fromBadi({ year, month: 1, day: 1 });
      const asked = indexesOf(year)
        .map((_, days) => addDays(first, days))
        .filter((date) => own.includes(questionIdOf(date)));
      expect(asked).toEqual(holyDaysOf(year).map(({ date }) => date));
      expect(asked.map(questionIdOf)).toEqual(own);
    }
  });
});
