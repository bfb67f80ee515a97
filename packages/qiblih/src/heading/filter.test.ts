import {
  array,
  assert,
  constantFrom,
  double,
  integer,
  oneof,
  option,
  property,
  record,
  tuple,
} from "fast-check";
import { describe, expect, it } from "vitest";
import { CAPE_TOWN, during, LONDON, run, SINGAPORE } from "../test/scenes";
import { simulate } from "../test/simulator";
import { createHeadingFilter } from "./filter";

const AUCKLAND = { declination: 20.3, inclination: -62.8, intensity: 53.9 };
const ANCHORAGE = { declination: 13.9, inclination: 74.2, intensity: 55 };
const TROMSO = { declination: 11, inclination: 78.4, intensity: 53.9 };
const SEEDED = { seed: 19, numRuns: 60 };
const NOTHING = [0, 0, 0];
const BROKEN = [Number.NaN, 1, Number.POSITIVE_INFINITY];

const still = () => ({ heading: 100, pitch: 10 });
const looking = (t) => ({
  heading: 40 * Math.sin(t / 2),
  pitch: 20 + 5 * Math.sin(2 * t),
  roll: 5 * Math.cos(t),
});
const magnet =
  (from, to, stray = [60, 0, 30]) =>
  (t) =>
    t >= from && t < to ? stray : null;

describe.each([
  ["with a gyroscope", true],
  ["without a gyroscope", false],
])("the heading %s", (_, gyroscope) => {
  it("is the top edge's true heading at any tilt, in either hemisphere", () => {
    const poses = record({
      heading: integer({ min: 0, max: 359 }),
      pitch: integer({ min: -70, max: 60 }),
      roll: integer({ min: -85, max: 85 }),
    });
    assert(
      property(
        poses,
        constantFrom(LONDON, CAPE_TOWN, AUCKLAND, SINGAPORE),
        (pose, field) => {
          const span = run({
            field,
            gyroscope,
            noise: 0,
            pose: () => pose,
            seconds: 1,
          });
          expect(span(0).worst).toBeLessThan(0.01);
          expect(span(0.6).doubts).toEqual([null]);
        }
      ),
      SEEDED
    );
  });

  it.each([5, 20, 50, 100])("follows a turn through north at %d Hz", (rate) => {
    const span = run({ gyroscope, rate, pose: looking, seconds: 20 })(2);
    expect(span.worst).toBeLessThan(gyroscope ? 2 : 10);
    expect(span.doubts).toEqual([null]);
  });

  it("does not flip as the phone is raised to the sky and beyond", () => {
    const pose = (t) => ({
      heading: 90,
      pitch: Math.min(130, Math.max(0, (t - 2) * 20)),
    });
    expect(run({ gyroscope, pose, seconds: 10 })(2).worst).toBeLessThan(
      gyroscope ? 2 : 15
    );
  });

  it("is doubted when the phone points at the floor", () => {
    const pose = () => ({ heading: 0, pitch: -85 });
    expect(run({ gyroscope, pose, seconds: 2 })(1).doubts).toEqual(["steep"]);
  });

  it("is doubted between the top edge and the back when they point different ways", () => {
    const held = (roll) =>
      run({
        gyroscope,
        pose: () => ({ heading: 0, pitch: 66, roll }),
        seconds: 2,
      })(1).doubts;
    expect(held(10)).toEqual([null]);
    expect(held(80)).toEqual(["steep"]);
  });

  it("is doubted while the field's strength changes, even within bounds", () => {
    const pulsing = (samples) =>
      samples.map((sample) => ({
        ...sample,
        mag: sample.mag.map((part) => part * (sample.t % 2 < 1 ? 0.8 : 1.2)),
      }));
    expect(
      run({ gyroscope, pose: still, seconds: 6 }, pulsing)(2).doubts
    ).toEqual(["interference"]);
  });

  it.each([LONDON, CAPE_TOWN, SINGAPORE, ANCHORAGE, TROMSO])(
    "is trusted within 3 s of a magnet's removal at a dip of $inclination°",
    (field) => {
      const span = run({
        field,
        gyroscope,
        pose: looking,
        disturbance: magnet(0, 5),
        seconds: 10,
      });
      expect(span(8).doubts).toEqual([null]);
      expect(span(8).worst).toBeLessThan(gyroscope ? 4 : 20);
    }
  );

  it("is doubted beside a magnet, and right within 3 s of leaving it", () => {
    const span = run({
      gyroscope,
      pose: still,
      disturbance: magnet(0, 5, [130, 0, 0]),
      seconds: 12,
    });
    expect(span(0, 5).doubts).toEqual(["interference"]);
    expect(span(8).doubts).toEqual([null]);
    expect(span(8).worst).toBeLessThan(2);
  });

  it.each([
    ["too strong", { intensity: 49.1 * 1.35 }],
    ["too weak", { intensity: 49.1 * 0.6 }],
    ["too shallow", { inclination: 50 }],
    ["upside down, as from a wrong sign", { inclination: -66.5 }],
  ])("is doubted in a field that is %s", (_name, change) => {
    const found = simulate({
      field: { ...LONDON, ...change },
      gyroscope,
      pose: still,
      seconds: 3,
    });
    expect(run({ pose: still, seconds: 3 }, () => found)(0).doubts).toEqual([
      "interference",
    ]);
  });

  it("is never trusted near a magnetic pole", () => {
    const field = { declination: -15, inclination: 87.2, intensity: 57.3 };
    expect(
      run({ field, gyroscope, pose: still, seconds: 3 })(0).doubts
    ).toEqual(["weak-field"]);
  });

  it("starts afresh after a gap in which the phone was turned", () => {
    const pose = (t) => ({ heading: t < 4 ? 10 : 200 });
    const span = run({ gyroscope, pose, seconds: 8 }, (samples) =>
      samples.filter(({ t }) => t < 3 || t >= 5)
    );
    expect(span(5, 5.4).doubts).toEqual(["settling"]);
    expect(span(5.6).worst).toBeLessThan(2);
  });

  it.each([
    ["a field of zeros", { mag: NOTHING }],
    ["a field of NaN", { mag: BROKEN }],
    ["gravity of zeros", { accel: NOTHING }],
    ["gravity of NaN", { accel: BROKEN }],
  ])(
    "is doubted in %s, withdrawn after 2 s, and comes back",
    (_name, change) => {
      const span = run(
        { gyroscope, pose: still, seconds: 9 },
        during(3, 7, change)
      );
      expect(span(3, 7).doubts).toEqual(["settling", "no-reading"]);
      expect(new Set(span(5.1, 7).headings)).toEqual(new Set([null]));
      expect(span(8).doubts).toEqual([null]);
      expect(span(8).worst).toBeLessThan(2);
    }
  );
});

