import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseCoordinates } from "./coordinates";

const near = (lat, lon) => ({
  ok: true,
  lat: expect.closeTo(lat, 6),
  lon: expect.closeTo(lon, 6),
});
const RUNS = { seed: 19, numRuns: 500 };

describe("parseCoordinates", () => {
  it.each([
    "51.5, -0.12",
    "51.5,-0.12",
    " (51.5\t−0.12)\r\n",
    "+51.5° / –.12°",
    "51,5 -0,12",
    "51,5; -0,12",
    "51,5, -0,12",
    "51,5,-0,12",
    "51.5N0.12W",
    "51.5° N, 0.12° W",
    "n 51,5 w 0,12",
    "0.12 W 51.5 N",
    "51.5 North, 0.12 West",
    "51.5, 0.12 W",
    "51°30′N 0°7.2′W",
    "51º30’00”N 0º07’12”W",
    "51°30'0''N,0°7'12''W",
    "51 30 N 0 7 12 W",
    "51°30′ −0°7′12″",
    "۵۱٫۵، -۰٫۱۲",
  ])("reads %j", (text) => {
    expect(parseCoordinates(text)).toEqual(near(51.5, -0.12));
  });

  it.each([
    ["", /Enter a latitude/],
    ["51,5", /one number or two/],
    ["51.5", /only one/],
    ["51°30′N", /only one/],
    ["51,5,12", /more than one way/],
    ["51 N 12", /more than one way/],
    ["91, 0", /Latitude must be/],
    ["90°0′1″N 0°E", /Latitude must be/],
    ["0, 180.1", /Longitude must be/],
    ["51°60′N 0°7′W", /less than 60/],
    ["51 N, 12 S", /Both are latitudes/],
    ["51 E, 12 W", /Both are longitudes/],
    ["51 N, -0.12 W", /sign or a letter/],
    ["51.5 - 0.12", /does not read/],
    ["1.5, 2.5, 3.5", /does not read/],
    ["London", /does not read/],
    ["1".repeat(5000), /too long/],
  ])("names what is wrong with %j", (text, cause) => {
    expect(parseCoordinates(text)).toEqual({
      ok: false,
      message: expect.stringMatching(cause),
    });
  });

  it("reads back any position written in decimals", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -900_000, max: 900_000 }),
        fc.integer({ min: -1_800_000, max: 1_800_000 }),
        fc.constantFrom(".", ","),
        fc.constantFrom(" ", ", ", "; ", ";", ","),
        fc.constantFrom("-", "−"),
        (lat, lon, point, gap, minus) => {
          const text = [lat, lon]
            .map((n) => (n / 1e4).toFixed(4))
            .map((n) => n.replace(".", point).replace("-", minus))
            .join(gap);
          expect(parseCoordinates(text)).toEqual(near(lat / 1e4, lon / 1e4));
        }
      ),
      RUNS
    );
  });

  it("reads back any position written in degrees, minutes and seconds", () => {
    const write = (arcseconds, letters, [minute, second], letterFirst) => {
      const size = Math.abs(arcseconds);
      const body = `${Math.floor(size / 3600)}°${Math.floor(size / 60) % 60}${minute}${size % 60}${second}`;
      const letter = letters[arcseconds < 0 ? 1 : 0];
      return letterFirst ? letter + body : body + letter;
    };
    fc.assert(
      fc.property(
        fc.integer({ min: -324_000, max: 324_000 }),
        fc.integer({ min: -648_000, max: 648_000 }),
        fc.constantFrom("′″", "'\"", "’”", "‘“"),
        fc.boolean(),
        fc.boolean(),
        (lat, lon, quotes, letterFirst, reversed) => {
          const parts = [
            write(lat, "NS", quotes, letterFirst),
            write(lon, "EW", quotes, letterFirst),
          ];
          const text = (reversed ? parts.reverse() : parts).join(" ");
          expect(parseCoordinates(text)).toEqual(near(lat / 3600, lon / 3600));
        }
      ),
      RUNS
    );
  });

  it("answers anything with a position on Earth or a message", () => {
    const unit = fc.constantFrom(..."0159 .,;-°'\"NSEWx");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 14 }), (text) => {
        const result = parseCoordinates(text);
        return result.ok
          ? Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180
          : result.message.length > 0;
      }),
      { ...RUNS, numRuns: 5000 }
    );
  });
});
