import { describe, expect, it } from "vitest";
import { createGuide } from "./guidance";
import { createHeadingFilter } from "./heading/filter";
import { checkBySky } from "./sky-check";
import { LONDON, turning } from "./test/scenes";
import { simulate } from "./test/simulator";

const trusted = (heading) => ({
  heading,
  doubt: null,
  margin: 7,
  turned: 0,
  learnsOffset: true,
});
const disturbed = (heading) => ({ ...trusted(heading), doubt: "interference" });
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
      ["slow-turn", false],
      ["facing", true],
      ["slow-turn", false],
      ["facing", false],
    ]);
  });

  it("has nothing new to say about a trembling hand", () => {
    const steps = follow(100, [359.4, 359.6, 359.3, 359.9].map(trusted));
    expect(
      new Set(steps.map(({ guidance }) => JSON.stringify(guidance))).size
    ).toBe(1);
  });
});

describe("the slow turn", () => {
  function play(scene) {
    const filter = createHeadingFilter(LONDON);
    const guide = createGuide(112);
    const all = simulate({
      field: LONDON,
      pose: turning([4, 12, 360]),
      seconds: 25,
      ...scene,
    }).map((sample) => guide(filter.update(sample), sample.t).guidance);
    return (t) => all[t * 50];
  }

  it("works on a magnet in the phone, and says so for a while", () => {
    const at = play({ offset: () => [5, 22, 0] });
    expect(at(3)).toEqual({ kind: "slow-turn", progress: 0, fault: null });
    expect(at(11)).toMatchObject({ kind: "turn", turnWorked: true });
    expect(at(24)).toMatchObject({
      turn: expect.closeTo(112, -1),
      turnWorked: false,
    });
  });

  it.each([
    [true, "room"],
    [false, "room-or-phone"],
  ])(
    "fails in a bent room (gyroscope: %s), and blames the %s",
    (gyroscope, fault) => {
      const at = play({ gyroscope, disturbance: () => [20, 10, 10] });
      expect(at(8)).toEqual({ kind: "slow-turn", progress: 0.5, fault: null });
      expect(at(24)).toMatchObject({ kind: "slow-turn", fault });
    }
  );

  it("is not completed by rocking to and fro", () => {
    const at = play({
      pose: (t) => ({ heading: 45 * Math.sin(t) }),
      disturbance: () => [20, 10, 10],
    });
    expect(at(24)).toEqual({ kind: "slow-turn", progress: 0.25, fault: null });
  });

  it("blames the room when the warning comes straight back", () => {
    const steps = follow(0, [
      disturbed(0),
      { ...trusted(90), turned: 90 },
      { ...disturbed(120), turned: 120 },
    ]);
    expect(steps.map(({ guidance }) => guidance)).toMatchObject([
      { fault: null },
      { turnWorked: true },
      { fault: "room" },
    ]);
  });
});

it.each([
  [30, 40, 1, { kind: "sun", azimuth: 350, turn: 35 }],
  [80, 40, 1, { kind: "sun-overhead" }],
  [-1, 40, 0.3, { kind: "moon", azimuth: 120, turn: -95 }],
  [-1, -5, 1, { kind: "dark" }],
  [-30, 85, 1, { kind: "dark" }],
  [-1, 6, 0.01, { kind: "dark" }],
])(
  "with the sun at %d° and the moon at %d°, %d lit, the check is %j",
  (sun, moon, illumination, check) => {
    expect(
      checkBySky({
        bearing: 25,
        sun: { azimuth: 350, altitude: sun },
        moon: { azimuth: 120, altitude: moon, illumination },
      })
    ).toEqual(check);
  }
);