describe("the gyroscope", () => {
  it.each([LONDON, CAPE_TOWN])("may be biased by 1°/s", (field) => {
    expect(
      run({ field, bias: 1, pose: looking, seconds: 30 })(2).worst
    ).toBeLessThan(4);
    expect(
      run({ field, bias: 1, pose: still, seconds: 30 })(2).worst
    ).toBeLessThan(1);
  });

  it("carries the heading through a disturbance", () => {
    const span = run({
      pose: looking,
      disturbance: magnet(5, 15),
      seconds: 20,
    });
    expect(span(5, 15).doubts).toEqual(["interference"]);
    expect(span(2).worst).toBeLessThan(2);
  });

  it.each([10, 60])(
    "gives way within 3 s after drifting for %d s",
    (lasting) => {
      const span = run({
        bias: 1,
        pose: looking,
        disturbance: magnet(1, 1 + lasting),
        seconds: lasting + 8,
      });
      expect(span(lasting + 4).worst).toBeLessThan(4);
      expect(span(lasting + 4).doubts).toEqual([null]);
    }
  );

  it("exposes a field that swings but keeps its strength and dip", () => {
    const swung = magnet(5, 6, [19.2, -20, 0]);
    const span = run({ pose: still, disturbance: swung, seconds: 10 });
    expect(span(5.2, 6).doubts).toEqual(["interference"]);
    expect(span(9).worst).toBeLessThan(2);
  });

  it("does not vouch for a north that it took from a doubtful field", () => {
    // Bent 30° sideways and 10° in dip: not quite enough for a warning of its own.
    const bent = { ...LONDON, declination: 31.2, inclination: 56.5 };
    const found = simulate({
      field: bent,
      noise: 0.2,
      pose: still,
      seconds: 10,
    });
    const span = run({ pose: still, seconds: 10 }, () => found);
    expect(span(0, 2.9).doubts).toEqual(["settling"]);
    expect(span(3).doubts).toEqual(["interference"]);
  });

  it.each([undefined, BROKEN])("may drop out and return", (gyro) => {
    const span = run({ pose: looking, seconds: 12 }, during(4, 8, { gyro }));
    expect(span(2).worst).toBeLessThan(10);
    expect(span(9).worst).toBeLessThan(2);
  });
});

describe("the filter", () => {
  it("gives a heading from 0 to 360 or none, whatever it is fed, and then recovers", () => {
    const number = oneof(
      double(),
      double({ min: -60, max: 60 }),
      constantFrom(0, 9.8)
    );
    const vector = tuple(number, number, number);
    const junk = record({
      t: oneof(double(), double({ min: -0.5, max: 0 })),
      accel: vector,
      mag: vector,
      gyro: option(vector, { nil: undefined }),
    });
    const good = simulate({ field: LONDON, pose: still, rate: 20, seconds: 5 });
    assert(
      property(array(junk, { maxLength: 30 }), (samples) => {
        const filter = createHeadingFilter(LONDON);
        const results = [...samples, ...good].map((sample) =>
          filter.update(sample)
        );
        const isSound = ({ heading, trusted }) =>
          heading === null ? !trusted : heading >= 0 && heading < 360;
        expect(results.every(isSound)).toBe(true);
        expect(results.at(-1)).toMatchObject({
          heading: expect.closeTo(100, -1),
          trusted: true,
        });
      }),
      { ...SEEDED, numRuns: 300 }
    );
  });
});
