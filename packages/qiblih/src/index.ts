export { toRadians, turnBetween, wholeBearing } from "./angles";
export { compassPointOf } from "./compass-points";
export type { Coordinates } from "./coordinates";
export {
  type EarthField,
  earthField,
  isTooWeak,
  magneticBearing,
} from "./earth-field";
export { QIBLIH, qiblihFrom, type Way, wayFrom } from "./geometry";
export { createGuide, type Guidance } from "./guidance";
export { createHeadingFilter } from "./heading/filter";
export {
  createOrientationReader,
  type Orientation,
} from "./heading/orientation";
export type { Doubt, Heading, Reading } from "./heading/reading";
export type { SensorSample } from "./heading/validate";
export { GRAVITY, scale, type Vector3 } from "./heading/vector";
export { checkBySky, type Sighting, type SkyCheck } from "./sky-check";
