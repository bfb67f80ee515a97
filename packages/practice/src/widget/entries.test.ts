import { addDays, clockIn } from "@devotional/almanac";
import { array, assert, integer, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { keptDaysOf } from "../kept-days";
import { streakOn } from "../streak";
import { entryOn, widgetDates, widgetEntries } from "./entries";

const logOn = (localDate, utcOffsetMinutes = 0) => ({
  localDate,
  occasion: "morning",
  utcOffsetMinutes,
});

const entriesFrom = (today, { logs = [], zone = "Europe/London" } = {}) =>
  widgetEntries({
    kept: keptDaysOf(logs),
    zone,
    quotes: widgetDates(today).map((date) => ({
      date,
      quote: `Quote of ${date}`,
      source: `Source of ${date}`,
    })),
  });

describe("widget entries", () => {
  it("carry each day's quote, and a streak that lasts through the next day only", () => {
    const logs = [6, 7, 8, 9, 10].map((day) =>
      logOn(addDays("2027-01-31", day))
    );
    expect(entriesFrom("2027-02-10", { logs }).slice(0, 3)).toMatchObject([
      { date: "2027-02-10", quote: "Quote of 2027-02-10", streak: 5 },
      { date: "2027-02-11", quote: "Quote of 2027-02-11", streak: 5 },
      { date: "2027-02-12", quote: "Quote of 2027-02-12", streak: 0 },
    ]);
  });

  it("cover today and the next 30 days, each with its Badí‘ date", () => {
    const entries = entriesFrom("2026-03-01");
    expect(entries[0].badiDate).toBe("Ayyám-i-Há 5");
    expect(entries.at(-1)).toMatchObject({
      date: "2026-03-31",
      badiDate: "11 Bahá",
    });
  });

  it.each([
    ["America/Chicago", "2027-03-01"],
    // Summer time begins at midnight here, so one date has no 00:00.
    ["America/Santiago", "2027-08-25"],
  ])("start as the date turns in %s, across a clock change", (zone, today) => {
    const dateAt = (ms) => clockIn({ instant: new Date(ms), zone }).date;
    for (const { date, startsAt } of entriesFrom(today, { zone })) {
      expect([dateAt(startsAt - 1), dateAt(startsAt)]).toEqual([
        addDays(date, -1),
        date,
      ]);
    }
  });

  it("agree with the app's streak on every day, whatever was logged", () => {
    assert(
      property(array(integer({ min: -6, max: 8 })), (days) => {
        const logs = days.map((day) => logOn(addDays("2027-01-10", day)));
        for (const { date, streak } of entriesFrom("2027-01-10", { logs })) {
          expect(streak).toBe(
            streakOn({ logs, today: date, utcOffsetMinutes: 0 }).count
          );
        }
      }),
      { seed: 1, numRuns: 50 }
    );
  });

  it("keep the last when they run out, and the first after a flight west", () => {
    const entries = entriesFrom("2027-02-10");
    expect(
      ["2027-02-09", "2027-02-12", "2028-01-01"].map(
        (date) => entryOn(entries, date).date
      )
    ).toEqual(["2027-02-10", "2027-02-12", "2027-03-12"]);
    expect(entryOn([], "2027-02-10")).toBeUndefined();
  });
});
