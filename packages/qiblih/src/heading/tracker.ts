import type { EarthField } from "../earth-field";
import type { Attitude } from "./attitude";
import type { OffsetLearner } from "./offset-learner";
import type { TurnMemory } from "./turn-memory";
import type { Vector3 } from "./vector";

/** One sample after validation. A sensor that gave nothing usable is null. */
export interface Step {
  accel: Vector3 | null;
  /** Seconds since the tracker's first sample. */
  age: number;
  /** Seconds since the last sample; always positive. */
  dt: number;
  gyro: Vector3 | null;
  mag: Vector3 | null;
}

/** What outlives a tracker, so that a gap in the samples loses neither an offset nor a doubt. */
export interface TrackerContext {
  expected: EarthField;
  learner: OffsetLearner;
  turns: TurnMemory;
}

export interface Tracked {
  attitude: Attitude;
  /** The field is unlike the Earth's, or swings when the phone does not. */
  isDisturbed: boolean;
  /** A brisk turn may have thrown the tilt, so a wide deviation is not the room's fault. */
  isFlung?: boolean;
  /** The standard deviation of north, in radians, that more turning would remove. */
  offsetDeviation: number;
  /** The rest of it, which is the room's doing. */
  roomDeviation: number;
}

export type Tracker = (step: Step) => Tracked;
