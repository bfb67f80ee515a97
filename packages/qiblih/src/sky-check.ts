import { turnBetween } from "./angles";

/** Higher than this, nobody can tell by eye or by shadow which way a body lies. */
const MAX_ALTITUDE = 75;
/** The sun's centre, with refraction, once its rim has set and that minute is over. */
const SET_ALTITUDE = -0.5;
/** A lower moon is lost in haze, and a thinner one in twilight. */
const VISIBLE_MOON = { altitude: 3, illumination: 0.05 };

interface SkyPosition {
  altitude: number;
  azimuth: number;
}

export interface Sighting {
  azimuth: number;
  kind: "sun" | "moon";
  /** From the body to the Qiblih in whole degrees, to the right when positive. */
  turn: number;
}

/** The sky is "unknown" while the user may be somewhere else. */
export type SkyCheck = Sighting | { kind: "dark" | "sun-overhead" | "unknown" };

/** Finds the Qiblih from the sun or, once that is down, the moon. No magnet can deceive either. */
export function checkBySky({
  bearing,
  sun,
  moon,
}: {
  bearing: number;
  sun: SkyPosition;
  moon: SkyPosition & { illumination: number };
}): SkyCheck {
  const sighting = (kind: Sighting["kind"], { azimuth }: SkyPosition) => ({
    kind,
    azimuth,
    turn: Math.round(turnBetween({ from: azimuth, to: bearing })),
  });
  if (sun.altitude >= SET_ALTITUDE) {
    return sun.altitude > MAX_ALTITUDE
      ? { kind: "sun-overhead" }
      : sighting("sun", sun);
  }
  const isMoonUseful =
    moon.altitude >= VISIBLE_MOON.altitude &&
    moon.altitude <= MAX_ALTITUDE &&
    moon.illumination >= VISIBLE_MOON.illumination;
  return isMoonUseful ? sighting("moon", moon) : { kind: "dark" };
}
