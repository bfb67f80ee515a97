import { smoothingFactor } from "./smoothing";
import { createSweep, type Sweep } from "./sweep";

/** Degrees a second, over a third of a second. A hand that is held still sways by less. */
const TURNING = { rate: 10, seconds: 0.3 };

/**
 * Counts the phone's turning, and holds a doubt until a later turn passes without one: a
 * bent field can look right from the direction in which the user happens to stop.
 */
export function createTurnMemory() {
  let turned = 0;
  let rate = 0;
  let doubt: { sweep: Sweep; degrees: number } | null = null;

  return {
    /** Degrees clockwise since the start, not wrapped. */
    turned: () => turned,
    /** Degrees a second. */
    speed: () => Math.abs(rate),
    isTurning: () => Math.abs(rate) > TURNING.rate,
    isInDoubt: () => doubt !== null,
    turn(degrees: number, dt: number) {
      turned += degrees;
      rate += (degrees / dt - rate) * smoothingFactor(dt, TURNING.seconds);
      if (doubt && doubt.sweep(turned) >= doubt.degrees) {
        doubt = null;
      }
    },
    doubtUntilTurned(degrees: number) {
      doubt = { sweep: createSweep(turned), degrees };
    },
    clearDoubt() {
      doubt = null;
    },
  };
}

export type TurnMemory = ReturnType<typeof createTurnMemory>;
