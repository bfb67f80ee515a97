export type Vector3 = readonly [x: number, y: number, z: number];

export const ZERO: Vector3 = [0, 0, 0];

/** m/s² */
export const GRAVITY = 9.806_65;

export const dot = (a: Vector3, b: Vector3) =>
  a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector3, b: Vector3): Vector3 => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const scale = (a: Vector3, by: number): Vector3 => [
  a[0] * by,
  a[1] * by,
  a[2] * by,
];

/** a + b × by */
export const addScaled = (a: Vector3, b: Vector3, by: number): Vector3 => [
  a[0] + b[0] * by,
  a[1] + b[1] * by,
  a[2] + b[2] * by,
];

export const subtract = (a: Vector3, b: Vector3): Vector3 => [
  a[0] - b[0],
  a[1] - b[1],
  a[2] - b[2],
];

export const lerp = (a: Vector3, b: Vector3, factor: number): Vector3 => [
  a[0] + (b[0] - a[0]) * factor,
  a[1] + (b[1] - a[1]) * factor,
  a[2] + (b[2] - a[2]) * factor,
];

export const length = (a: Vector3) => Math.sqrt(dot(a, a));

/** The unit vector, or null for zeros, NaN and infinities, which point nowhere. */
export function normalize(a: Vector3): Vector3 | null {
  const size = length(a);
  return size > 1e-9 && Number.isFinite(size) ? scale(a, 1 / size) : null;
}

/** The part of a vector that lies at right angles to a unit vector. */
export const perpendicular = (a: Vector3, unit: Vector3) =>
  addScaled(a, unit, -dot(a, unit));

/** Turns a vector anticlockwise about `turn`, by as many radians as `turn` is long. */
export function rotate(a: Vector3, turn: Vector3): Vector3 {
  const angle = length(turn);
  if (!(angle > 1e-9 && Number.isFinite(angle))) {
    return a;
  }
  const sideways = cross(turn, a);
  const turned = addScaled(a, sideways, Math.sin(angle) / angle);
  return addScaled(
    turned,
    cross(turn, sideways),
    (1 - Math.cos(angle)) / (angle * angle)
  );
}
