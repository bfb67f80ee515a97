import {
  CLOCK_DAY,
  clockIn,
  type Place,
  sunClocks,
  TEHRAN,
} from "@devotional/almanac";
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
  /** True where the sun does not set on this date, so the clock rules. */
  byClock: boolean;
  /** Said only of the user's own sun. */
  hasSet: boolean;
  /** "HH:mm" at the place. */
  time: string;
}

/** Whether the next Badí‘ day has begun: at `sunset`, or by the clock if there is none. */
export const isAfterSunset = (
  moment: Moment,
  sunset: { instant: Date } | null
) =>
  sunset ? moment.instant >= sunset.instant : moment.time >= CLOCK_DAY.ends;

/** The sunset that ends today's Badí‘ day and begins the next. */
export function nightfallAt(at: MomentAtPlace): Nightfall {
  const { moment, place } = at;
  const { sunset } = sunClocks({ date: moment.date, place: place ?? TEHRAN });
  return {
    byClock: sunset === null,
    time: sunset?.time ?? CLOCK_DAY.ends,
    hasSet: isAfterSunset(moment, sunset) && isOwnSun(at),
  };
}
