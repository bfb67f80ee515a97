import type { EarthField } from "../earth-field";
import { dipError } from "./field-mismatch";
import type { Vector3 } from "./vector";

/** The sideways field, which cannot be seen, is taken to be this many times the part that alters the dip. */
const UNSEEN_OFFSET = 1.3;
/** Degrees. A hand that is held still sways by less. */
const SAME_DIRECTION = 5;
/** Before this, the dip rests on too few samples to be worth remembering. */
const WARM_UP_SECONDS = 0.5;

/**
 * The µT of offset that a wrong dip hints at. An offset leaves the dip right in some
 * directions, so the worst is held unless it halves while the phone points the same way.
 */
export function createSuspectedOffset(expected: EarthField) {
  let worst = { size: 0, turned: 0 };
  return (field: Vector3, { turned, age }: { turned: number; age: number }) => {
    const size =
      UNSEEN_OFFSET * expected.intensity * Math.abs(dipError(field, expected));
    const hasGone =
      size < worst.size / 2 && Math.abs(turned - worst.turned) < SAME_DIRECTION;
    if (size > worst.size || hasGone || age < WARM_UP_SECONDS) {
      worst = { size, turned };
    }
    return worst.size;
  };
}
