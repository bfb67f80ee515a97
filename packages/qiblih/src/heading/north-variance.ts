import { toRadians } from "../angles";

/** How far a turning gyroscope wanders: radians per √s. */
const DRIFT = toRadians(0.6);
/** What the system's own calibration leaves, in radians a second. More is learnt, only more slowly. */
const USUAL_BIAS = toRadians(0.15);
/** A reading that is further than this from what the gyroscope expects counts for less. */
const OUTLIER = toRadians(30);
/** Warmth moves the bias a little: radians a second, per √s. */
const BIAS_WALK = toRadians(0.005);
/** At rest there is no turning to misjudge, so only a tenth of the drift remains. */
const DRIFT_AT_REST = 0.1;

/**
 * The covariance of a two-state Kalman filter: the error in north, and the gyroscope's
 * bias about the vertical. It decides how far each reading of the field is believed.
 */
export function createNorthVariance() {
  let north = Math.PI ** 2;
  let bias = USUAL_BIAS ** 2;
  let shared = 0;

  return {
    /** The standard deviation of north, in radians. */
    deviation: () => Math.sqrt(north),
    /** `unseen` is the turn, in radians, that may have been missed between two samples. */
    move({ dt, unseen }: { dt: number; unseen: number }) {
      north += dt * (2 * shared + dt * bias + DRIFT ** 2) + unseen ** 2;
      shared += dt * bias;
      bias += dt * BIAS_WALK ** 2;
    },
    rest(dt: number) {
      north += dt * (DRIFT * DRIFT_AT_REST) ** 2;
      shared = 0;
    },
    restart(spread: number) {
      north = spread ** 2;
      shared = 0;
    },
    /**
     * The shares of `error` by which to correct north and the bias. `spread` is the
     * error to expect of a whole second of such readings.
     */
    weigh({
      error,
      spread,
      dt,
    }: {
      error: number;
      spread: number;
      dt: number;
    }) {
      const surprise = error ** 2 / (OUTLIER ** 2 + north);
      const total = north + (spread ** 2 * (1 + surprise ** 2)) / dt;
      const gain = { north: north / total, bias: shared / total };
      bias -= gain.bias * shared;
      shared *= 1 - gain.north;
      north *= 1 - gain.north;
      return gain;
    },
  };
}
