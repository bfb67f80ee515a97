import { turnBetween } from "./angles";

/** Higher than this, nobody can tell by eye or by shadow which way the sun lies. */
const HIGHEST_USEFUL_SUN = 75;

export type SunCheck =
  | { kind: "down" | "overhead" }
  /** `turn` is from the sun to the Qiblih in whole degrees, to the right when positive. */
  | { kind: "up"; azimuth: number; turn: number };

/** Finds the Qiblih from the sun, which no magnet can deceive. */
export function checkBySun({
  bearing,
  sun,
}: {
  bearing: number;
  sun: { altitude: number; azimuth: number };
}): SunCheck {
  if (sun.altitude < 0) {
    return { kind: "down" };
  }
  if (sun.altitude > HIGHEST_USEFUL_SUN) {
    return { kind: "overhead" };
  }
  const turn = Math.round(turnBetween({ from: sun.azimuth, to: bearing }));
  return { kind: "up", azimuth: sun.azimuth, turn };
}
