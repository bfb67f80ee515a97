import { turnBetween, wholeBearing } from "./angles";
import type { Doubt, Reading } from "./heading/reading";

const FACING_WITHIN = 5;
const RELEASED_BEYOND = 8;
/** Degrees that a readout must drift before it changes, so its last digit does not flutter. */
const READOUT_PLAY = 0.8;

export type Guidance =
  | { kind: "doubt"; doubt: Doubt }
  | { kind: "facing"; heading: number }
  /** `turn` is in whole degrees, to the right when positive. */
  | { kind: "turn"; heading: number; turn: number };

/**
 * Turns readings into what to tell the user. The same object comes back until there is
 * something new to say, and `tick` is true once for each arrival.
 */
export function createGuide(bearing: number) {
  let guidance: Guidance = { kind: "doubt", doubt: "settling" };
  // Outlives a doubt, so that passing interference does not earn a second tick.
  let arrived = false;
  let shownHeading = Number.NaN;

  return ({
    heading,
    doubt,
  }: Reading): { guidance: Guidance; tick: boolean } => {
    if (heading === null || doubt !== null) {
      const reason = doubt ?? "no-reading";
      if (guidance.kind !== "doubt" || guidance.doubt !== reason) {
        guidance = { kind: "doubt", doubt: reason };
      }
      return { guidance, tick: false };
    }
    const turn = turnBetween({ from: heading, to: bearing });
    const facing =
      Math.abs(turn) <= (arrived ? RELEASED_BEYOND : FACING_WITHIN);
    const tick = facing && !arrived;
    arrived = facing;
    const drift = Math.abs(turnBetween({ from: shownHeading, to: heading }));
    if (
      guidance.kind !== (facing ? "facing" : "turn") ||
      drift > READOUT_PLAY
    ) {
      shownHeading = heading;
      guidance = facing
        ? { kind: "facing", heading: wholeBearing(heading) }
        : {
            kind: "turn",
            heading: wholeBearing(heading),
            turn: Math.round(turn),
          };
    }
    return { guidance, tick };
  };
}

/** Whether two guidances differ only in their numbers. */
export const isSameAdvice = (a: Guidance, b: Guidance) =>
  a.kind === "doubt" && b.kind === "doubt"
    ? a.doubt === b.doubt
    : a.kind === b.kind;
