import { toBearing, toDegrees, toRadians, turnBetween } from "../angles";
import {
  cross,
  dot,
  length,
  normalize,
  perpendicular,
  rotate,
  scale,
  type Vector3,
} from "./vector";

/** Which way is up and which is magnetic north, as unit vectors in the phone's axes. */
export interface Attitude {
  north: Vector3;
  up: Vector3;
}

/** The heading passes from the top edge to the back between these elevations. */
const TOP_EDGE_UNTIL = Math.sin(toRadians(60));
const BACK_FROM = Math.sin(toRadians(75));
/** A pointer within about 15° of the vertical swings wildly at the least wobble. */
const MIN_HORIZONTAL = 0.25;
/** If the top edge and the back part by more degrees than this, a heading between them is neither's. */
const MAX_SPLIT = 45;

/** Null when the field is missing or vertical, and so shows no north. */
export function attitudeFrom({
  up,
  field,
}: {
  up: Vector3;
  field: Vector3;
}): Attitude | null {
  const north = normalize(perpendicular(field, up));
  return north && { up, north };
}

export const rotateAttitude = (
  { up, north }: Attitude,
  turn: Vector3
): Attitude => ({
  up: rotate(up, turn),
  north: rotate(north, turn),
});

export const rotateNorth = (
  { up, north }: Attitude,
  radians: number
): Attitude => ({
  up,
  north: rotate(north, scale(up, radians)),
});

/** Degrees clockwise that the phone has turned about `up`, judged by a vector that is fixed in the room. */
export const turnAbout = (
  up: Vector3,
  { from, to }: { from: Vector3; to: Vector3 }
) =>
  toDegrees(
    Math.atan2(dot(cross(from, to), up), dot(perpendicular(from, up), to))
  );

/** The same attitude in the axes of a page that is turned on its device by these degrees. */
export const inScreenAxes = (attitude: Attitude, screenAngle: number) =>
  rotateAttitude(attitude, [0, 0, toRadians(screenAngle)]);

/** The magnetic heading of the top edge or, as that is raised to the sky, of the back. */
export function magneticHeading({ up, north }: Attitude) {
  // Tipping on past the vertical counts as raised, or the heading would flip there.
  const raised = up[1] + Math.max(0, -up[2]) / 2;
  const progress = (raised - TOP_EDGE_UNTIL) / (BACK_FROM - TOP_EDGE_UNTIL);
  const back = Math.min(1, Math.max(0, progress));
  const pointer: Vector3 = [0, 1 - back, -back];
  const east = cross(north, up);
  const headingOf = (way: Vector3) =>
    toBearing(toDegrees(Math.atan2(dot(way, east), dot(way, north))));
  const isSplit =
    back > 0 &&
    back < 1 &&
    Math.abs(
      turnBetween({ from: headingOf([0, 1, 0]), to: headingOf([0, 0, -1]) })
    ) > MAX_SPLIT;
  return {
    heading: headingOf(pointer),
    isTooSteep: isSplit || length(perpendicular(pointer, up)) < MIN_HORIZONTAL,
  };
}
