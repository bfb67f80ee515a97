import { parseTime, sunPosition } from "@devotional/almanac";
import { localPlace, type MomentAtPlace } from "./nightfall";

export type SkyPhase = "dawn" | "day" | "dusk" | "night";

export interface SkyState {
  /** The sun's, in degrees above the horizon. */
  altitude: number;
  phase: SkyPhase;
}

/** The sun's altitudes between which the sky is coloured. */
const TWILIGHT = { from: -8, to: 7 };
const NOON_ALTITUDE_BY_CLOCK = 35;

/** A sun that rises at 06:00 and sets at 18:00. */
function sunByClock(time: string) {
  const { hour, minute } = parseTime(time);
  const turns = (hour + minute / 60) / 24;
  return {
    altitude: -NOON_ALTITUDE_BY_CLOCK * Math.cos(2 * Math.PI * turns),
    azimuth: 360 * turns,
  };
}

/** The sky over the user's place, or the clock's if there is none nearby. */
export function skyAt(at: MomentAtPlace): SkyState {
  const place = localPlace(at);
  const { altitude, azimuth } = place
    ? sunPosition({ ...place, instant: at.moment.instant })
    : sunByClock(at.moment.time);
  if (altitude < TWILIGHT.from) {
    return { altitude, phase: "night" };
  }
  if (altitude > TWILIGHT.to) {
    return { altitude, phase: "day" };
  }
  return { altitude, phase: azimuth < 180 ? "dawn" : "dusk" };
}
