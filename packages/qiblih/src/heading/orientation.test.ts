import { describe, expect, it } from "vitest";
import { toBearing, toRadians } from "../angles";
import { turning } from "../test/scenes";
import { createOrientationReader } from "./orientation";

const AUCKLAND = { declination: 20, inclination: -63, intensity: 54 };
const read = (
  { beta = 0, gamma = 0, screenAngle = 0, ...north },
  field = AUCKLAND
) => createOrientationReader(field)({ beta, gamma, screenAngle, north, t: 0 });

describe("a browser's orientation", () => {
  it.each([
    ["flat", { alpha: 270 }],
    ["tilted and rolled", { alpha: 270, beta: 40, gamma: 30 }],
    [
      "upright, where alpha and gamma trade places",
      { alpha: 240, beta: 90, gamma: 30 },
    ],
    ["in landscape", { alpha: 0, screenAngle: 90 }],
    ["in the other landscape", { alpha: 180, screenAngle: 270 }],
    ["upright in landscape", { alpha: 0, gamma: -90, screenAngle: 90 }],
    ["in Safari", { compassHeading: 90, accuracy: 10, beta: 30 }],
    [
      "in Safari in landscape",
      { compassHeading: 0, accuracy: 10, screenAngle: 90 },
    ],
  ])("gives magnetic east plus the declination when %s", (_, event) => {
    expect(read(event)).toMatchObject({
      heading: expect.closeTo(110, 6),
      doubt: null,
    });
  });

  it.each([
    [{ compassHeading: -1, accuracy: 10 }, "no-reading"],
    [{ compassHeading: 10, accuracy: -1 }, "no-reading"],
    [{ alpha: Number.NaN }, "no-reading"],
    [{ alpha: 0, beta: Number.NaN }, "no-reading"],
    [{ compassHeading: 10, accuracy: 40 }, "interference"],
    [{ alpha: 0, beta: -88 }, "steep"],
  ])("doubts %j", (event, doubt) => {
    expect(read(event).doubt).toBe(doubt);
  });

  it("is doubted near a magnetic pole", () => {
    expect(read({ alpha: 0 }, { ...AUCKLAND, inclination: -88 }).doubt).toBe(
      "weak-field"
    );
  });
});

describe.each([
  ["Chrome", (heading) => ({ alpha: toBearing(-heading) })],
  [
    "Safari",
    (heading) => ({ compassHeading: toBearing(heading), accuracy: 10 }),
  ],
])("the compass of %s", (_, northOf) => {
  const truth = (t) => turning([1, 9, 360], [20, 28, 360])(t).heading;
  function doubts({ compass = truth, gyroscope = truth }) {
    const readNext = createOrientationReader(AUCKLAND);
    const all = Array.from({ length: 1500 }, (__, index) => {
      const t = index / 50;
      const relativeAlpha = toBearing(70 - gyroscope(t));
      return readNext({
        t,
        beta: 20,
        gamma: 0,
        screenAngle: 0,
        north: northOf(compass(t)),
        relativeAlpha,
      }).doubt;
    });
    return (from, to = 30) => [...new Set(all.slice(from * 50, to * 50))];
  }

  it("is doubted when it parts from the gyroscope, until a later turn agrees", () => {
    const span = doubts({
      compass: (t) =>
        truth(t) + (t < 15 ? 25 * Math.sin(toRadians(truth(t))) : 0),
    });
    expect(span(4, 20)).toEqual(["interference"]);
    expect(span(26)).toEqual([null]);
  });

  it("is doubted when it freezes in a turn", () => {
    expect(doubts({ compass: () => 0 })(2)).toEqual(["interference"]);
  });

  it.each([
    ["it lags", { compass: (t) => truth(t - 0.3) }],
    ["the gyroscope drifts", { gyroscope: (t) => truth(t) + 0.7 * t }],
    ["the gyroscope never moves", { gyroscope: () => 0 }],
  ])("is trusted though %s", (__, sensors) => {
    expect(doubts(sensors)(0)).toEqual([null]);
  });
});
