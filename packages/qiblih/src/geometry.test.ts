import { assert, double, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { turnBetween, wholeBearing } from "./angles";
import { compassPointOf } from "./compass-points";
import { QIBLIH, qiblihFrom, wayFrom } from "./geometry";
import { hasReference, referenceTable } from "./test/reference";

const within = (limit) => double({ min: -limit, max: limit, noNaN: true });

describe("the way to the Qiblih", () => {
  it("is 275° and about 16,338 km from Auckland", () => {
    const { bearing, distanceKm } = qiblihFrom({ lat: -36.85, lon: 174.76 });
    expect([
      wholeBearing(bearing),
      compassPointOf(bearing),
      distanceKm,
    ]).toEqual([275, "west", expect.closeTo(16_338, -0.5)]);
  });

  it.each([
    [QIBLIH, { kind: "at-shrine" }],
    [{ ...QIBLIH, lat: QIBLIH.lat + 0.0026 }, { kind: "at-shrine" }],
    [
      { ...QIBLIH, lat: QIBLIH.lat + 0.0028 },
      { kind: "bearing", bearing: 180, isCloseBy: true },
    ],
    [{ lat: -QIBLIH.lat, lon: QIBLIH.lon - 180 }, { kind: "antipode" }],
    [{ lat: -32.3, lon: -144.9 }, { kind: "antipode" }],
    [
      { lat: -27.6167, lon: -144.3333 },
      { kind: "bearing", isCloseBy: false },
    ],
  ])("from %j is %j", (place, way) => {
    expect(wayFrom(place)).toMatchObject(way);
  });

  it.each([
    [91, 0],
    [Number.NaN, 0],
    [0, Number.POSITIVE_INFINITY],
  ])("refuses %d, %d", (lat, lon) => {
    expect(() => qiblihFrom({ lat, lon })).toThrow(
      "not a latitude and longitude"
    );
  });

  it.skipIf(!hasReference)(
    "matches GeographicLib within 0.01° and 0.1 km",
    () => {
      const rows = referenceTable("qiblih.csv");
      expect(rows.length).toBeGreaterThan(100);
      for (const { numberOf, textOf } of rows) {
        const { bearing, distanceKm } = qiblihFrom({
          lat: numberOf("lat"),
          lon: numberOf("lon"),
        });
        expect(
          Math.abs(distanceKm - numberOf("distance_km")),
          textOf("place")
        ).toBeLessThan(0.1);
        if (textOf("bearing") === "") {
          expect(bearing, textOf("place")).toBeNull();
        } else {
          expect(
            Math.abs(
              turnBetween({
                from: bearing ?? Number.NaN,
                to: numberOf("bearing"),
              })
            ),
            textOf("place")
          ).toBeLessThan(0.01);
        }
      }
    }
  );
});

describe("angles", () => {
  it("turn the short way round, and never read 360", () => {
    assert(
      property(within(1000), within(1000), (from, to) => {
        const turn = turnBetween({ from, to });
        expect(Math.abs(turn)).toBeLessThanOrEqual(180);
        expect(Math.cos(((from + turn - to) * Math.PI) / 180)).toBeCloseTo(
          1,
          9
        );
      }),
      { seed: 19 }
    );
    expect([359.7, -0.2, 360].map(wholeBearing)).toEqual([0, 0, 0]);
    expect([355, 112, 340].map(compassPointOf)).toEqual([
      "north",
      "east-south-east",
      "north-north-west",
    ]);
  });
});
