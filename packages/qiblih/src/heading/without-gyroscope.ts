import type { EarthField } from "../earth-field";
import { type Attitude, attitudeFrom } from "./attitude";
import { DISTURBED, watchMismatch } from "./field-mismatch";
import { createFollower } from "./smoothing";
import type { Tracker } from "./tracker";
import { direction, type Vector3 } from "./vector";

/** Gravity is muddied by every step; the field only by the sensor's own noise. */
const GRAVITY_SMOOTHING = { seconds: 0.5, play: 0.04 };
const FIELD_SMOOTHING = { seconds: 2, play: 0.003 };

/** A tilt-compensated compass. It has nothing to ride on through a disturbance, and can only warn. */
export function trackWithoutGyroscope(start: {
  attitude: Attitude;
  accel: Vector3;
  mag: Vector3;
  expected: EarthField;
}): Tracker {
  const followGravity = createFollower({
    start: start.accel,
    ...GRAVITY_SMOOTHING,
  });
  const followField = createFollower({ start: start.mag, ...FIELD_SMOOTHING });
  const mismatchOf = watchMismatch(start.expected);
  let { attitude } = start;

  return (step) => {
    const up = direction(followGravity(step.accel, step)) ?? attitude.up;
    const field = followField(step.mag, step);
    attitude = attitudeFrom({ up, field }) ?? attitude;
    return {
      attitude,
      disturbed: mismatchOf({ mag: field, up, dt: step.dt }) >= DISTURBED,
      unsure: false,
    };
  };
}
