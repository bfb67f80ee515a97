import { assert, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays } from "./civil-date";
import { holyDayOn, holyDaysOf } from "./holy-days";
import { observanceHour } from "./observance-hour";
import {
  feastOn,
  formatSeasonDay,
  observancesFrom,
  seasonDayOf,
} from "./observances";
import { dateBetween, SEEDED } from "./test/arbitraries";

const CHICAGO = { lat: 41.85, lon: -87.65, zone: "America/Chicago" };

describe("what is coming", () => {
  it("is what a walk through the days would meet, in that order", () => {
    assert(
      property(dateBetween("2015-01-01", "2099-01-01"), (first) => {
        const met = Array.from({ length: 90 }, (_, at) => addDays(first, at))
          .flatMap((date) =>
            [holyDayOn(date)?.name, feastOn(date)].map((name) => ({
              date,
              name,
            }))
          )
          .filter(({ name }) => name);
        expect(observancesFrom(first).slice(0, met.length)).toMatchObject(met);
      }),
      { ...SEEDED, numRuns: 40 }
    );
  });
});

describe("the day of a season", () => {
  it.each([
    ["2027-02-25", null],
    ["2027-03-01", "Ayyám-i-Há, day 4 of 4"],
    ["2026-03-01", "Ayyám-i-Há, day 5 of 5"],
    ["2027-03-02", "The Fast, day 1 of 19"],
    ["2027-04-20", null],
    ["2027-04-21", "Riḍván, day 1 of 12"],
    ["2027-05-02", "Riḍván, day 12 of 12"],
    ["2027-05-03", null],
  ])("on %s is %s", (date, expected) => {
    const season = seasonDayOf(date);
    expect(season && formatSeasonDay(season)).toBe(expected);
  });
});

describe("the hours of observance", () => {
  const hoursIn = (zone, { place = null, year = 184 } = {}) =>
    holyDaysOf(year)
      .map((holyDay) => observanceHour({ holyDay, place, zone }))
      .filter(Boolean)
      .map(({ date, time }) => `${date.slice(5)} ${time}`);

  it("follow Chicago's sunset and summer time, the Martyrdom included", () => {
    expect(hoursIn(CHICAGO.zone, { place: CHICAGO })).toEqual([
      "04-21 16:00",
      "05-23 22:12",
      "05-29 04:00",
      "07-10 13:00",
      "11-28 01:00",
    ]);
  });

  it("follow the southern summer, and not the sunset of a city that was left", () => {
    expect(hoursIn("Australia/Sydney", { place: CHICAGO })).toEqual([
      "04-21 15:00",
      "05-23 null",
      "05-29 03:00",
      "07-10 12:00",
      "11-28 02:00",
    ]);
  });

  it("pass midnight in Reykjavík, and give no hour under the midnight sun", () => {
    const declarationAt = (place) => hoursIn(place.zone, { place })[1];
    expect(
      declarationAt({ lat: 64.14, lon: -21.9, zone: "Atlantic/Reykjavik" })
    ).toMatch(/^05-24 01:/);
    expect(declarationAt({ lat: 69.65, lon: 18.96, zone: "Europe/Oslo" })).toBe(
      "05-23 null"
    );
  });

  it("do not take Morocco's Ramadan time for its standard time", () => {
    expect(hoursIn("Africa/Casablanca", { year: 183 })[3]).toBe("07-10 12:00");
  });
});
