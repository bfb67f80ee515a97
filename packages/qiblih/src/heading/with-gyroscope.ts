import { toDegrees, toRadians } from "../angles";
import { horizontalIntensity } from "../earth-field";
import { type Attitude, rotateNorth } from "./attitude";
import {
  createMismatchMemory,
  JUMP,
  MAX_MISMATCH,
  mismatchOf,
} from "./field-mismatch";
import {
  type LevelField,
  lerpField,
  levelAngle,
  toLevelField,
  withoutOffset,
} from "./level-field";
import { createLevelFrame, type Motion } from "./level-frame";
import { multiplyTransposed } from "./matrix";
import { createNorthFilter } from "./north-filter";
import { warmUpFactor } from "./smoothing";
import { createSuspectedOffset } from "./suspected-offset";
import type { Step, Tracker, TrackerContext } from "./tracker";
import { length, subtract, type Vector3 } from "./vector";

/** The first removes the sensor's noise; a field that differs from the second is changing. */
const SMOOTHING_SECONDS = { fast: 0.2, slow: 1 };
/** The mismatch at which the user is warned. */
const DISTURBED = 1.3;
/** Degrees of turning in agreement with the gyroscope that end a doubt. */
const CLEARING_TURN = 45;
/** µT by which a good room alters the vertical field. */
const ROOM_VERTICAL = 2.5;
/** The bend that averaging cannot remove, as a fraction of the Earth's field for a mismatch of 1. */
const UNSEEN_BEND = 0.07;

/** The gyroscope carries the attitude; gravity corrects its tilt, and the field only its north. */
export function trackWithGyroscope(
  start: { attitude: Attitude; gyro: Vector3; mag: Vector3 },
  { expected, learner, turns }: TrackerContext
): Tracker {
  const horizontal = horizontalIntensity(expected);
  const vertical =
    -expected.intensity * Math.sin(toRadians(expected.inclination));
  const level = createLevelFrame(start);
  const recentMismatch = createMismatchMemory();
  const suspectedOffset = createSuspectedOffset(expected);
  let fast = toLevelField(start.mag, start.attitude);
  let slow = fast;
  const north = createNorthFilter(fast, expected);

  /** Excuses as much of a vertical error as the phone's own magnet may account for. */
  function roomMismatch(field: Vector3, up: Vector3, change = 0) {
    const roomShare = 1 / (1 + learner.hiddenVariance(up) / ROOM_VERTICAL ** 2);
    const z = vertical + (field[2] - vertical) * roomShare;
    return mismatchOf([field[0], field[1], z], expected, change);
  }

  function measureMismatch(reading: LevelField, up: Vector3, step: Step) {
    const offset = learner.offset();
    const jump = subtract(
      withoutOffset(reading, offset),
      withoutOffset(fast, offset)
    );
    if (length(jump) > JUMP) {
      fast = reading;
      slow = reading;
      return MAX_MISMATCH;
    }
    fast = lerpField(fast, reading, warmUpFactor(step, SMOOTHING_SECONDS.fast));
    slow = lerpField(slow, reading, warmUpFactor(step, SMOOTHING_SECONDS.slow));
    const field = withoutOffset(fast, offset);
    const change = length(subtract(field, withoutOffset(slow, offset)));
    return roomMismatch(field, up, change);
  }

  /** Returns whether the field is disturbed. */
  function readField(mag: Vector3, motion: Motion, step: Step) {
    const reading = toLevelField(mag, motion.frame);
    if (learner.add(reading, step)) {
      north.restart(reading);
    }
    const now = measureMismatch(reading, motion.frame.up, step);
    const recent = recentMismatch(now, step.dt);
    const { contradicts, hasConceded, biasCorrection } = north.update({
      reading: fast,
      offset: learner.offset(),
      mismatch: { now, recent },
      motion,
    });
    level.correctBias(biasCorrection);
    if (hasConceded) {
      // A new magnet would look just the same, and only a turn can tell.
      learner.reset();
    }
    const isWrongInTurn =
      (contradicts || now > DISTURBED) &&
      (turns.isTurning() || turns.isInDoubt());
    if (hasConceded || isWrongInTurn) {
      turns.doubtUntilTurned(CLEARING_TURN);
    }
    return contradicts || recent > DISTURBED;
  }

  return (step) => {
    const motion = level.update(step);
    turns.turn(toDegrees(motion.turn), step.dt);
    north.predict(motion.drift);
    const isDisturbed = step.mag !== null && readField(step.mag, motion, step);

    const mean = north.mean();
    const field = withoutOffset(mean, learner.offset());
    const angle = levelAngle([0, 1, 0], field);
    const sideways = multiplyTransposed(mean.rotation, [
      Math.cos(angle),
      Math.sin(angle),
      0,
    ]);
    const suspected = suspectedOffset(slow.field, {
      turned: turns.turned(),
      age: step.age,
    });
    const bend =
      UNSEEN_BEND * expected.intensity * roomMismatch(field, motion.frame.up);
    return {
      attitude: rotateNorth(motion.frame, angle),
      isDisturbed,
      offsetDeviation: learner.deviation(sideways, suspected) / horizontal,
      roomDeviation: Math.hypot(north.deviation(), bend / horizontal),
    };
  };
}
