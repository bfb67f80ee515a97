import { toDegrees } from "../angles";
import type { EarthField } from "../earth-field";
import { across, dot, length, type Vector3 } from "./vector";

/** A field's strength as a share of the model's. Buildings alone weaken it by a fifth. */
const PLAUSIBLE_STRENGTH = { from: 0.7, to: 1.25 };
/** What counts as a mismatch of 1: degrees of dip, and strength as a log ratio. */
const DIP_SCALE = 9;
const STRENGTH_SCALE = 0.6;
/** A field stays suspect for a moment: the fringe of a disturbance looks right but is bent. */
const MEMORY_SECONDS = 1;
/** Caps the memory, so that a strong magnet is forgotten as soon as a weak one. */
const WORST = 2;

/** The mismatch at which the user is warned: about 12° of dip. */
export const DISTURBED = 1.3;

function mismatchOf({
  mag,
  up,
  expected,
}: {
  mag: Vector3;
  up: Vector3;
  expected: EarthField;
}) {
  const strength = length(mag) / expected.intensity;
  if (strength < PLAUSIBLE_STRENGTH.from || strength > PLAUSIBLE_STRENGTH.to) {
    return WORST;
  }
  const dip = toDegrees(Math.atan2(-dot(mag, up), length(across(mag, up))));
  const mismatch = Math.hypot(
    Math.log(strength) / STRENGTH_SCALE,
    (dip - expected.inclination) / DIP_SCALE
  );
  return Math.min(mismatch, WORST);
}

/** Measures how unlike the Earth's a field has lately been: 0 is a match, and past 1 it is useless. */
export function watchMismatch(expected: EarthField) {
  let recent = 0;
  return ({
    mag,
    up,
    dt,
  }: {
    mag: Vector3 | null;
    up: Vector3;
    dt: number;
  }) => {
    if (mag) {
      recent = Math.max(
        mismatchOf({ mag, up, expected }),
        recent * Math.exp(-dt / MEMORY_SECONDS)
      );
    }
    return recent;
  };
}
