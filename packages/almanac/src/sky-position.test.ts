import { describe, expect, it } from "vitest";
import { moonPosition, sunPosition } from "./sky-position";
import { sunTimes } from "./sun";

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

describe("the moon", () => {
  it("covers the sun, unlit, in the total eclipse at Luxor on 2 August 2027", () => {
    const at = {
      instant: new Date("2027-08-02T10:05Z"),
      lat: 25.7,
      lon: 32.64,
    };
    const moon = moonPosition(at);
    expect(moon.altitude).toBeCloseTo(sunPosition(at).altitude, 1);
    expect(moon.azimuth).toBeCloseTo(sunPosition(at).azimuth, 0);
    expect(moon.illumination).toBeCloseTo(0);
    expect(
      moonPosition({ ...at, instant: new Date("2027-08-17T07:30Z") })
        .illumination
    ).toBeCloseTo(1);
  });
});
