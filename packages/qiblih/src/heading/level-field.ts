import type { Attitude } from "./attitude";
import { type Matrix3, multiply } from "./matrix";
import { cross, lerp, subtract, type Vector3 } from "./vector";

/**
 * A magnetometer reading in the level frame, with the rotation that took it there. Both
 * average linearly, so an offset that is learnt later can still be taken out of a mean.
 */
export interface LevelField {
  field: Vector3;
  rotation: Matrix3;
}

export function toLevelField(
  mag: Vector3,
  { north, up }: Attitude
): LevelField {
  const rotation: Matrix3 = [cross(north, up), north, up];
  return { field: multiply(rotation, mag), rotation };
}

export const lerpField = (
  a: LevelField,
  b: LevelField,
  factor: number
): LevelField => ({
  field: lerp(a.field, b.field, factor),
  rotation: [
    lerp(a.rotation[0], b.rotation[0], factor),
    lerp(a.rotation[1], b.rotation[1], factor),
    lerp(a.rotation[2], b.rotation[2], factor),
  ],
});

export const withoutOffset = (
  { field, rotation }: LevelField,
  offset: Vector3
) => subtract(field, multiply(rotation, offset));

/** Radians anticlockwise from one level vector to another, seen from above. */
export const levelAngle = (from: Vector3, to: Vector3) =>
  Math.atan2(
    from[0] * to[1] - from[1] * to[0],
    from[0] * to[0] + from[1] * to[1]
  );
