import { describe, expect, it } from "vitest";
import { toRadians } from "../angles";
import { hasReference } from "../test/reference";
import {
  jitterOf,
  loadTraces,
  scoreTraces,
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
      ["clean", 2.5, 8],
      ["tilted", 3.2, 8.5],
      ["disturbed", 6.9, 22],
    ])(
      "the %s group is within %d° (median) and %d° (p95)",
      (name, median, p95) => {
        const { ours } = scoreTraces(group(name));
        expect(ours.median).toBeLessThanOrEqual(median);
        expect(ours.p95).toBeLessThanOrEqual(p95);
      }
    );

    it("a clean room is trusted, and a disturbed one only when it is right", () => {
      expect(scoreTraces(group("clean")).trustedShare).toBeGreaterThanOrEqual(
        0.9
      );
      expect(
        scoreTraces(group("disturbed")).whenTrusted.p95
      ).toBeLessThanOrEqual(15);
    });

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
