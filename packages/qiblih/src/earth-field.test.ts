import { describe, expect, it, vi } from "vitest";
import { earthField, isTooWeak } from "./earth-field";
import { hasReference, referenceTable } from "./test/reference";

const date = new Date("2027-01-06T12:00Z");
const CAPE_TOWN = { lat: -33.92, lon: 18.42 };

function dateOf(decimalYear) {
  const year = Math.floor(decimalYear);
  const start = Date.UTC(year, 0);
  return new Date(
    start + (decimalYear - year) * (Date.UTC(year + 1, 0) - start)
  );
}

describe("the Earth's field", () => {
  it("is 27° west of north in Cape Town, and points up", () => {
    expect(earthField({ ...CAPE_TOWN, date })).toEqual({
      declination: expect.closeTo(-26.9, 0),
      inclination: expect.closeTo(-64.6, 0),
      intensity: expect.closeTo(25, 0),
    });
  });

  it("follows its trend after 2030, and stays sane under a wild clock", () => {
    vi.spyOn(console, "warn").mockReturnValue();
    const declinationIn = (year) =>
      earthField({ ...CAPE_TOWN, date: dateOf(year) }).declination;
    expect(declinationIn(2033)).toBeLessThan(declinationIn(2030) - 0.1);
    expect(Math.abs(declinationIn(2999) + 26.9)).toBeLessThan(5);
    expect(Math.abs(declinationIn(1970) + 26.9)).toBeLessThan(5);
  });

  it.each([
    ["Resolute", 74.7, -94.83, true],
    ["the North Pole", 90, 0, true],
    ["Dumont d'Urville", -66.66, 140, true],
    ["the South Pole", -90, 0, false],
    ["Yellowknife", 62.45, -114.37, false],
    ["Longyearbyen", 78.22, 15.63, false],
  ])("is judged for weakness at %s", (_, lat, lon, weak) => {
    expect(isTooWeak(earthField({ lat, lon, date }))).toBe(weak);
  });

  it("refuses an invalid date", () => {
    expect(() =>
      earthField({ ...CAPE_TOWN, date: new Date(Number.NaN) })
    ).toThrow("valid date");
  });

  it.skipIf(!hasReference)("matches NOAA's test values within 0.02°", () => {
    const rows = referenceTable("wmm.csv");
    expect(rows).toHaveLength(50);
    for (const { numberOf } of rows) {
      const field = earthField({
        lat: numberOf("lat"),
        lon: numberOf("lon"),
        heightKm: numberOf("height_km"),
        date: dateOf(numberOf("year")),
      });
      expect(
        Math.abs(field.declination - numberOf("declination"))
      ).toBeLessThanOrEqual(0.02);
      expect(
        Math.abs(field.inclination - numberOf("inclination"))
      ).toBeLessThanOrEqual(0.02);
      expect(field.intensity).toBeCloseTo(numberOf("f_nt") / 1000, 2);
    }
  });
});
