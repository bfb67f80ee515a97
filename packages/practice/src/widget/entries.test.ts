import { addDays, clockIn } from "@devotional/almanac";
import { array, assert, integer, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { streakOn } from "../streak";
import { entryAt, widgetDates, widgetEntries } from "./entries";

const logOn = (localDate, utcOffsetMinutes = 0) => ({
  localDate,
  occasion: "morning",
  utcOffsetMinutes,
});

const entriesFrom = (today, { logs = [], zone = "Europe/London" } = {}) =>
  widgetEntries({
    runs: logs,
    zone,
    quotes: widgetDates(today).map((date) => ({
      date,
      quote: `Quote of ${date}`,
      source: `Source of ${date}`,
    })),
  });

describe("widget entries", () => {
  it("carry each day's quote, and a streak that lasts until 03:00 after the next day", () => {
    const logs = [6, 7, 8, 9, 10].map((day) =>
      logOn(addDays("2027-01-31", day))
    );
    expect(entriesFrom("2027-02-10", { logs }).slice(0, 5)).toMatchObject([
      { date: "2027-02-10", quote: "Quote of 2027-02-10", streak: 5 },
      { date: "2027-02-11", quote: "Quote of 2027-02-11", streak: 5 },
      { date: "2027-02-12", quote: "Quote of 2027-02-12", streak: 5 },
      { startsAt: Date.parse("2027-02-12T03:00Z"), streak: 0 },
      { date: "2027-02-13", quote: "Quote of 2027-02-13", streak: 0 },
    ]);
  });

  it("hold no streak when it is hidden", () => {
    const entries = entriesFrom("2027-02-10", { logs: null });
    expect(entries.map(({ streak }) => streak)).toEqual(
      new Array(31).fill(null)
    );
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

  it("agree with the app's streak at every hour, whatever was logged", () => {
    assert(
      property(array(integer({ min: -6, max: 8 })), (days) => {
        const logs = days.map((day) => logOn(addDays("2027-01-10", day)));
        const entries = entriesFrom("2027-01-10", { logs });
        for (const date of widgetDates("2027-01-10")) {
          for (const time of ["00:00", "02:59", "03:00", "23:59"]) {
            expect(entryAt(entries, { date, time }).streak).toBe(
              streakOn({ logs, today: date, time, utcOffsetMinutes: 0 }).count
            );
          }
        }
      }),
      { seed: 1, numRuns: 50 }
    );
  });

  it("bridge a date as the app does, when summer time begins on the night of arrival", () => {
    const logs = [logOn("2027-03-26", -420)];
    const noon = { date: "2027-03-28", time: "12:00" };
    expect(entryAt(entriesFrom(noon.date, { logs }), noon).streak).toBe(1);
  });

  it("keep the last when they run out, and the first after a flight west", () => {
    const entries = entriesFrom("2027-02-10");
    expect(
      ["2027-02-09", "2027-02-12", "2028-01-01"].map(
        (date) => entryAt(entries, { date, time: "12:00" }).date
      )
    ).toEqual(["2027-02-10", "2027-02-12", "2027-03-12"]);
    expect(entryAt([], { date: "2027-02-10", time: "12:00" })).toBeUndefined();
  });
});
