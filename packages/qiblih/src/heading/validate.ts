import type { Step } from "./tracker";
import { GRAVITY, length, normalize, subtract, type Vector3 } from "./vector";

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
/** Some gyroscopes round rest to zeros, so zeros are believed until the field has moved by these µT. */
const STUCK_AFTER = 2;

const inRange = (vector: Vector3, range: number) =>
  length(vector) < range && normalize(vector) ? vector : null;

/** Replaces glitches with null, and a gyroscope that is stuck at zero too. */
export function createValidator() {
  let fieldAtFirstZero: Vector3 | null = null;
  let isStuck = false;
  return (sample: SensorSample): ValidSample => {
    const mag = inRange(sample.mag, RANGE.mag);
    const rate = sample.gyro ? length(sample.gyro) : Number.NaN;
    if (rate !== 0) {
      fieldAtFirstZero = null;
      isStuck = false;
    } else if (mag) {
      fieldAtFirstZero ??= mag;
      isStuck ||= length(subtract(mag, fieldAtFirstZero)) > STUCK_AFTER;
    }
    return {
      accel: inRange(sample.accel, RANGE.accel),
      mag,
      gyro: sample.gyro && rate < RANGE.gyro && !isStuck ? sample.gyro : null,
    };
  };
}
