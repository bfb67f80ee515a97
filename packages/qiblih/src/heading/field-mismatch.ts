import { toDegrees } from "../angles";
import type { EarthField } from "../earth-field";
import { shareOf } from "./smoothing";
import { across, dot, length, type Vector3 } from "./vector";

/** A field's strength as a share of the model's. Buildings alone weaken it by a fifth. */
const PLAUSIBLE_STRENGTH = { from: 0.7, to: 1.25 };
/** What counts as a mismatch of 1: degrees of dip, and strength as a log ratio. */
const DIP_SCALE = 9;
const STRENGTH_SCALE = 0.6;
/** The Earth's strength holds steady however the phone moves: a change of 8% in a second counts as 1. */
const CHANGE = { scale: 0.08, seconds: 1, noiseSeconds: 0.2 };
/** A field stays suspect for a moment: the fringe of a disturbance looks right but is bent. */
const MEMORY_SECONDS = 1;
/** Caps the memory, so that a strong magnet is forgotten as soon as a weak one. */
const WORST = 2;

/** The mismatch at which the user is warned: about 12° of dip. */
export const DISTURBED = 1.3;

interface Sight {
  dt: number;
  mag: Vector3 | null;
  up: Vector3;
}

/** Follows a log strength, and gives how far it has moved from its recent mean. */
function watchChange(start: number) {
  let now = start;
  let before = start;
  return (strength: number, dt: number) => {
    now += (strength - now) * shareOf(dt, CHANGE.noiseSeconds);
    before += (strength - before) * shareOf(dt, CHANGE.seconds);
    return now - before;
  };
}

/** Measures how unlike the Earth's a field has lately been: 0 is a match, and past 1 it is useless. */
export function watchMismatch(expected: EarthField) {
  let recent = 0;
  let changeOf: ReturnType<typeof watchChange> | null = null;

  function mismatchOf({ mag, up, dt }: Sight & { mag: Vector3 }) {
    const share = length(mag) / expected.intensity;
    if (share < PLAUSIBLE_STRENGTH.from || share > PLAUSIBLE_STRENGTH.to) {
      changeOf = null;
      return WORST;
    }
    const strength = Math.log(share);
    changeOf ??= watchChange(strength);
    const dip = toDegrees(Math.atan2(-dot(mag, up), length(across(mag, up))));
    const mismatch = Math.hypot(
      strength / STRENGTH_SCALE,
      changeOf(strength, dt) / CHANGE.scale,
      (dip - expected.inclination) / DIP_SCALE
    );
    return Math.min(mismatch, WORST);
  }

  return ({ mag, up, dt }: Sight) => {
    if (mag) {
      recent = Math.max(
        mismatchOf({ mag, up, dt }),
        recent * Math.exp(-dt / MEMORY_SECONDS)
      );
    }
    return recent;
  };
}
