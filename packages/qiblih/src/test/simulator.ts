import { toRadians } from "../angles";
import type { EarthField } from "../earth-field";
import type { SensorSample } from "../heading/validate";
import {
  addScaled,
  cross,
  rotate,
  scale,
  type Vector3,
  ZERO,
} from "../heading/vector";

/** Degrees: the true heading, the top edge raised, then a roll about the top edge. */
export interface Pose {
  heading: number;
  pitch?: number;
  roll?: number;
}

export interface Scene {
  /** Degrees a second, on each axis. */
  bias?: number;
  /** A stray field in µT: east, north, up. */
  disturbance?: (t: number) => Vector3 | null;
  field: EarthField;
  gyroscope?: boolean;
  /** 1 is a typical phone lying still. */
  noise?: number;
  /** A magnet that the phone carries, in µT and the phone's axes. */
  offset?: (t: number) => Vector3 | null;
  pose: (t: number) => Pose;
  rate?: number;
  /** Metres from the body's axis to the phone, which a turn then flings. */
  reach?: number;
  seconds: number;
  seed?: number;
}

const AXES: Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const PRIME = 2_147_483_647;
const INSTANT = 1e-4;
/** An arm spreads a sudden start or stop over about this long. */
const ARM_SECONDS = 0.2;

function noiseSource(seed: number) {
  let state = seed;
  const uniform = () => {
    state = (state * 48_271) % PRIME;
    return state / PRIME;
  };
  const normal = () =>
    Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  return (vector: Vector3, spread: number) =>
    addScaled(vector, [normal(), normal(), normal()], spread);
}

/** An east, north, up vector as the phone's axes see it. */
function inPhone(vector: Vector3, { heading, pitch = 0, roll = 0 }: Pose) {
  const turned = rotate(vector, [0, 0, toRadians(heading)]);
  const raised = rotate(turned, [-toRadians(pitch), 0, 0]);
  return rotate(raised, [0, -toRadians(roll), 0]);
}

function turnRate(before: Pose, after: Pose) {
  return AXES.reduce(
    (sum, axis) =>
      addScaled(
        sum,
        cross(inPhone(axis, after), inPhone(axis, before)),
        1 / (4 * INSTANT)
      ),
    ZERO
  );
}

function fieldVector({ declination, inclination, intensity }: EarthField) {
  const dipped = rotate([0, intensity, 0], [-toRadians(inclination), 0, 0]);
  return rotate(dipped, [0, 0, -toRadians(declination)]);
}

/** The acceleration (east, north, up) of a point one metre ahead of someone who turns. */
function flingAt(pose: Scene["pose"], t: number) {
  const ahead = (by: number) =>
    rotate([0, 1, 0], [0, 0, -toRadians(pose(t + by).heading)]);
  const ends = addScaled(ahead(-ARM_SECONDS), ahead(ARM_SECONDS), 1);
  return scale(addScaled(ends, ahead(0), -2), ARM_SECONDS ** -2);
}

/** What a phone's sensors would report in a scene, with the true heading. */
export function simulate({
  bias = 0,
  disturbance,
  field,
  gyroscope = true,
  noise = 1,
  offset,
  pose,
  rate = 50,
  reach = 0,
  seconds,
  seed = 1,
}: Scene): (SensorSample & { truth: number })[] {
  const blur = noiseSource(seed);
  const earth = fieldVector(field);
  const drift = scale([1, -1, 1], toRadians(bias));
  return Array.from({ length: seconds * rate }, (_, index) => {
    const t = index / rate;
    const held = pose(t);
    const local = addScaled(earth, disturbance?.(t) ?? ZERO, 1);
    const spin = addScaled(
      turnRate(pose(t - INSTANT), pose(t + INSTANT)),
      drift,
      1
    );
    const fling = reach ? flingAt(pose, t) : ZERO;
    const force = addScaled([0, 0, 9.81], fling, reach);
    return {
      t,
      accel: blur(inPhone(force, held), 0.03 * noise),
      mag: blur(
        addScaled(inPhone(local, held), offset?.(t) ?? ZERO, 1),
        0.5 * noise
      ),
      gyro: gyroscope ? blur(spin, 0.002 * noise) : undefined,
      truth: held.heading,
    };
  });
}
