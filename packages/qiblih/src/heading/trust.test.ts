import { describe, expect, it } from "vitest";
import {
  CAPE_TOWN,
  during,
  LONDON,
  offsetAt,
  run,
  SINGAPORE,
  turning,
} from "../test/scenes";

const directions = (size) =>
  Array.from({ length: 16 }, (_, index) => offsetAt(index, size));
const twoTurns = { pose: turning([1, 17, 720]), seconds: 27 };
/** Half a turn in a second and a half, gathering and losing speed. */
const aboutTurn = (t) =>
  90 - 90 * Math.cos(turning([2, 3.5, Math.PI])(t).heading);

describe("a magnet that the phone carries", () => {
  it.each([10, -10])(
    "is doubted until it is learnt, though %d µT sideways hardly alter the strength or dip",
    (sideways) => {
      const span = run({
        pose: turning([20, 22, 90]),
        offset: () => [sideways, 0, 0],
        seconds: 24,
      });
      expect(span(0.6, 20).doubts).toEqual(["unchecked"]);
      expect(span(0).worstTrusted).toBeLessThan(10);
      expect(span(23).doubts).toEqual([null]);
      expect(span(23).worst).toBeLessThan(4);
    }
  );

  it("stays doubted when the phone creeps round to where the dip looks right", () => {
    const scene = { pose: turning([2, 12, 30]), offset: () => [10, 0, 0] };
    expect(run({ ...scene, seconds: 12 })(0.6).doubts).toEqual(["unchecked"]);
  });

  it("is doubted, then learnt, though the gyroscope rounds rest to zeros", () => {
    const zeros = { gyro: [0, 0, 0] };
    const span = run(
      { pose: turning([10, 18, 360]), offset: () => [10, 0, 0], seconds: 28 },
      (samples) => during(0, 10, zeros)(during(18, 28, zeros)(samples))
    );
    expect(span(0.6, 10).doubts).toEqual(["unchecked"]);
    expect(span(12).doubts).toEqual([null]);
  });

  it.each([6, 12, 25, 50])(
    "is learnt in one turn at %d µT, wherever it points",
    (size) => {
      const spans = [LONDON, CAPE_TOWN, SINGAPORE].flatMap((field) =>
        directions(size).map((offset, seed) =>
          run({
            field,
            seed: seed + 1,
            pose: turning([1, 9, -360]),
            offset: () => offset,
            seconds: 12,
          })
        )
      );
      const ends = spans.map((span) => span(10));
      expect(Math.max(...ends.map(({ worst }) => worst))).toBeLessThan(4);
      const trusted = ends.filter(({ doubts }) =>
        doubts.every((doubt) => !doubt)
      );
      expect(trusted.length / ends.length).toBeGreaterThan(0.9);
    }
  );

  it.each([
    ["at 5 Hz", { rate: 5 }],
    ["with a biased gyroscope", { bias: 1 }],
    ["in a quick turn", { pose: turning([1, 4, 360]) }],
    ["in a very slow turn", { pose: turning([1, 25, 270]) }],
  ])("is learnt %s", (_, change) => {
    const end = run({ ...twoTurns, offset: () => [15, -12, 9], ...change })(26);
    expect(end.doubts).toEqual([null]);
    expect(end.worst).toBeLessThan(4);
  });

  it("is remembered across a gap in the samples", () => {
    const end = run({ ...twoTurns, offset: () => [15, -12, 0] }, (samples) =>
      samples.filter(({ t }) => t < 20 || t > 22)
    )(24);
    expect(end.doubts).toEqual([null]);
    expect(end.worst).toBeLessThan(3);
  });

  it("cannot mislead by the part that a level turn hid, once the phone is tipped", () => {
    const pose = (t) => ({
      ...twoTurns.pose(t),
      roll: turning([20, 21, 40])(t).heading,
    });
    const span = run({ ...twoTurns, pose, offset: () => [8, 5, 22] });
    expect(span(17).worstTrusted).toBeLessThan(5);
    expect(span(26).doubts).toEqual([null]);
  });

  it.each([
    ["taken off", (t) => (t < 20 ? [20, 10, 5] : null)],
    ["put on", (t) => (t < 20 ? null : [20, 10, 5])],
    ["put on sideways", (t) => (t < 20 ? null : [8, -1.5, 0])],
  ])("is learnt afresh when it is %s", (_, offset) => {
    const span = run({
      pose: turning([1, 17, 720], [30, 38, 360]),
      offset,
      seconds: 40,
    });
    expect(span(21, 30).doubts).toEqual(["interference"]);
    expect(span(17).worstTrusted).toBeLessThan(15);
    expect(span(38).doubts).toEqual([null]);
    expect(span(38).worst).toBeLessThan(3);
  });

  it.each([10, 25])(
    "of %d µT leaves a phone with no gyroscope in doubt, wherever it stops",
    (size) => {
      const ends = directions(size).map((offset) =>
        run({ ...twoTurns, gyroscope: false, offset: () => offset })(26)
      );
      expect(
        Math.max(...ends.map(({ worstTrusted }) => worstTrusted))
      ).toBeLessThan(15);
    }
  );
});

