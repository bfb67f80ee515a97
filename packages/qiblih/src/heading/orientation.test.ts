import { describe, expect, it } from "vitest";
import { readOrientation } from "./orientation";

const AUCKLAND = { declination: 20, inclination: -63, intensity: 54 };
const read = (
  { beta = 0, gamma = 0, screenAngle = 0, ...north },
  field = AUCKLAND
) => readOrientation({ beta, gamma, screenAngle, north }, field);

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
    expect(read(event)).toEqual({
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
