import { toRadians } from "../angles";
import type { EarthField } from "../earth-field";
import {
  type Attitude,
  rotateAttitude,
  swingNorth,
  swingTowards,
} from "./attitude";
import { DISTURBED, watchMismatch } from "./field-mismatch";
import { createNorthVariance } from "./north-variance";
import { openingShareOf, shareOf } from "./smoothing";
import { watchStillness } from "./stillness";
import type { Step, Tracker } from "./tracker";
import {
  addScaled,
  cross,
  GRAVITY,
  length,
  mix,
  scale,
  type Vector3,
  ZERO,
} from "./vector";

/** Short, so that a gyroscope's bias cannot tip the horizon. */
const TILT_SECONDS = 0.15;
/** A turn flings the phone outwards by the square of its rate, which feels like tilt. */
const BRISK_TURN = toRadians(60);
/** The stray field to expect, as a share of the Earth's. */
const STRAY = { least: 0.006, perMismatch: 0.085 };
/** A steep power: past a mismatch of 1 the field is all but ignored. */
const CUT_OFF = 16;
/** How much of a change in rate may hide between two samples; it matters at 5 Hz. */
const UNSEEN_SHARE = 0.1;
/** A field that swings this far while the phone does not is disturbed, however right it looks. */
const WIDEST_DISAGREEMENT = toRadians(20);
const DISAGREEMENT_SECONDS = 0.3;
/** North is vouched for while twice its deviation is within 15°. */
const WIDEST_DEVIATION = toRadians(7.5);
/** A field this good that keeps contradicting the gyroscope wins outright. */
const GOOD_MATCH = 0.3;
const CONCEDE_AFTER_SECONDS = 1.5;

/**
 * The error to expect of the field's north, in radians. The stray field that shows in
 * strength and dip hints at the sideways part, which does not show.
 */
function spreadOf(mismatch: number, { inclination }: EarthField) {
  const stray =
    STRAY.least + STRAY.perMismatch * (mismatch + mismatch ** CUT_OFF);
  return stray / Math.cos(toRadians(inclination));
}

/** The gyroscope carries the attitude; gravity corrects its tilt, and the field only its north. */
export function trackWithGyroscope(start: {
  attitude: Attitude;
  gyro: Vector3;
  expected: EarthField;
}): Tracker {
  const variance = createNorthVariance();
  const mismatchOf = watchMismatch(start.expected);
  const biasAtRest = watchStillness(start.gyro);
  let { attitude, gyro: lastGyro } = start;
  let bias = ZERO;
  let disagreement = 0;
  let contradictedFor = 0;

  function turn(step: Step) {
    const { dt } = step;
    const gyro = step.gyro ?? lastGyro;
    const resting = biasAtRest(gyro, step);
    if (resting) {
      bias = resting;
      variance.rest(dt);
    } else {
      const change = length(addScaled(gyro, lastGyro, -1));
      variance.move({ dt, unseen: UNSEEN_SHARE * change * dt });
    }
    const rate = addScaled(mix(lastGyro, gyro, 0.5), bias, -1);
    attitude = rotateAttitude(attitude, scale(rate, -dt));
    lastGyro = gyro;
  }

  function findNorth({
    mag,
    mismatch,
    dt,
  }: {
    mag: Vector3;
    mismatch: number;
    dt: number;
  }) {
    const error = swingTowards(attitude, mag);
    const spread = spreadOf(mismatch, start.expected);
    disagreement += (error - disagreement) * shareOf(dt, DISAGREEMENT_SECONDS);
    const contradicted =
      mismatch < GOOD_MATCH && Math.abs(disagreement) > spread;
    contradictedFor = contradicted ? contradictedFor + dt : 0;
    if (contradictedFor > CONCEDE_AFTER_SECONDS) {
      attitude = swingNorth(attitude, error);
      variance.restart(spread);
      disagreement = 0;
      return;
    }
    const gain = variance.weigh({ error, spread, dt });
    attitude = swingNorth(attitude, error * gain.north);
    disagreement -= error * gain.north;
    bias = addScaled(bias, attitude.up, error * gain.bias);
  }

  return (step) => {
    const { accel, mag, dt } = step;
    turn(step);
    if (accel) {
      const flung = (length(lastGyro) / BRISK_TURN) ** 2;
      const share = openingShareOf(step, TILT_SECONDS * (1 + flung));
      attitude = rotateAttitude(
        attitude,
        scale(cross(attitude.up, accel), share / GRAVITY)
      );
    }
    const mismatch = mismatchOf({ mag, up: attitude.up, dt });
    if (mag) {
      findNorth({ mag, mismatch, dt });
    }
    return {
      attitude,
      disturbed:
        mismatch >= DISTURBED || Math.abs(disagreement) > WIDEST_DISAGREEMENT,
      unsure: variance.deviation() > WIDEST_DEVIATION,
    };
  };
}
