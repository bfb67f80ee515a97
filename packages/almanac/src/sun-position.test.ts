import { describe, expect, it } from "vitest";
import { sunTimes } from "./sun";
import { sunPosition } from "./sun-position";

describe("the sun's position", () => {
  it("matches the worked example of NREL's Solar Position Algorithm", () => {
    const { altitude, azimuth } = sunPosition({
      instant: new Date("2003-10-17T19:30:30Z"),
      lat: 39.742_476,
      lon: -105.1786,
    });
    expect(azimuth).toBeCloseTo(194.34, 1);
    expect(altitude).toBeCloseTo(90 - 50.112, 1);
  });

  it("is due north at midday in Auckland, and on the horizon at sunset", () => {
    const auckland = { lat: -36.85, lon: 174.76, zone: "Pacific/Auckland" };
    const { sunrise, sunset } = sunTimes({ ...auckland, date: "2027-06-21" });
    const midday = new Date((sunrise.getTime() + sunset.getTime()) / 2);
    const { azimuth } = sunPosition({ ...auckland, instant: midday });
    expect(Math.min(azimuth, 360 - azimuth)).toBeLessThan(0.1);
    expect(sunPosition({ ...auckland, instant: sunset }).altitude).toBeCloseTo(
      0,
      0
    );
  });
});
