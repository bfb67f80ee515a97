import { toRadians } from "../angles";
import type { EarthField } from "../earth-field";
import { length, type Vector3 } from "./vector";

/** A mismatch of 1 is a stray field of this fraction of the Earth's, across it: about 9° of dip. */
const STRAY = 0.15;
/** Along it, where nothing is bent, more is allowed; and buildings alone weaken it by a tenth. */
const STRENGTH = { scale: 0.2, shielding: 0.15 };
/** A field stays suspect for a moment: the fringe of a disturbance looks right but is bent. */
const MEMORY_SECONDS = 1;
/** Caps the memory, so that a strong magnet is forgotten as soon as a weak one. */
export const MAX_MISMATCH = 2.2;
/** µT. A field that moves this far at once is a magnet coming or going, and is not smoothed. */
export const JUMP = 12;

/** Radians by which a field in level axes dips more than the Earth's. */
export const dipError = (field: Vector3, expected: EarthField) =>
  Math.atan2(-field[2], Math.hypot(field[0], field[1])) -
  toRadians(expected.inclination);

/**
 * How unlike the Earth's a field in level axes is: 0 is a match, and past 1 it is useless.
 * `change` is how far it has just moved, in µT.
 */
export function mismatchOf(field: Vector3, expected: EarthField, change = 0) {
  const strength = Math.log(length(field) / expected.intensity);
  const mismatch = Math.hypot(
    Math.max(strength, -strength - STRENGTH.shielding, 0) / STRENGTH.scale,
    dipError(field, expected) / STRAY,
    change / expected.intensity / STRAY
  );
  return Math.min(mismatch, MAX_MISMATCH);
}

/** The worst recent mismatch, fading. */
export function createMismatchMemory() {
  let recent = 0;
  return (mismatch: number, dt: number) => {
    recent = Math.max(mismatch, recent * Math.exp(-dt / MEMORY_SECONDS));
    return recent;
  };
}
