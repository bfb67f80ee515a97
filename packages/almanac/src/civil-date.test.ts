import { assert, integer, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays, dayNumber, daysBetween, isCivilDate } from "./civil-date";
import { dateBetween, SEEDED } from "./test/arbitraries";

describe("civil dates", () => {
  it.each([
    ["1970-01-01", 0],
    ["1969-12-31", -1],
    ["2000-02-29", 11_016],
    ["2027-01-06", 20_824],
  ])("numbers %s as day %i", (date, day) => {
    expect(dayNumber(date)).toBe(day);
  });

  it("steps over leap days, and knows that 2100 has none", () => {
    expect(addDays("2028-02-28", 1)).toBe("2028-02-29");
    expect(addDays("2100-02-28", 1)).toBe("2100-03-01");
    expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
  });

  it.each([
    "",
    "2027-1-6",
    "2027-02-29",
    "2027-04-31",
    "2027-13-01",
    "2027-00-10",
    "2027-01-00",
    "2027-01-06T00:00",
    "2027-01-06\n",
    "0027-01-06",
  ])("refuses %j", (text) => {
    expect(isCivilDate(text)).toBe(false);
    expect(() => dayNumber(text)).toThrow("YYYY-MM-DD");
  });

  it("counts back the days that it added", () => {
    assert(
      property(
        dateBetween("1900-01-01", "2300-01-01"),
        integer({ min: -40_000, max: 40_000 }),
        (date, days) => {
          expect(daysBetween(date, addDays(date, days))).toBe(days);
        }
      ),
      SEEDED
    );
  });
});
