import { toRadians } from "../angles";
import type { EarthField } from "../earth-field";
import { turnAbout } from "./attitude";
import { smoothingFactor, warmUpFactor } from "./smoothing";
import { lerp, normalize, type Vector3 } from "./vector";

/** Degrees a second, smoothed. A slower turn gives a phone in the hand at most 1° of false tilt. */
const BRISK = { rate: 45, seconds: 0.2 };
/** Degrees a second at which a hand rocks. Where the field is steep, that looks like a much faster turn. */
const ROCKING = 10;
/** Smoothed gravity has recovered this long after a turn. */
const RECOVERY_SECONDS = 1;

interface Sensed {
  field: Vector3;
  up: Vector3;
}

/**
 * A brisk turn flings the phone, which an accelerometer takes for tilt. This gives the way
 * that was up a moment ago, and holds it through such a turn.
 */
export function createTiltBeforeTurn(start: Sensed, expected: EarthField) {
  const briskRate =
    BRISK.rate + ROCKING * Math.abs(Math.tan(toRadians(expected.inclination)));
  let { up: before, field: lastField } = start;
  let rate = 0;
  let briskAt = Number.NEGATIVE_INFINITY;
  return ({ up, field }: Sensed, time: { dt: number; age: number }) => {
    // Not the heading's own rate, in which the false tilt can cancel the turn.
    const latest = turnAbout(before, { from: lastField, to: field }) / time.dt;
    lastField = field;
    rate += (latest - rate) * smoothingFactor(time.dt, BRISK.seconds);
    if (Math.abs(rate) > briskRate) {
      briskAt = time.age;
    }
    const isFlung = time.age - briskAt < RECOVERY_SECONDS;
    if (!isFlung) {
      const factor = warmUpFactor(time, RECOVERY_SECONDS);
      before = normalize(lerp(before, up, factor)) ?? up;
    }
    return { upBefore: before, isFlung };
  };
}
