import { toRadians } from "../angles";

/** What the system's own calibration leaves, in radians a second. More is learnt, only more slowly. */
const USUAL_BIAS = toRadians(0.35);
/** Warmth moves the bias a little: radians a second, per √s. */
const BIAS_WALK = toRadians(0.01);

/** What one step of the gyroscope adds to the error of an angle that it carries. */
export interface Drift {
  dt: number;
  /** At rest the bias is measured directly, and adds nothing. */
  isAtRest: boolean;
  /** Square radians, apart from the bias. */
  variance: number;
}

/**
 * The covariance of a two-state Kalman filter: the error in an angle that the gyroscope
 * carries, and the gyroscope's bias about that axis. It decides how far a reading is believed.
 */
export function createDriftFilter() {
  let angle = Math.PI ** 2;
  let bias = USUAL_BIAS ** 2;
  let covariance = 0;

  return {
    /** The angle's standard deviation, in radians. */
    deviation: () => Math.sqrt(angle),
    predict({ dt, isAtRest, variance }: Drift) {
      angle += variance + (isAtRest ? 0 : dt * (2 * covariance + dt * bias));
      covariance = isAtRest ? 0 : covariance + dt * bias;
      bias += dt * BIAS_WALK ** 2;
    },
    forgetAngle() {
      angle = Math.PI ** 2;
      covariance = 0;
    },
    /** Gives the Kalman gains. `noise` is the error to expect of a whole second of such readings. */
    update({ noise, dt }: { noise: number; dt: number }) {
      const total = angle + noise ** 2 / dt;
      const gain = { angle: angle / total, bias: covariance / total };
      bias -= gain.bias * covariance;
      covariance *= 1 - gain.angle;
      angle *= 1 - gain.angle;
      return gain;
    },
  };
}
