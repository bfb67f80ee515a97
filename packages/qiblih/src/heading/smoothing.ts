import { length, lerp, subtract, type Vector3, ZERO } from "./vector";

/** Long enough for the sway of a stride to cancel out. */
const LAG_SECONDS = 1;

/** An exponential average's factor for a step of `dt` seconds, whatever the sample rate. */
export const smoothingFactor = (dt: number, seconds: number) =>
  1 - Math.exp(-dt / seconds);

/** The same, but a plain mean at first, so that one noisy first sample is soon outvoted. */
export const warmUpFactor = (
  { dt, age }: { dt: number; age: number },
  seconds: number
) => Math.max(dt / (age + dt), smoothingFactor(dt, seconds));

/**
 * Smooths a vector over `seconds` while it only jitters, and keeps up once it has
 * steadily moved by more than `deadband`, a fraction of its length.
 */
export function createAdaptiveSmoother({
  start,
  seconds,
  deadband,
}: {
  start: Vector3;
  seconds: number;
  deadband: number;
}) {
  let value = start;
  let lag = ZERO;
  return (target: Vector3 | null, time: { dt: number; age: number }) => {
    if (target) {
      lag = lerp(
        lag,
        subtract(target, value),
        smoothingFactor(time.dt, LAG_SECONDS)
      );
      const speedUp = 1 + (length(lag) / (deadband * length(target))) ** 2;
      value = lerp(value, target, warmUpFactor(time, seconds / speedUp));
    }
    return value;
  };
}
