import { addDays, daysBetween, fromBadi } from "@devotional/almanac";
import { describe, expect, it } from "vitest";
import { dayIndexOf, devotionDayOf } from "./day-index";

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
    });
    expect(devotionDayOf("2026-11-10").holyDayId).toBe("birth-of-the-bab");
    expect(devotionDayOf("2027-01-06").holyDayId).toBeNull();
  });
});
