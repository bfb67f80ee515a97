import { describe, expect, it } from "vitest";
import { createGuide } from "./guidance";
import { checkBySun } from "./sun-check";

const trusted = (heading) => ({ heading, doubt: null });
const disturbed = (heading) => ({ heading, doubt: "interference" });
const follow = (bearing, readings) => readings.map(createGuide(bearing));

describe("guidance", () => {
  it("turns the short way round", () => {
    expect(
      follow(20, [340, 60].map(trusted)).map(({ guidance }) => guidance.turn)
    ).toEqual([40, -40]);
  });

  it("faces within 5°, lets go beyond 8°, and ticks once for each arrival", () => {
    const steps = follow(0, [6, 5, 7.9, 4, 352.1, 351, 354, 356].map(trusted));
    expect(steps.map(({ guidance }) => guidance.kind).join(" ")).toBe(
      "turn facing facing facing facing turn turn facing"
    );
    expect(steps.flatMap(({ tick }, at) => (tick ? [at] : []))).toEqual([1, 7]);
  });

  it("neither faces nor ticks while in doubt, nor again when a doubt passes", () => {
    const steps = follow(90, [
      disturbed(90),
      trusted(90),
      disturbed(130),
      trusted(91),
    ]);
    expect(steps.map(({ guidance, tick }) => [guidance.kind, tick])).toEqual([
      ["doubt", false],
      ["facing", true],
      ["doubt", false],
      ["facing", false],
    ]);
  });

  it("has nothing new to say about a trembling hand", () => {
    const steps = follow(100, [359.4, 359.6, 359.3, 359.9].map(trusted));
    expect(new Set(steps.map(({ guidance }) => guidance)).size).toBe(1);
  });
});

describe("the check by the sun", () => {
  it.each([
    [
      { azimuth: 350, altitude: 30 },
      { kind: "up", azimuth: 350, turn: 35 },
    ],
    [
      { azimuth: 120, altitude: 1 },
      { kind: "up", azimuth: 120, turn: -95 },
    ],
    [{ azimuth: 120, altitude: -1 }, { kind: "down" }],
    [{ azimuth: 120, altitude: 80 }, { kind: "overhead" }],
  ])("with the sun at %j is %j", (sun, check) => {
    expect(checkBySun({ bearing: 25, sun })).toEqual(check);
  });
});
