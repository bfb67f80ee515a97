import { addScaled, cross, dot, scale, type Vector3 } from "./vector";

/** Three rows. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

export const diagonal = (value: number): Matrix3 => [
  [value, 0, 0],
  [0, value, 0],
  [0, 0, value],
];

/** m · v */
export const multiply = (m: Matrix3, v: Vector3): Vector3 => [
  dot(m[0], v),
  dot(m[1], v),
  dot(m[2], v),
];

/** mᵀ · v */
export const multiplyTransposed = (m: Matrix3, v: Vector3) =>
  addScaled(addScaled(scale(m[0], v[0]), m[1], v[1]), m[2], v[2]);

/** mᵀ · m */
export function gramMatrix(m: Matrix3): Matrix3 {
  const row = (at: 0 | 1 | 2) =>
    multiplyTransposed(m, [m[0][at], m[1][at], m[2][at]]);
  return [row(0), row(1), row(2)];
}

/** a + b × by */
export const addScaledMatrix = (
  a: Matrix3,
  b: Matrix3,
  by: number
): Matrix3 => [
  addScaled(a[0], b[0], by),
  addScaled(a[1], b[1], by),
  addScaled(a[2], b[2], by),
];

export const determinant = (m: Matrix3) => dot(m[0], cross(m[1], m[2]));

export function invertSymmetric(m: Matrix3): Matrix3 {
  const by = 1 / determinant(m);
  return [
    scale(cross(m[1], m[2]), by),
    scale(cross(m[2], m[0]), by),
    scale(cross(m[0], m[1]), by),
  ];
}
