import { toRadians } from "../angles";
import { type Attitude, rotateAttitude } from "./attitude";
import { createDriftFilter, type Drift } from "./drift-filter";
import { createRestDetector } from "./rest-detector";
import { smoothingFactor, warmUpFactor } from "./smoothing";
import type { Step } from "./tracker";
import {
  addScaled,
  cross,
  dot,
  GRAVITY,
  length,
  lerp,
  scale,
  subtract,
  type Vector3,
  ZERO,
} from "./vector";

/** How far a gyroscope wanders, in radians per √s. */
const RANDOM_WALK = { atRest: toRadians(0.06), moving: toRadians(0.5) };
/** A phone's gyroscope misjudges a turn by up to this fraction. */
const SCALE_ERROR = 0.03;
/** How much of a change in rate may hide between two samples; it matters at 5 Hz. */
const UNSAMPLED = 0.3;
/** m/s²: the accelerometer's own noise over a second. */
const ACCEL_NOISE = 0.02;
/** m/s²: a walker's bounce. About this fraction of it is felt sideways, like tilt. */
const BOUNCE = { walking: 0.3, sideways: 0.25 };
/** Metres from the body's axis to the phone, which a turn flings outwards. */
const REACH = 0.3;
/** No walker leans this far for this long, so the gyroscope has lost its way, as in a knock. */
const LOST_TILT = { angle: toRadians(15), seconds: 0.5 };

export interface Motion {
  drift: Drift;
  /** Level, with a "north" that is any fixed direction. */
  frame: Attitude;
  /** Radians turned clockwise in this step. */
  turn: number;
  /** From 0, standing, to 1. */
  walking: number;
}

/** Follows the phone's turning by gyroscope and gravity alone, which no magnet can affect. */
export function createLevelFrame(start: { attitude: Attitude; gyro: Vector3 }) {
  const tilt = createDriftFilter();
  const biasAtRest = createRestDetector(start.gyro);
  let { attitude: frame, gyro: lastGyro } = start;
  let bias = ZERO;
  let meanError = ZERO;
  let meanAccel = 0;
  let bounceVariance = 0;

  function correctTilt(accel: Vector3, turnRate: number, step: Step) {
    const factor = warmUpFactor(step, 1);
    const size = length(accel);
    meanAccel += (size - meanAccel) * factor;
    bounceVariance += ((size - meanAccel) ** 2 - bounceVariance) * factor;
    // It takes a stride to tell whether the user is walking.
    const bounce = step.age < 0.5 ? BOUNCE.walking : Math.sqrt(bounceVariance);
    const sideways =
      ACCEL_NOISE + BOUNCE.sideways * bounce + REACH * turnRate ** 2;
    const gain = tilt.update({ noise: sideways / GRAVITY, dt: step.dt });
    const error = scale(cross(frame.up, accel), 1 / GRAVITY);
    frame = rotateAttitude(frame, scale(error, gain.angle));
    bias = addScaled(bias, error, gain.bias);
    meanError = lerp(
      meanError,
      error,
      smoothingFactor(step.dt, LOST_TILT.seconds)
    );
    if (length(meanError) > LOST_TILT.angle) {
      tilt.forgetAngle();
      meanError = ZERO;
    }
  }

  return {
    /** Gravity cannot show the bias about the vertical, so the field does. */
    correctBias(radiansPerSecond: number) {
      bias = addScaled(bias, frame.up, radiansPerSecond);
    },
    update(step: Step): Motion {
      const { dt, accel } = step;
      const gyro = step.gyro ?? lastGyro;
      const restingBias = biasAtRest(gyro, step);
      bias = restingBias ?? bias;
      const rate = subtract(lerp(lastGyro, gyro, 0.5), bias);
      const unsampled = UNSAMPLED * length(subtract(gyro, lastGyro)) * dt;
      lastGyro = gyro;
      frame = rotateAttitude(frame, scale(rate, -dt));

      const turnRate = -dot(rate, frame.up);
      const isAtRest = restingBias !== null;
      const walk = isAtRest ? RANDOM_WALK.atRest : RANDOM_WALK.moving;
      const variance = dt * walk ** 2 + unsampled ** 2;
      tilt.predict({ dt, isAtRest, variance });
      if (accel) {
        correctTilt(accel, turnRate, step);
      }
      return {
        frame,
        drift: {
          dt,
          isAtRest,
          variance: variance + dt * (SCALE_ERROR * turnRate) ** 2,
        },
        turn: turnRate * dt,
        walking: Math.min(1, bounceVariance / BOUNCE.walking ** 2),
      };
    },
  };
}
