import { addScaled, length, mix, type Vector3, ZERO } from "./vector";

/** Long enough for the sway of a stride to cancel out. */
const LAG_SECONDS = 1;

/** The share of a gap that closes in `dt` seconds, whatever the sample rate. */
export const shareOf = (dt: number, seconds: number) =>
  1 - Math.exp(-dt / seconds);

/** The same, but a plain mean at first, so that one noisy opening sample is soon outvoted. */
export const openingShareOf = (
  { dt, age }: { dt: number; age: number },
  seconds: number
) => Math.max(dt / (age + dt), shareOf(dt, seconds));

/**
 * Smooths a vector over `seconds` while it only trembles, and keeps up once it has
 * steadily moved by more than `play`, a share of its length.
 */
export function createFollower({
  start,
  seconds,
  play,
}: {
  start: Vector3;
  seconds: number;
  play: number;
}) {
  let value = start;
  let lag = ZERO;
  return (target: Vector3 | null, time: { dt: number; age: number }) => {
    if (target) {
      lag = mix(
        lag,
        addScaled(target, value, -1),
        shareOf(time.dt, LAG_SECONDS)
      );
      const haste = 1 + (length(lag) / (play * length(target))) ** 2;
      value = mix(value, target, openingShareOf(time, seconds / haste));
    }
    return value;
  };
}
