import type { Step } from "./tracker";
import {
  GRAVITY,
  length,
  lerp,
  normalize,
  subtract,
  type Vector3,
  ZERO,
} from "./vector";

/** Android's axes and signs: seconds, m/s² (+z when lying face up), µT and rad/s. */
export interface SensorSample {
  accel: Vector3;
  gyro?: Vector3;
  mag: Vector3;
  /** Degrees by which the device is turned anticlockwise under an upright page. */
  screenAngle?: number;
  t: number;
}

export type ValidSample = Pick<Step, "accel" | "mag" | "gyro">;

/** Past what the sensors can measure, a value is a glitch. */
const RANGE = { accel: 4 * GRAVITY, mag: 10_000, gyro: 35 };
/** µT. A still phone's field strays further than this only for a sample or two. */
const FIELD_NOISE = 2;
/** The field at rest is the mean of this many samples. */
const REST_SAMPLES = 10;

const inRange = (vector: Vector3, range: number) =>
  length(vector) < range && normalize(vector) ? vector : null;

/** Whether the field has ever moved by more than its noise: a cumulative sum test. */
function createMovementDetector() {
  let atRest = ZERO;
  let count = 0;
  let excess = 0;
  return (mag: Vector3 | null) => {
    if (mag && excess <= FIELD_NOISE) {
      count += 1;
      atRest = count <= REST_SAMPLES ? lerp(atRest, mag, 1 / count) : atRest;
      const distance = length(subtract(mag, atRest));
      excess = Math.max(0, excess + distance - FIELD_NOISE);
    }
    return excess > FIELD_NOISE;
  };
}

/** Replaces glitches with null, and a gyroscope that is stuck at zero too. */
export function createValidator() {
  let hasFieldMoved: ReturnType<typeof createMovementDetector> | null = null;
  return (sample: SensorSample): ValidSample => {
    const mag = inRange(sample.mag, RANGE.mag);
    const rate = sample.gyro ? length(sample.gyro) : Number.NaN;
    // Some gyroscopes round rest to zeros, so zeros are believed until the field moves.
    hasFieldMoved =
      rate === 0 ? (hasFieldMoved ?? createMovementDetector()) : null;
    const isStuck = hasFieldMoved?.(mag);
    return {
      accel: inRange(sample.accel, RANGE.accel),
      mag,
      gyro: sample.gyro && rate < RANGE.gyro && !isStuck ? sample.gyro : null,
    };
  };
}
