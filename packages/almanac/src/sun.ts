import {
  DEG2RAD,
  EquatorFromVector,
  MakeTime,
  RotateVector,
  Rotation_ECT_EQD,
  SiderealTime,
  SunPosition,
} from "astronomy-engine";
import { type CivilDate, MS_PER_DAY, MS_PER_MINUTE } from "./civil-date";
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

/** The almanacs' horizon: the Sun's centre 50′ down, less 8.8″ of parallax. */
const SINE_OF_HORIZON = Math.sin((-50 / 60 + 8.8 / 3600) * DEG2RAD);
/** Enough halvings to narrow half a day to a twentieth of a second. */
const BISECTIONS = 20;

/** How far the Sun runs ahead of the mean sun, in days, and its declination in radians. */
interface SunSample {
  declination: number;
  lead: number;
}

/** The Sun moves smoothly enough to be sampled this seldom. */
const SAMPLE_DAYS = 4;
const samples = new Map<number, SunSample>();

function sampleAt(index: number): SunSample {
  const known = samples.get(index);
  if (known) {
    return known;
  }
  const time = MakeTime(new Date(index * SAMPLE_DAYS * MS_PER_DAY));
  const { ra, dec } = EquatorFromVector(
    RotateVector(Rotation_ECT_EQD(time), SunPosition(time).vec)
  );
  const turns = (SiderealTime(time) - ra) / 24 - 0.5;
  const sample = {
    lead: turns - Math.round(turns),
    declination: dec * DEG2RAD,
  };
  samples.set(index, sample);
  return sample;
}

/** By a parabola through the three nearest samples. `day` counts from 1970. */
function sunAt(day: number): SunSample {
  const index = Math.round(day / SAMPLE_DAYS);
  const x = day / SAMPLE_DAYS - index;
  const interpolate = (key: keyof SunSample) =>
    (sampleAt(index - 1)[key] * x * (x - 1)) / 2 +
    sampleAt(index)[key] * (1 - x * x) +
    (sampleAt(index + 1)[key] * x * (x + 1)) / 2;
  return { lead: interpolate("lead"), declination: interpolate("declination") };
}

/**
 * The Sun's course through one day, interpolated between the two midnights.
 * Astronomy Engine's own searches work out dozens of positions for a day,
 * which is too slow on a phone for the nineteen days of the Fast.
 */
function solarDay({ date, lat, lon, zone }: Place & { date: CivilDate }) {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(`${lat}, ${lon} is not a latitude and longitude`);
  }
  const midday = instantAt({ date, time: "12:00", zone }).getTime();
  const day = Math.floor(midday / MS_PER_DAY + lon / 360) - lon / 360;
  const start = sunAt(day);
  const end = sunAt(day + 1);
  const sinLat = Math.sin(lat * DEG2RAD);
  const cosLat = Math.cos(lat * DEG2RAD);
  // A fraction is of the true solar day, so 0.5 is noon.
  const meanTime = (fraction: number) =>
    fraction - start.lead - fraction * (end.lead - start.lead);
  return {
    instantOf: (fraction: number) =>
      new Date((day + meanTime(fraction)) * MS_PER_DAY),
    isSunUp(fraction: number): boolean {
      const declination =
        start.declination +
        meanTime(fraction) * (end.declination - start.declination);
      const sineOfAltitude =
        sinLat * Math.sin(declination) -
        cosLat * Math.cos(declination) * Math.cos(2 * Math.PI * fraction);
      return sineOfAltitude > SINE_OF_HORIZON;
    },
  };
}

/** When the Sun crosses the meridian, even if it is below the horizon. */
export const solarNoon = (at: Place & { date: CivilDate }): Date =>
  solarDay(at).instantOf(0.5);

/**
 * The sunrise before, and the sunset after, the solar noon of `date` in `zone`,
 * so a sunset can fall after midnight. Null where the Sun misses the horizon.
 */
export function sunTimes(at: Place & { date: CivilDate }): {
  sunrise: Date | null;
  sunset: Date | null;
} {
  const { isSunUp, instantOf } = solarDay(at);
  function crossing(midnight: number): Date | null {
    let light = 0.5;
    let dark = midnight;
    if (!isSunUp(light) || isSunUp(dark)) {
      return null;
    }
    for (let step = 0; step < BISECTIONS; step += 1) {
      const middle = (light + dark) / 2;
      if (isSunUp(middle)) {
        light = middle;
      } else {
        dark = middle;
      }
    }
    return instantOf(light);
  }
  return { sunrise: crossing(0), sunset: crossing(1) };
}

export interface DayAtPlace {
  date: CivilDate;
  place: Place;
}

/** A whole minute, and what the place's clock shows at it. */
export interface SunEvent extends Clock {
  instant: Date;
}

const eventAt = (instant: Date, { zone }: Place): SunEvent => ({
  ...clockIn({ instant, zone }),
  instant,
});

/**
 * Sunrise and sunset as the app shows them. Sunrise is rounded down and sunset
 * up, so that nobody who follows them cuts the Fast short.
 */
export function sunClocks({ date, place }: DayAtPlace): {
  sunrise: SunEvent | null;
  sunset: SunEvent | null;
} {
  const { sunrise, sunset } = sunTimes({ ...place, date });
  const shown = (instant: Date, round: (minutes: number) => number) =>
    eventAt(
      new Date(round(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE),
      place
    );
  return {
    sunrise: sunrise && shown(sunrise, Math.floor),
    sunset: sunset && shown(sunset, Math.ceil),
  };
}

/** What stands for sunrise and sunset where there are none. */
export const CLOCK_DAY = { begins: "06:00", ends: "18:00" };

export interface FastingHours {
  begins: SunEvent;
  /** True where the Sun does not both rise and set, so the clock rules. */
  byClock: boolean;
  /** Near the poles, this can fall on the next date. */
  ends: SunEvent;
}

export function fastingHours({ date, place }: DayAtPlace): FastingHours {
  const { sunrise, sunset } = sunClocks({ date, place });
  if (sunrise && sunset) {
    return { begins: sunrise, ends: sunset, byClock: false };
  }
  const at = (time: string) =>
    eventAt(instantAt({ date, time, zone: place.zone }), place);
  return {
    begins: at(CLOCK_DAY.begins),
    ends: at(CLOCK_DAY.ends),
    byClock: true,
  };
}
