import { toRadians } from "../angles";
import { openingShareOf } from "./smoothing";
import { addScaled, length, mix, type Vector3 } from "./vector";

/** A hand trembles by more than this, in radians a second; a table does not. */
const TREMOR = toRadians(1);
/** A steady rate above this is a real turn, not bias. */
const LARGEST_BIAS = toRadians(2);
const STILL_AFTER_SECONDS = 0.5;
const MEAN_SECONDS = 1;

/** Gives the gyroscope's bias while the phone lies still, and null while it moves. */
export function watchStillness(start: Vector3) {
  let mean = start;
  let quietFor = 0;
  return (gyro: Vector3, time: { dt: number; age: number }) => {
    mean = mix(mean, gyro, openingShareOf(time, MEAN_SECONDS));
    const quiet =
      length(addScaled(gyro, mean, -1)) < TREMOR && length(mean) < LARGEST_BIAS;
    quietFor = quiet ? quietFor + time.dt : 0;
    return quietFor > STILL_AFTER_SECONDS ? mean : null;
  };
}
