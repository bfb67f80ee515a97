import type { Heading } from "./heading/reading";
import { createSweep, type Sweep } from "./heading/sweep";

const FULL_TURN = 360;
/** Progress is reported in steps of this many degrees, and a turn may stop one step short. */
const STEP = 18;
/** A warning that ends after less turning than this ended by itself. */
const MIN_TURN = 30;
/** Success is reported for this long. A warning that returns meanwhile takes it back. */
const VERDICT_SECONDS = 10;

export interface SlowTurn {
  /** Why the last turn failed. Without a gyroscope, the room cannot be told from the phone. */
  fault: "room" | "room-or-phone" | null;
  kind: "slow-turn";
  /** From 0 to 1. */
  progress: number;
}

/** The way out of a warning: one turn on the spot, which ends as soon as the heading is trusted. */
export function createSlowTurn() {
  let current: { sweep: Sweep; hasFailed: boolean } | null = null;
  let workedAt = Number.NEGATIVE_INFINITY;
  const hasJustWorked = (t: number) => t - workedAt < VERDICT_SECONDS;

  return {
    hasJustWorked,
    /** Null unless a turn is being asked for. */
    update(
      { doubt, turned, learnsOffset }: Heading,
      t: number
    ): SlowTurn | null {
      if (doubt === "interference" && !current) {
        current = { sweep: createSweep(turned), hasFailed: hasJustWorked(t) };
        workedAt = Number.NEGATIVE_INFINITY;
      }
      if (!current) {
        return null;
      }
      const swept = current.sweep(turned);
      if (doubt === null) {
        workedAt = swept >= MIN_TURN ? t : workedAt;
        current = null;
        return null;
      }
      if (swept >= FULL_TURN - STEP) {
        current = { sweep: createSweep(turned), hasFailed: true };
      }
      const fault = learnsOffset ? "room" : "room-or-phone";
      return {
        kind: "slow-turn",
        fault: current.hasFailed ? fault : null,
        progress: (Math.round(current.sweep(turned) / STEP) * STEP) / FULL_TURN,
      };
    },
  };
}