describe("a room", () => {
  it("that bends the field evenly is not mistaken for the phone's magnet", () => {
    const span = run({ ...twoTurns, disturbance: () => [12, -3, 18] });
    expect(span(0).doubts).toEqual(["interference"]);
  });

  it.each([true, false])(
    "that raised a doubt in a turn is doubted until a later turn agrees (gyroscope: %s)",
    (gyroscope) => {
      const span = run({
        gyroscope,
        pose: turning([1, 5, 180], [15, 20, 225]),
        disturbance: (t) => [0, 0, 30 * Math.max(0, 1 - Math.abs(t - 4))],
        seconds: 22,
      });
      expect(span(5, 15).doubts).toEqual(["interference"]);
      expect(span(21).doubts).toEqual([null]);
    }
  );

  it("that is clean stays trusted when a brisk turn flings the phone", () => {
    const span = run({ pose: turning([2, 4, 240]), reach: 0.3, seconds: 8 })(1);
    expect(span.doubts).toEqual([null]);
    expect(span.worst).toBeLessThan(4);
  });

  it.each([LONDON, CAPE_TOWN, SINGAPORE])(
    "is not blamed for a brisk turn with no gyroscope, at a dip of $inclination°",
    (field) => {
      for (let start = 0; start < 360; start += 45) {
        const span = run({
          field,
          gyroscope: false,
          pose: (t) => ({ heading: start + aboutTurn(t) }),
          reach: 0.3,
          seconds: 8,
        });
        expect(span(0).doubts).not.toContain("interference");
        expect(span(5).doubts).toEqual([null]);
        expect(span(5).worst).toBeLessThan(5);
      }
    }
  );
});

describe("a stale heading is not trusted", () => {
  const scene = { pose: turning([3, 6, 120]), seconds: 10 };

  it("while the timestamps are frozen", () => {
    const span = run(scene, during(3, 10, { t: 3 }));
    expect(span(0).worstTrusted).toBeLessThan(3);
  });

  it("when frozen timestamps carry on from where they stopped", () => {
    const paused = (samples) =>
      samples.map((sample) => ({
        ...sample,
        t: Math.min(sample.t, Math.max(3, sample.t - 3)),
      }));
    const span = run(scene, paused);
    expect(span(0).worstTrusted).toBeLessThan(3);
    expect(span(4).doubts).toEqual([null]);
  });

  it.each([
    ["gives zeros from the start", 0],
    ["falls to zeros", 2],
  ])("when the gyroscope %s", (_, from) => {
    const span = run(scene, during(from, 10, { gyro: [0, 0, 0] }));
    expect(span(8).doubts).toEqual([null]);
    expect(span(0).doubts).not.toContain("interference");
    expect(span(0).worstTrusted).toBeLessThan(15);
  });

  it.each([
    ["magnetometer", { mag: [-0.4, 19.6, -45] }],
    ["gyroscope", { gyro: [0.001, 0, 0.001] }],
  ])("half a second into a turn that a stuck %s misses", (_, stuck) => {
    const span = run(scene, during(2, 10, stuck));
    expect(span(3.5).doubts).not.toContain(null);
  });
});
