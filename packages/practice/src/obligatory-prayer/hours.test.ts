import { instantAt } from "@devotional/almanac";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { prayerWindows, presentWindow } from "./hours";

const CHICAGO = { lat: 41.85, lon: -87.65, zone: "America/Chicago" };
const MADRID = { lat: 40.4165, lon: -3.7026, zone: "Europe/Madrid" };
const REYKJAVIK = { lat: 64.1355, lon: -21.8954, zone: "Atlantic/Reykjavik" };
const TROMSO = { lat: 69.6489, lon: 18.9551, zone: "Europe/Oslo" };

const spanOf = ({ name, begins, ends }) =>
  `${name} ${begins.time}-${ends.time}`;
const spansOn = (date, place, prayer = "medium") =>
  prayerWindows({ prayer, place, date }).map(spanOf);

describe("a day's windows", () => {
  it("gives the short prayer the afternoon, the medium three, and the long none", () => {
    expect(spansOn("2027-01-09", CHICAGO, "short")).toEqual([
      "noon 11:58-16:38",
    ]);
    expect(spansOn("2027-01-09", CHICAGO)).toEqual([
      "morning 07:17-11:58",
      "noon 11:58-16:38",
      "evening 16:38-18:38",
    ]);
    expect(spansOn("2027-01-09", CHICAGO, "long")).toEqual([]);
  });

  it("takes noon from the sun, however far that is from the clock's", () => {
    expect(spansOn("2027-07-25", MADRID, "short")[0]).toMatch(/^noon 14:21/);
  });

  it.each(["2027-06-21", "2027-12-21"])(
    "follows the clock in Tromsø on %s",
    (date) => {
      expect(spansOn(date, TROMSO)).toEqual([
        "morning 06:00-12:00",
        "noon 12:00-18:00",
        "evening 18:00-20:00",
      ]);
    }
  );
});

describe("the present window", () => {
  it.each([
    ["short", CHICAGO, "2027-01-09", "11:57", "noon later"],
    ["short", CHICAGO, "2027-01-09", "11:58", "noon open"],
    ["short", CHICAGO, "2027-01-09", "16:38", "noon tomorrow"],
    ["medium", CHICAGO, "2027-01-09", "00:10", "morning later"],
    ["medium", CHICAGO, "2027-01-09", "16:38", "evening open"],
    ["medium", CHICAGO, "2027-01-09", "18:38", "morning tomorrow"],
    ["medium", REYKJAVIK, "2027-06-22", "01:30", "evening open"],
    ["short", REYKJAVIK, "2027-06-22", "00:01", "noon open"],
  ])("of the %s prayer, case %#", (prayer, place, date, time, expected) => {
    const instant = instantAt({ date, time, zone: place.zone });
    const { name, status } = presentWindow({ prayer, place, instant });
    expect(`${name} ${status}`).toBe(expected);
  });

  it("is never over, nor more than a day and a half away, anywhere on Earth", () => {
    fc.assert(
      fc.property(
        fc.constantFrom("short", "medium"),
        fc.integer({ min: -90, max: 90 }),
        fc.constantFrom(
          CHICAGO,
          MADRID,
          { lon: -157.4, zone: "Pacific/Kiritimati" },
          { lon: 76, zone: "Asia/Shanghai" }
        ),
        fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2031, 0) }),
        (prayer, lat, { lon, zone }, ms) => {
          const place = { lat, lon, zone };
          const { begins, ends, status } = presentWindow({
            prayer,
            place,
            instant: new Date(ms),
          });
          expect(ends.instant.getTime()).toBeGreaterThan(ms);
          expect(begins.instant - ms).toBeLessThan(36 * 3_600_000);
          expect(status === "open").toBe(begins.instant <= ms);
        }
      ),
      { seed: 95, numRuns: 300 }
    );
  });
});
