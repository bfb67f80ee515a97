import { toRadians } from "../angles";
import { type Attitude, attitudeFrom, turnAbout } from "./attitude";
import {
  createMismatchMemory,
  JUMP,
  MAX_MISMATCH,
  mismatchOf,
} from "./field-mismatch";
import { toLevelField } from "./level-field";
import { createAdaptiveSmoother, warmUpFactor } from "./smoothing";
import { createTiltBeforeTurn } from "./tilt-before-turn";
import type { Tracker, TrackerContext } from "./tracker";
import { GRAVITY, length, normalize, subtract, type Vector3 } from "./vector";

/** Gravity is muddied by every step; the field only by the sensor's own noise. */
const GRAVITY_SMOOTHING = { seconds: 0.5, deadband: 0.04 };
const FIELD_SMOOTHING = { seconds: 2, deadband: 0.003 };
/** Stricter than with a gyroscope, since every bend goes straight into the heading. */
const MISMATCH = { warns: 0.8, lasts: 1 };
/** It takes this long to average out a stride, and until then the dip may mislead. */
const STRIDE_SECONDS = 1;
/** Degrees. An offset shows in the field's strength and dip somewhere in any half turn. */
const CLEARING_TURN = 180;
/** µT a second: no turn moves the field faster. */
const MAX_FIELD_RATE = 100;
/** The sideways stray field to expect, as a fraction of the Earth's. Shaking, in g, acts like one. */
const STRAY = { least: 0.01, perMismatch: 0.05, perShake: 0.2 };

/** A tilt-compensated compass. It can neither learn an offset nor ride through a disturbance, only warn. */
export function trackWithoutGyroscope(
  start: { attitude: Attitude; accel: Vector3; mag: Vector3 },
  { expected, learner, turns }: TrackerContext
): Tracker {
  const offset = learner.offset();
  const smoothGravity = createAdaptiveSmoother({
    start: start.accel,
    ...GRAVITY_SMOOTHING,
  });
  let smoothField = createAdaptiveSmoother({
    start: start.mag,
    ...FIELD_SMOOTHING,
  });
  const recentMismatch = createMismatchMemory();
  const tiltBeforeTurn = createTiltBeforeTurn(
    {
      up: start.attitude.up,
      field: subtract(start.mag, offset),
    },
    expected
  );
  let { attitude } = start;
  let lastMag = start.mag;
  let meanStrength = 0;
  let shake = 0;

  /** What earlier turns showed no longer holds once a magnet has come or gone. */
  function restartOnJump(mag: Vector3, dt: number) {
    if (length(subtract(mag, lastMag)) > JUMP + MAX_FIELD_RATE * dt) {
      smoothField = createAdaptiveSmoother({ start: mag, ...FIELD_SMOOTHING });
      meanStrength = length(subtract(mag, offset));
      recentMismatch(MAX_MISMATCH, dt);
      turns.clearDoubt();
    }
    lastMag = mag;
  }

  return (step) => {
    restartOnJump(step.mag ?? lastMag, step.dt);
    const gravity = smoothGravity(step.accel, step);
    const factor = warmUpFactor(step, STRIDE_SECONDS);
    shake +=
      (length(subtract(step.accel ?? gravity, gravity)) / GRAVITY - shake) *
      factor;
    const up = normalize(gravity) ?? attitude.up;
    const mag = subtract(smoothField(step.mag, step), offset);
    const lastNorth = attitude.north;
    attitude = attitudeFrom({ up, field: mag }) ?? attitude;
    turns.turn(turnAbout(up, { from: lastNorth, to: attitude.north }), step.dt);
    const { upBefore, isFlung } = tiltBeforeTurn({ up, field: mag }, step);
    const unflung = attitudeFrom({ up: upBefore, field: mag }) ?? attitude;

    meanStrength += (length(mag) - meanStrength) * factor;
    const change = length(mag) - meanStrength;
    const mismatchAt = (held: Attitude) =>
      mismatchOf(toLevelField(mag, held).field, expected, change);
    const now = Math.min(mismatchAt(attitude), mismatchAt(unflung));
    const mismatch =
      step.age < STRIDE_SECONDS ? now : recentMismatch(now, step.dt);
    const isDisturbed = mismatch > MISMATCH.warns;
    if (
      step.age > STRIDE_SECONDS &&
      now > MISMATCH.lasts &&
      (turns.isTurning() || turns.isInDoubt())
    ) {
      turns.doubtUntilTurned(CLEARING_TURN);
    }
    const fling = turnAbout(up, { from: unflung.north, to: attitude.north });
    const stray =
      STRAY.least + STRAY.perMismatch * mismatch + STRAY.perShake * shake;
    return {
      attitude,
      isDisturbed,
      isFlung,
      offsetDeviation: 0,
      roomDeviation: Math.hypot(
        stray / Math.cos(toRadians(expected.inclination)),
        isFlung ? toRadians(fling) : 0
      ),
    };
  };
}
