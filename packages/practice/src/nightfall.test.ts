import { clockIn } from "@devotional/almanac";
import { describe, expect, it } from "vitest";
import { nightfallAt } from "./nightfall";

const LONDON = { lat: 51.5074, lon: -0.1278, zone: "Europe/London" };

function momentAt(iso, zone) {
  const instant = new Date(iso);
  return { instant, zone, ...clockIn({ instant, zone }) };
}

const at = (iso, place, zone = place.zone) =>
  nightfallAt({ moment: momentAt(iso, zone), place });

describe("nightfall", () => {
  it("comes at the minute that is shown, never before the sun has set (16:25:10)", () => {
    expect(at("2027-01-18T16:25:00Z", LONDON)).toEqual({
      sunset: "16:26",
      hasSet: false,
      isLocal: true,
    });
    expect(at("2027-01-18T16:26:00Z", LONDON).hasSet).toBe(true);
  });

  it("is never claimed without a place, even on Ṭihrán's clock", () => {
    expect(at("2027-01-18T18:00:00Z", null, "Asia/Tehran")).toMatchObject({
      hasSet: false,
      isLocal: false,
    });
  });

  it("is never claimed for a city on another clock", () => {
    expect(at("2027-01-18T23:00:00Z", LONDON, "America/Chicago")).toMatchObject(
      { hasSet: false, isLocal: false }
    );
  });

  it("waits for a sunset that falls after midnight", () => {
    const reykjavik = {
      lat: 64.1466,
      lon: -21.9426,
      zone: "Atlantic/Reykjavik",
    };
    expect(at("2027-06-23T23:59:00Z", reykjavik).hasSet).toBe(false);
  });

  it("has no time under the midnight sun", () => {
    const tromso = { lat: 69.6489, lon: 18.9551, zone: "Europe/Oslo" };
    expect(at("2027-06-23T20:00:00Z", tromso).sunset).toBeNull();
  });
});
