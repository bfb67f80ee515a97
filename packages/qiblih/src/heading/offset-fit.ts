import { type LevelField, withoutOffset } from "./level-field";
import {
  addScaledMatrix,
  determinant,
  diagonal,
  gramMatrix,
  invertSymmetric,
  type Matrix3,
  multiply,
  multiplyTransposed,
} from "./matrix";
import { addScaled, dot, subtract, type Vector3, ZERO } from "./vector";

/** µT by which two neighbouring means differ in a good room, on each axis. */
const PAIR_NOISE = 0.5;

/**
 * The difference of two readings. The room's field is the same in both and cancels, so
 * that field = rotation · offset. `gram` and `moment` are its terms in the normal equations.
 */
export interface Pair extends LevelField {
  /** About the radians that the phone turned between the two. */
  angle: number;
  gram: Matrix3;
  moment: Vector3;
}

export function pairOf(before: LevelField, after: LevelField): Pair {
  const field = subtract(after.field, before.field);
  const rotation = addScaledMatrix(after.rotation, before.rotation, -1);
  const gram = gramMatrix(rotation);
  const angle = Math.sqrt((gram[0][0] + gram[1][1] + gram[2][2]) / 2);
  return {
    field,
    rotation,
    angle,
    gram,
    moment: multiplyTransposed(rotation, field),
  };
}

/** Each pair's variance in µT², judged by the change that an offset leaves unexplained. */
export const variancesOf = (pairs: Pair[], offset: Vector3) =>
  pairs.map((pair) => {
    const residual = withoutOffset(pair, offset);
    return PAIR_NOISE ** 2 + dot(residual, residual);
  });

/**
 * One round of iteratively reweighted least squares. A disturbance lasts longer than a pair,
 * so each is weighted by its neighbours' variance as well as its own.
 */
export function normalEquations(pairs: Pair[], guess: Vector3) {
  const variances = variancesOf(pairs, guess);
  let information = diagonal(0);
  let moment = ZERO;
  pairs.forEach((pair, at) => {
    const own = variances[at] ?? 0;
    const weight =
      3 / ((variances[at - 1] ?? own) + own + (variances[at + 1] ?? own));
    information = addScaledMatrix(information, pair.gram, weight);
    moment = addScaled(moment, pair.moment, weight);
  });
  return { information, moment };
}

type NormalEquations = ReturnType<typeof normalEquations>;

/** The inverse of the offset's covariance, if about `prior` µT is expected on each axis. */
export const precisionOf = ({ information }: NormalEquations, prior: number) =>
  addScaledMatrix(information, diagonal(1), prior ** -2);

/** The best offset under a prior, and the log evidence for that prior. */
export function solveOffset(equations: NormalEquations, prior: number) {
  const precision = precisionOf(equations, prior);
  const covariance = invertSymmetric(precision);
  const offset = multiply(covariance, equations.moment);
  const evidence =
    (dot(offset, equations.moment) -
      Math.log(determinant(precision) * prior ** 6)) /
    2;
  return { offset, covariance, evidence };
}
