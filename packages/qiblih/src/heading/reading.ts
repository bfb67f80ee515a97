/** Why a heading cannot be trusted. */
export type Doubt =
  /** Metal, a magnet or a poor calibration is bending the field. */
  | "interference"
  /** The sensors give zeros, as an iPhone does until it is calibrated. */
  | "no-reading"
  | "settling"
  /** The phone points at the floor, so it has no heading to speak of. */
  | "steep"
  /** The field is slightly off, and only a little turning can show whether that matters. */
  | "unchecked"
  /** A magnetic pole is too near. */
  | "weak-field";

export interface Heading {
  doubt: Doubt | null;
  /** From true north. */
  heading: number;
  /** Whether turning corrects a magnet in the phone, so that what remains is the room's. */
  learnsOffset: boolean;
  /** Degrees either side of `heading` that hold the truth nine times in ten. */
  margin: number;
  /** Degrees clockwise since the first reading, not wrapped. */
  turned: number;
}

export type Reading = Heading | { doubt: Doubt; heading: null };
