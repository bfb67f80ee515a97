import { toRadians } from "../angles";
import { warmUpFactor } from "./smoothing";
import { length, lerp, subtract, type Vector3 } from "./vector";

/** A hand trembles by more than this, in radians a second; a table does not. */
const TREMOR = toRadians(1);
/** A steady rate above this is a real turn, not bias. */
const MAX_BIAS = toRadians(2);
const STILL_AFTER_SECONDS = 0.5;
const MEAN_SECONDS = 1;

/** Gives the gyroscope's bias while the phone lies still, and null while it moves. */
export function createRestDetector(start: Vector3) {
  let mean = start;
  let quietFor = 0;
  return (gyro: Vector3, time: { dt: number; age: number }) => {
    mean = lerp(mean, gyro, warmUpFactor(time, MEAN_SECONDS));
    const quiet =
      length(subtract(gyro, mean)) < TREMOR && length(mean) < MAX_BIAS;
    quietFor = quiet ? quietFor + time.dt : 0;
    return quietFor > STILL_AFTER_SECONDS ? mean : null;
  };
}
