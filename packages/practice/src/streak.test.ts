import { addDays } from "@devotional/almanac";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { streakOn } from "./streak";

const LOS_ANGELES = -420;
const SYDNEY = 600;
const AUCKLAND = 720;
const HONOLULU = -600;

const inMay = (days, utcOffsetMinutes = 0) =>
  days.map((day) => ({
    localDate: addDays("2027-04-30", day),
    occasion: "morning",
    utcOffsetMinutes,
  }));

const countOn = (day, logs, utcOffsetMinutes = 0) =>
  streakOn({ logs, today: addDays("2027-04-30", day), utcOffsetMinutes }).count;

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

  it("bridges one date only, and only from 12 hours east", () => {
    const before = inMay([8, 9, 10], LOS_ANGELES);
    expect(countOn(13, [...before, ...inMay([13], SYDNEY)], SYDNEY)).toBe(1);
    expect(countOn(13, before, SYDNEY)).toBe(0);
    expect(countOn(12, before, LOS_ANGELES + 719)).toBe(0);
    expect(countOn(12, before, LOS_ANGELES + 720)).toBe(3);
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
