import { toBearing, toRadians } from "../angles";
import { type EarthField, isTooWeak } from "../earth-field";
import {
  type Attitude,
  onScreen,
  pointing,
  rotateAttitude,
  swingNorth,
} from "./attitude";
import type { Doubt, Reading } from "./reading";

/** A browser's own fusion, in the degrees of the W3C DeviceOrientation event. */
export interface Orientation {
  beta: number;
  gamma: number;
  north:
    | { alpha: number }
    /** Safari's magnetic heading and its error; either is negative when unusable. */
    | { compassHeading: number; accuracy: number };
  /** How far the page is turned on the device: `screen.orientation.angle`. */
  screenAngle: number;
}

/** Degrees of error owned up to by Safari, beyond which its compass is doubted. */
const WORST_ACCURACY = 25;

const FLAT_TO_NORTH: Attitude = { up: [0, 0, 1], north: [0, 1, 0] };

function attitudeOf({ beta, gamma, north }: Orientation) {
  const raised = rotateAttitude(FLAT_TO_NORTH, [-toRadians(beta), 0, 0]);
  const tilted = rotateAttitude(raised, [0, -toRadians(gamma), 0]);
  const swing =
    "alpha" in north
      ? -north.alpha
      : north.compassHeading - pointing(tilted).heading;
  return swingNorth(tilted, toRadians(swing));
}

function doubtOf({ north }: Orientation, field: EarthField): Doubt | null {
  if (isTooWeak(field)) {
    return "weak-field";
  }
  return "accuracy" in north && north.accuracy > WORST_ACCURACY
    ? "interference"
    : null;
}

/** The true heading of the top of the page, however the browser is turned. */
export function readOrientation(
  orientation: Orientation,
  field: EarthField
): Reading {
  const { north, screenAngle } = orientation;
  const onPage = onScreen(attitudeOf(orientation), screenAngle);
  const { heading, definite } = pointing(onPage);
  const isUnusable =
    "accuracy" in north && (north.accuracy < 0 || north.compassHeading < 0);
  const angles = [orientation.beta, orientation.gamma, ...Object.values(north)];
  if (isUnusable || !angles.every(Number.isFinite)) {
    return { heading: null, doubt: "no-reading" };
  }
  return {
    heading: toBearing(heading + field.declination),
    doubt: doubtOf(orientation, field) ?? (definite ? null : "steep"),
  };
}
