import { turnBetween, wholeBearing } from "./angles";
import type { Doubt, Reading } from "./heading/reading";
import { createSlowTurn, type SlowTurn } from "./slow-turn";

const FACING_WITHIN = 5;
const RELEASED_BEYOND = 8;
/** Degrees that a readout must drift before it changes, so its last digit does not flutter. */
const READOUT_DEADBAND = 0.8;

interface Readout {
  heading: number;
  margin: number;
  /** A slow turn has just ended a warning. */
  turnWorked: boolean;
}

/** Angles are in whole degrees. */
export type Guidance =
  | { kind: "doubt"; doubt: Doubt }
  | SlowTurn
  | ({ kind: "facing" } & Readout)
  /** `turn` is to the right when positive. */
  | ({ kind: "turn"; turn: number } & Readout);

/** Turns readings into what to tell the user. `t` is in seconds, and `tick` is true once for each arrival. */
export function createGuide(bearing: number) {
  const slowTurn = createSlowTurn();
  // Outlives a doubt, so that passing interference does not earn a second tick.
  let hasArrived = false;
  let shown: { heading: number; margin: number } | null = null;

  return (
    reading: Reading,
    t: number
  ): { guidance: Guidance; tick: boolean } => {
    const asked = reading.heading === null ? null : slowTurn.update(reading, t);
    if (reading.heading === null || reading.doubt !== null) {
      const doubt = reading.doubt ?? "no-reading";
      return { guidance: asked ?? { kind: "doubt", doubt }, tick: false };
    }
    const turnFrom = (from: number) => turnBetween({ from, to: bearing });
    const isFacing =
      Math.abs(turnFrom(reading.heading)) <=
      (hasArrived ? RELEASED_BEYOND : FACING_WITHIN);
    if (
      !shown ||
      isFacing !== hasArrived ||
      Math.abs(turnBetween({ from: shown.heading, to: reading.heading })) >
        READOUT_DEADBAND ||
      Math.abs(shown.margin - reading.margin) > READOUT_DEADBAND
    ) {
      shown = reading;
    }
    const tick = isFacing && !hasArrived;
    hasArrived = isFacing;
    const readout = {
      heading: wholeBearing(shown.heading),
      margin: Math.round(shown.margin),
      turnWorked: slowTurn.hasJustWorked(t),
    };
    return {
      guidance: isFacing
        ? { kind: "facing", ...readout }
        : {
            kind: "turn",
            turn: Math.round(turnFrom(shown.heading)),
            ...readout,
          },
      tick,
    };
  };
}
