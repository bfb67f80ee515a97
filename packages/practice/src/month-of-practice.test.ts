import { describe, expect, it } from "vitest";
import { keptDaysOf } from "./kept-days";
import { monthOfPractice } from "./month-of-practice";

const log = (localDate, occasion = "morning") => ({
  localDate,
  occasion,
  utcOffsetMinutes: 0,
});

describe("the month of practice", () => {
  it("marks the month's days, and totals days kept before a reset too", () => {
    const { days, totalKept } = monthOfPractice({
      today: "2027-01-06",
      kept: keptDaysOf([
        log("2025-06-01"),
        log("2026-12-31"),
        log("2026-12-31", "evening"),
        log("2027-01-02", "evening"),
        log("2027-01-09"),
      ]),
    });
    expect(days).toHaveLength(19);
    expect(days.filter(({ state }) => state !== "open")).toEqual([
      { date: "2026-12-31", state: "full" },
      { date: "2027-01-02", state: "kept" },
    ]);
    expect(days[0].date).toBe("2026-12-31");
    expect(totalKept).toBe(3);
  });

  it("is as short as Ayyám-i-Há", () => {
    expect(
      monthOfPractice({ today: "2026-03-01", kept: new Map() }).days
    ).toHaveLength(5);
  });
});
