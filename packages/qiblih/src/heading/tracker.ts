import type { Attitude } from "./attitude";
import type { Vector3 } from "./vector";

/** One sample after checking. A sensor that gave nothing usable is null. */
export interface Step {
  accel: Vector3 | null;
  /** Seconds since the tracker's first sample. */
  age: number;
  /** Seconds since the last sample; always positive. */
  dt: number;
  gyro: Vector3 | null;
  mag: Vector3 | null;
}

export interface Tracked {
  attitude: Attitude;
  /** The field is unlike the Earth's, or swings when the phone does not. */
  disturbed: boolean;
  /** Too little good field has been seen, or too long ago, to be sure of north. */
  unsure: boolean;
}

export type Tracker = (step: Step) => Tracked;
