import { toBearing, toRadians, turnBetween } from "../angles";
import { type EarthField, isTooWeak } from "../earth-field";
import {
  type Attitude,
  inScreenAxes,
  magneticHeading,
  rotateAttitude,
  rotateNorth,
} from "./attitude";
import type { Doubt, Reading } from "./reading";
import { createTurnMemory, type TurnMemory } from "./turn-memory";

/** A browser's own fusion, in the degrees of the W3C DeviceOrientation event. */
export interface Orientation {
  beta: number;
  gamma: number;
  north:
    | { alpha: number }
    /** Safari's magnetic heading and its error; either is negative when unusable. */
    | { compassHeading: number; accuracy: number };
  /** The alpha of a relative event, which the gyroscope carries from an arbitrary start. */
  relativeAlpha?: number;
  /** How far the page is turned on the device: `screen.orientation.angle`. */
  screenAngle: number;
  /** Seconds. */
  t: number;
}

/** Degrees of error reported by Safari, beyond which its compass is doubted. */
const MAX_ACCURACY = 25;
/** Degrees: what a phone's own fusion achieves nine times in ten in a good room, and in a bad one. */
const MARGIN = { trusted: 12, doubted: 45 };
/**
 * How far the compass may part from the gyroscope: in degrees, by the gyroscope's drift
 * in degrees a second, and by the seconds that a compass lags in a turn.
 */
const ALLOWED = { swing: 12, drift: 0.5, lag: 0.2 };
/** Degrees. An offset parts the compass from the gyroscope somewhere in any half turn. */
const CLEARING_TURN = 180;

const FLAT_TO_NORTH: Attitude = { up: [0, 0, 1], north: [0, 1, 0] };

/** Counts the turning, and raises a doubt when the compass does not turn as the gyroscope does. */
function createGyroscopeCheck(turns: TurnMemory) {
  let last: { alpha: number; relativeAlpha: number; t: number } | undefined;
  /** Compass minus gyroscope. Null until the gyroscope has moved, since it may be absent or stuck. */
  let usualGap: number | null = null;

  return (alpha: number, { relativeAlpha = Number.NaN, t }: Orientation) => {
    const before = last ?? { alpha, relativeAlpha, t };
    last = { alpha, relativeAlpha, t };
    const dt = Math.max(t - before.t, 1e-3);
    // Alpha runs anticlockwise.
    const gyroTurn =
      turnBetween({ from: relativeAlpha, to: before.relativeAlpha }) || 0;
    if (usualGap === null && gyroTurn === 0) {
      turns.turn(turnBetween({ from: alpha, to: before.alpha }), dt);
      return;
    }
    turns.turn(gyroTurn, dt);
    usualGap ??= alpha - relativeAlpha;
    const swing =
      turnBetween({ from: usualGap, to: alpha - relativeAlpha }) || 0;
    if (Math.abs(swing) > ALLOWED.swing + ALLOWED.lag * turns.speed()) {
      turns.doubtUntilTurned(CLEARING_TURN);
      usualGap += swing;
    } else {
      usualGap +=
        Math.sign(swing) * Math.min(Math.abs(swing), ALLOWED.drift * dt);
    }
  };
}

function isUsable({ beta, gamma, north }: Orientation) {
  const isRefused =
    "accuracy" in north && (north.accuracy < 0 || north.compassHeading < 0);
  return (
    !isRefused && [beta, gamma, ...Object.values(north)].every(Number.isFinite)
  );
}

/** Gives the true heading of the top of the page, however the browser is turned. */
export function createOrientationReader(field: EarthField) {
  const turns = createTurnMemory();
  const checkAgainstGyroscope = createGyroscopeCheck(turns);

  function doubtOf(accuracy: number): Doubt | null {
    if (isTooWeak(field)) {
      return "weak-field";
    }
    return turns.isInDoubt() || accuracy > MAX_ACCURACY ? "interference" : null;
  }

  return (orientation: Orientation): Reading => {
    if (!isUsable(orientation)) {
      return { heading: null, doubt: "no-reading" };
    }
    const { beta, gamma, north, screenAngle } = orientation;
    const raised = rotateAttitude(FLAT_TO_NORTH, [-toRadians(beta), 0, 0]);
    const tilted = rotateAttitude(raised, [0, -toRadians(gamma), 0]);
    const { alpha, accuracy } =
      "alpha" in north
        ? { ...north, accuracy: 0 }
        : {
            ...north,
            alpha: magneticHeading(tilted).heading - north.compassHeading,
          };
    checkAgainstGyroscope(alpha, orientation);
    if (accuracy > MAX_ACCURACY && turns.isTurning()) {
      turns.doubtUntilTurned(CLEARING_TURN);
    }
    const { heading, isTooSteep } = magneticHeading(
      inScreenAxes(rotateNorth(tilted, -toRadians(alpha)), screenAngle)
    );
    return {
      heading: toBearing(heading + field.declination),
      doubt: doubtOf(accuracy) ?? (isTooSteep ? "steep" : null),
      learnsOffset: false,
      margin: Math.max(
        accuracy,
        turns.isInDoubt() ? MARGIN.doubted : MARGIN.trusted
      ),
      turned: turns.turned(),
    };
  };
}
