import { toRadians } from "../angles";
import { type LevelField, lerpField } from "./level-field";
import { invertSymmetric, multiply } from "./matrix";
import {
  normalEquations,
  type Pair,
  pairOf,
  precisionOf,
  solveOffset,
  variancesOf,
} from "./offset-fit";
import { dot, length, lerp, type Vector3, ZERO } from "./vector";

/** µT on each axis: what a good calibration leaves, and what a case or wallet adds. */
const PRIOR = { calibrated: 2, magnet: 15 };
/** Readings are averaged over about a stride, and each mean is paired with the one before. */
const BLOCK_SECONDS = 0.5;
/** A pair with less turn than this says nothing of the offset. */
const MIN_ANGLE = toRadians(2);
/** About two full turns. */
const MAX_PAIRS = 60;
/** The offset has changed if another fits the last third of a turn this many times better. */
const CHANGE = { angle: toRadians(120), ratio: 10 };

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

/** The latest pairs and their own offset, if a magnet has come or gone, or the system has recalibrated. */
function findChange(pairs: Pair[], offset: Vector3) {
  let from = pairs.length;
  for (let angle = 0; from > 0 && angle < CHANGE.angle; from -= 1) {
    angle += pairs[from - 1]?.angle ?? 0;
  }
  const latest = pairs.slice(from);
  const refit = solveOffset(
    normalEquations(latest, offset),
    PRIOR.magnet
  ).offset;
  const misfit = (guess: Vector3) => sum(variancesOf(latest, guess));
  return from > 0 && misfit(offset) > CHANGE.ratio * misfit(refit)
    ? { pairs: latest, offset: refit }
    : null;
}

/**
 * Learns the field that the phone itself carries (its hard-iron offset), which turns with
 * the phone while the Earth's field stays put.
 */
export function createOffsetLearner() {
  let pairs: Pair[] = [];
  let previous: LevelField | null = null;
  let block: LevelField | null = null;
  let blockSeconds = 0;
  let equations = normalEquations(pairs, ZERO);
  let withMagnet = solveOffset(equations, PRIOR.magnet);
  let magnetProbability = 0;
  let offset = ZERO;

  function refit(guess: Vector3) {
    equations = normalEquations(pairs, guess);
    withMagnet = solveOffset(equations, PRIOR.magnet);
    const calibrated = solveOffset(equations, PRIOR.calibrated);
    magnetProbability =
      1 / (1 + Math.exp(calibrated.evidence - withMagnet.evidence));
    offset = lerp(calibrated.offset, withMagnet.offset, magnetProbability);
  }

  return {
    /** µT, in the phone's axes. */
    offset: () => offset,

    reset() {
      pairs = [];
      refit(ZERO);
    },

    /** Returns true when the offset is found to have changed, which makes earlier readings useless. */
    add(reading: LevelField, { dt, age }: { dt: number; age: number }) {
      if (age === 0) {
        // A new level frame is unrelated to the last one.
        previous = null;
        blockSeconds = 0;
      }
      blockSeconds += dt;
      block = lerpField(block ?? reading, reading, dt / blockSeconds);
      if (blockSeconds + dt / 2 < BLOCK_SECONDS) {
        return false;
      }
      const pair = pairOf(previous ?? block, block);
      previous = block;
      blockSeconds = 0;
      if (pair.angle < MIN_ANGLE) {
        return false;
      }
      pairs = [...pairs, pair].slice(-MAX_PAIRS);
      const change = findChange(pairs, withMagnet.offset);
      pairs = change?.pairs ?? pairs;
      refit((change ?? withMagnet).offset);
      return change !== null;
    },

    /** µT of error that the turning so far leaves along `axis`, if `suspected` µT were there to find. */
    deviation(axis: Vector3, suspected: number) {
      const prior = Math.hypot(1, length(offset), suspected);
      const covariance = invertSymmetric(precisionOf(equations, prior));
      return Math.sqrt(dot(axis, multiply(covariance, axis)));
    },

    /** A level turn cannot show a magnet's vertical part: the µT² that may hide there. */
    hiddenVariance: (up: Vector3) =>
      magnetProbability *
      Math.min(
        dot(up, multiply(withMagnet.covariance, up)),
        dot(offset, offset)
      ),
  };
}

export type OffsetLearner = ReturnType<typeof createOffsetLearner>;
