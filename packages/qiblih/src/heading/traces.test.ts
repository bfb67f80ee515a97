import { describe, expect, it } from "vitest";
import { toRadians } from "../angles";
import { hasReference } from "../test/reference";
import {
  afterSweep,
  jitterOf,
  loadTraces,
  openingsOf,
  scoreTraces,
  withOffset,
  withoutGyroscope,
} from "../test/traces";

describe.skipIf(!hasReference)(
  "on recordings from real phones",
  { timeout: 30_000 },
  () => {
    const traces = hasReference ? loadTraces() : [];
    const group = (name) => traces.filter((trace) => trace.group === name);
    const altered = (name, change) =>
      group(name).map((trace) => ({
        ...trace,
        samples: change(trace.samples),
      }));

    it.each([
      ["clean", 0.75],
      ["tilted", 0.8],
      ["disturbed", 0.5],
    ])(
      "on the held-out %s walk, p95 is within %d of the phone's own",
      (name, ratio) => {
        const { ours, phone } = scoreTraces(
          group(name).filter(({ isHeldOut }) => isHeldOut)
        );
        expect(ours.p95 / phone.p95).toBeLessThanOrEqual(ratio);
      }
    );

    it.each([
      ["clean", 8],
      ["tilted", 8.5],
      ["disturbed", 22],
    ])("the whole %s group is within %d° at p95", (name, p95) => {
      expect(scoreTraces(group(name)).ours.p95).toBeLessThanOrEqual(p95);
    });

    it("an opening in a clean room is trusted, and its wedge holds the truth", () => {
      const { trusted, inWedge } = scoreTraces(
        group("clean").flatMap(openingsOf)
      );
      expect(trusted).toBeGreaterThanOrEqual(80);
      expect(inWedge).toBeGreaterThanOrEqual(90);
    });

    it.each([
      ["with 6 µT in the phone", "clean", withOffset(6), 4],
      ["with 12 µT in the phone", "clean", withOffset(12), 4],
      ["in a disturbed room", "disturbed", (trace) => trace, 0.7],
      [
        "in a disturbed room with no gyroscope",
        "disturbed",
        withoutGyroscope,
        3,
      ],
    ])("an opening %s is seldom sure and wrong", (_, name, change, limit) => {
      const { sureAndWrong } = scoreTraces(
        group(name).flatMap(openingsOf).map(change)
      );
      expect(sureAndWrong).toBeLessThanOrEqual(limit);
    });

    it.each([6, 12, 25])(
      "%d µT in the phone are learnt in a sweep of 270°",
      (size) => {
        const { ours, trusted } = scoreTraces(
          group("clean").map(afterSweep).map(withOffset(size))
        );
        expect(ours.p95).toBeLessThanOrEqual(9);
        expect(trusted).toBeGreaterThanOrEqual(85);
      }
    );

    it("a phone with no gyroscope is within 4.5° and 15°", () => {
      const { ours } = scoreTraces(group("clean").map(withoutGyroscope));
      expect(ours.median).toBeLessThanOrEqual(4.5);
      expect(ours.p95).toBeLessThanOrEqual(15);
    });

    it("the heading holds still at rest", () => {
      const still = [
        ...group("rest"),
        ...group("sway"),
        ...group("rest").map(withoutGyroscope),
      ];
      expect(still).toHaveLength(4);
      expect(Math.max(...still.map(jitterOf))).toBeLessThanOrEqual(0.3);
    });

    const biased = (by) => (samples) =>
      samples.map((sample) => ({
        ...sample,
        gyro: sample.gyro.map((rate) => rate + toRadians(by)),
      }));
    it.each([
      ["started half-way", (samples) => samples.slice(1500), 3, 9],
      [
        "thinned to 5 Hz",
        (samples) => samples.filter((_, at) => at % 10 === 0),
        3.5,
        10,
      ],
      [
        "with a gap every ten seconds",
        (samples) => samples.filter(({ t }) => t % 10 < 9),
        4,
        12,
      ],
      ["with 1°/s more bias", biased(1), 5, 13],
      ["with 1°/s less bias", biased(-1), 5, 13],
    ])("the clean group holds up when %s", (_, change, median, p95) => {
      const { ours } = scoreTraces(altered("clean", change));
      expect(ours.median).toBeLessThanOrEqual(median);
      expect(ours.p95).toBeLessThanOrEqual(p95);
    });
  }
);
