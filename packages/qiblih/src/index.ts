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
export { createGuide, type Guidance, isSameAdvice } from "./guidance";
export {
  createHeadingFilter,
  createHeadingReader,
  type SensorSample,
} from "./heading/filter";
export { type Orientation, readOrientation } from "./heading/orientation";
export type { Doubt, Reading } from "./heading/reading";
export { GRAVITY, scale, type Vector3 } from "./heading/vector";
export { checkBySun, type SunCheck } from "./sun-check";
