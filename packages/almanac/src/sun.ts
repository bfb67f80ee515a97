import {
  Body,
  Observer,
  SearchAltitude,
  SearchHourAngle,
} from "astronomy-engine";
import { type CivilDate, MS_PER_MINUTE } from "./civil-date";
import { type Clock, clockIn, instantAt } from "./zone";

export interface Place {
  lat: number;
  lon: number;
  zone: string;
}

export const TEHRAN: Place = {
  lat: 35.6944,
  lon: 51.4215,
  zone: "Asia/Tehran",
};

/** The almanacs' convention: the Sun's centre is 50′ below a sea-level horizon. */
const HORIZON_DEGREES = -50 / 60;
const HALF_A_DAY = 0.5;
const RISING = 1;
const SETTING = -1;

/**
 * The sunrise before, and the sunset after, the solar noon of `date` in `zone`,
 * so a sunset can fall after midnight. Null where the Sun misses the horizon.
 */
export function sunTimes(at: Place & { date: CivilDate }): {
  sunrise: Date | null;
  sunset: Date | null;
} {
  const { date, lat, lon, zone } = at;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(`${lat}, ${lon} is not a latitude and longitude`);
  }
  const observer = new Observer(lat, lon, 0);
  const midnight = instantAt({ date, time: "00:00", zone });
  const noon = SearchHourAngle(Body.Sun, observer, 0, midnight).time;
  const crossing = (direction: number) =>
    SearchAltitude(
      Body.Sun,
      observer,
      direction,
      noon,
      -direction * HALF_A_DAY,
      HORIZON_DEGREES
    )?.date ?? null;
  return { sunrise: crossing(RISING), sunset: crossing(SETTING) };
}

interface DayAtPlace {
  date: CivilDate;
  place: Place;
}

/**
 * Sunrise and sunset as the app shows them. Sunrise is rounded down and sunset
 * up, so that nobody who follows them cuts the Fast short.
 */
export function sunClocks({ date, place }: DayAtPlace): {
  sunrise: Clock | null;
  sunset: Clock | null;
} {
  const { sunrise, sunset } = sunTimes({ ...place, date });
  const shown = (instant: Date, round: (minutes: number) => number) =>
    clockIn({
      instant: new Date(
        round(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE
      ),
      zone: place.zone,
    });
  return {
    sunrise: sunrise && shown(sunrise, Math.floor),
    sunset: sunset && shown(sunset, Math.ceil),
  };
}

/** What stands for sunrise and sunset where there are none. */
export const CLOCK_DAY = { begins: "06:00", ends: "18:00" };

export interface FastTimes {
  begins: string;
  /** True where the Sun does not both rise and set, so the clock rules. */
  byClock: boolean;
  ends: string;
}

export function fastTimes(day: DayAtPlace): FastTimes {
  const { sunrise, sunset } = sunClocks(day);
  return sunrise && sunset
    ? { begins: sunrise.time, ends: sunset.time, byClock: false }
    : { ...CLOCK_DAY, byClock: true };
}
