import { clockIn, type Place, sunClocks, TEHRAN } from "@devotional/almanac";
import type { Moment } from "./occasion";

export interface MomentAtPlace {
  moment: Moment;
  /** `isOld` marks a position that could not be refreshed. */
  place: (Place & { isOld?: boolean }) | null;
}

/** The place, unless its clock differs from the phone's. */
export const localPlace = ({ moment, place }: MomentAtPlace): Place | null =>
  place &&
  clockIn({ instant: moment.instant, zone: place.zone }).utcOffsetMinutes ===
    moment.utcOffsetMinutes
    ? place
    : null;

/** Whether the app may say that the sun there has risen or set for the user. */
export const isOwnSun = (at: MomentAtPlace): boolean =>
  localPlace(at) !== null && !at.place?.isOld;

export interface Nightfall {
  /** Said only of the user's own sun. */
  hasSet: boolean;
  /** "HH:mm", or null where the sun does not set on this date. */
  sunset: string | null;
}

/** The sunset that ends today's Badí‘ day and begins the next. */
export function nightfallAt(at: MomentAtPlace): Nightfall {
  const { date, instant } = at.moment;
  const { sunset } = sunClocks({ date, place: at.place ?? TEHRAN });
  return {
    sunset: sunset?.time ?? null,
    hasSet: sunset !== null && instant >= sunset.instant && isOwnSun(at),
  };
}
