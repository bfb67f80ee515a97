import {
  type Clock,
  clockIn,
  type Place,
  sunClocks,
  TEHRAN,
} from "@devotional/almanac";
import type { Moment } from "./occasion";

export interface Nightfall {
  /** Said only of the user's own sun, never of Ṭihrán's or a far city's. */
  hasSet: boolean;
  /** Whether the place keeps the phone's clock, so its times need no label. */
  isLocal: boolean;
  /** "HH:mm", or null where the sun does not set on this date. */
  sunset: string | null;
}

const sortable = ({ date, time }: Clock) => `${date} ${time}`;

/** The sunset that ends today's Badí‘ day and begins the next. */
export function nightfallAt({
  moment,
  place,
}: {
  moment: Moment;
  place: Place | null;
}): Nightfall {
  const { sunset } = sunClocks({ date: moment.date, place: place ?? TEHRAN });
  const isLocal =
    place !== null &&
    clockIn({ instant: moment.instant, zone: place.zone }).utcOffsetMinutes ===
      moment.utcOffsetMinutes;
  return {
    isLocal,
    sunset: sunset?.time ?? null,
    hasSet: isLocal && sunset !== null && sortable(moment) >= sortable(sunset),
  };
}
