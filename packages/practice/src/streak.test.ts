import { addDays } from "@devotional/almanac";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { countKeptDays, offsetToRecord, streakOn } from "./streak";
import { at } from "./test/places";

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

const runOf = (first, last, firstOffset = 0, lastOffset = 0) => ({
  ...inMay([last], lastOffset)[0],
  days: last - first + 1,
  firstOffset,
});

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
    const runs = [runOf(1, 2), runOf(9, 12), runOf(20, 20)];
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

  it("is the same whether a run comes as one log or as all of them", () => {
    const offset = fc.constantFrom(NEW_YORK, BANGKOK);
    const length = fc.integer({ min: 1, max: 3 });
    const steps = fc.array(fc.tuple(length, length, offset, offset));
    const time = fc.constantFrom("01:00", "12:00");
    fc.assert(
      fc.property(steps, fc.nat(25), offset, time, (spans, day, now, clock) => {
        let last = 0;
        const forms = spans.map(([gap, days, from, to]) => {
          const first = last + gap + 1;
          last = first + days;
          const rest = Array.from({ length: days }, (_, back) => last - back);
          return {
            run: runOf(first, last, from, to),
            logs: [...inMay([first], from), ...inMay(rest, to)],
          };
        });
        const countOf = (form) =>
          countOn(
            day,
            forms.flatMap((each) => each[form]),
            now,
            clock
          );
        expect(countOf("run")).toBe(countOf("logs"));
      }),
      { seed: 1863, numRuns: 500 }
    );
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

describe("a day recorded after a flight from New York to Bangkok", () => {
  const inBangkok = (time) =>
    at(`2027-05-${time}+07:00`, null, "Asia/Bangkok").moment;

  it.each([
    ["the last at home", [1, 2], [3, 5], 5],
    ["two at home, the later first", [1], [3, 2, 5], 5],
    ["the day of arrival", [1, 2, 3], [5], 6],
    ["one on each side", [1, 2], [5, 3], 6],
  ])("leaves the lost date bridged: %s", (_name, kept, recorded, today) => {
    const logs = inMay(kept, NEW_YORK);
    const moment = inBangkok(`0${today}T18:00`);
    for (const log of inMay(recorded)) {
      const date = log.localDate;
      logs.push({
        ...log,
        utcOffsetMinutes: offsetToRecord({ date, logs, moment }),
      });
    }
    expect(countOn(today, logs, BANGKOK)).toBe(4);
  });

  it.each([
    ["last night", "05T01:00"],
    ["a date that is still running at home", "05T09:00"],
  ])("takes the present offset for %s", (_name, time) => {
    const logs = inMay([3], NEW_YORK);
    expect(
      offsetToRecord({ date: "2027-05-04", logs, moment: inBangkok(time) })
    ).toBe(BANGKOK);
  });
});
