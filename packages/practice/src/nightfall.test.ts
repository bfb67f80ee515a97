import { describe, expect, it } from "vitest";
import { nightfallAt } from "./nightfall";
import { at, LONDON, TROMSO } from "./test/places";

const REYKJAVIK = { lat: 64.1466, lon: -21.9426, zone: "Atlantic/Reykjavik" };

describe("nightfall", () => {
  it("comes at the minute that is shown, never before the sun has set (16:25:10)", () => {
    expect(nightfallAt(at("2027-01-18T16:25Z", LONDON))).toEqual({
      byClock: false,
      time: "16:26",
      hasSet: false,
    });
    expect(nightfallAt(at("2027-01-18T16:26Z", LONDON)).hasSet).toBe(true);
  });

  it.each([
    ["without a place, even on Ṭihrán's clock", null, "Asia/Tehran"],
    ["for a city on another clock", LONDON, "America/Chicago"],
    ["for an old position", { ...LONDON, isOld: true }, LONDON.zone],
  ])("is never claimed %s", (_name, place, zone) => {
    expect(nightfallAt(at("2027-01-18T18:00Z", place, zone)).hasSet).toBe(
      false
    );
  });

  it("waits for a sunset that falls after midnight", () => {
    expect(nightfallAt(at("2027-06-23T23:59Z", REYKJAVIK)).hasSet).toBe(false);
  });

  it.each([
    ["2027-06-23T17:59+02:00", false],
    ["2027-06-23T18:00+02:00", true],
    ["2027-12-21T18:00+01:00", true],
  ])("goes by the clock where the sun does not set (%s)", (iso, hasSet) => {
    expect(nightfallAt(at(iso, TROMSO))).toEqual({
      byClock: true,
      time: "18:00",
      hasSet,
    });
  });
});
