/** Why a heading cannot be trusted. */
export type Doubt =
  /** Metal, a magnet or a poor calibration is bending the field. */
  | "interference"
  /** The sensors give zeros, as an iPhone does until it is calibrated. */
  | "no-reading"
  | "settling"
  /** The phone points at the floor, so it has no heading to speak of. */
  | "steep"
  /** A magnetic pole is too near. */
  | "weak-field";

export interface Reading {
  doubt: Doubt | null;
  /** From true north. */
  heading: number | null;
}
