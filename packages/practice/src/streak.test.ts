import { addDays } from "@devotional/almanac";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { countKeptDays, keptRunsOf, streakOn } from "./streak";

const LOS_ANGELES = -420;
const NEW_YORK = -240;
const BANGKOK = 420;
const SYDNEY = 600;
const AUCKLAND = 720;
const HONOLULU = -600;

const inMay = (days, utcOffsetMinutes = 0) =>
  days.map((day) => ({
    localDate: addDays("2027-04-30", day),
    occasion: "morning",
    utcOffsetMinutes,
  }));

const countOn = (day, logs, utcOffsetMinutes = 0, time = "12:00") =>
  streakOn({ logs, time, today: addDays("2027-04-30", day), utcOffsetMinutes })
    .count;

describe("the streak", () => {
  it("is 0 before any devotion", () => {
    expect(countOn(10, [])).toBe(0);
  });

  it("counts a full day once", () => {
    const [morning] = inMay([10]);
    expect(countOn(10, [morning, { ...morning, occasion: "evening" }])).toBe(1);
  });

  it("does not count today as missed until it ends", () => {
    expect(countOn(11, inMay([8, 9, 10]))).toBe(3);
    expect(countOn(12, inMay([8, 9, 10]))).toBe(0);
  });

  it("does not count yesterday as missed until 03:00", () => {
    expect(countOn(12, inMay([9, 10]), 0, "02:59")).toBe(2);
    expect(countOn(12, inMay([9, 10, 12]), 0, "02:59")).toBe(3);
    expect(countOn(12, inMay([9, 10]), 0, "03:00")).toBe(0);
    expect(countOn(13, inMay([9, 10]), 0, "00:00")).toBe(0);
  });

  it("bridges the date lost between New York and Bangkok, through the next night too", () => {
    const before = inMay([1, 2, 3], NEW_YORK);
    expect(countOn(5, [...before, ...inMay([5], BANGKOK)], BANGKOK)).toBe(4);
    expect(countOn(6, before, BANGKOK, "00:40")).toBe(3);
  });

  it("totals the days kept before a reset too, but none from a wrong clock", () => {
    const runs = keptRunsOf(inMay([1, 2, 2, 9, 10, 11, 12, 20]));
    expect(countKeptDays(runs, "2027-05-10")).toBe(5);
  });

  it("bridges, without counting, a date lost over the date line", () => {
    const before = inMay([8, 9, 10], LOS_ANGELES);
    expect(countOn(12, before, SYDNEY)).toBe(3);
    expect(countOn(12, [...before, ...inMay([12], SYDNEY)], SYDNEY)).toBe(4);
  });

  it("resets on the same dates with no travel", () => {
    expect(countOn(12, inMay([8, 9, 10, 12], LOS_ANGELES), LOS_ANGELES)).toBe(
      1
    );
  });

  it("bridges one date only, and only from 8 hours east", () => {
    const before = inMay([8, 9, 10], LOS_ANGELES);
    expect(countOn(13, [...before, ...inMay([13], SYDNEY)], SYDNEY)).toBe(1);
    expect(countOn(13, before, SYDNEY)).toBe(0);
    expect(countOn(12, before, LOS_ANGELES + 479)).toBe(0);
    expect(countOn(12, before, LOS_ANGELES + 480)).toBe(3);
    expect(countOn(12, inMay([10], SYDNEY), LOS_ANGELES)).toBe(0);
  });

  it("counts a log dated tomorrow after a flight west", () => {
    expect(countOn(9, inMay([8, 9, 10], AUCKLAND), HONOLULU)).toBe(3);
  });

  it("ignores a log from a wrong clock until its date", () => {
    expect(countOn(9, inMay([8, 9, 11]))).toBe(2);
    expect(countOn(11, inMay([8, 9, 10, 11]))).toBe(4);
  });

  it("ignores the order of logs, and never falls when one is added", () => {
    const days = fc.uniqueArray(fc.integer({ min: 1, max: 20 }));
    fc.assert(
      fc.property(days, fc.integer({ min: 1, max: 20 }), (kept, added) => {
        const count = countOn(15, inMay(kept));
        expect(countOn(15, inMay(kept).reverse())).toBe(count);
        expect(countOn(15, inMay([...kept, added]))).toBeGreaterThanOrEqual(
          count
        );
      }),
      { seed: 1844 }
    );
  });
});
