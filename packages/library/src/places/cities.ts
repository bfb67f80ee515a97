import type { ContentDatabase } from "../content-database";
import { foldedWords } from "../fold";

export interface City {
  /** Region and country, such as "Illinois, United States". */
  detail: string;
  /** The GeoNames id. */
  id: number;
  lat: number;
  lon: number;
  name: string;
  /** Standard time, east positive, for a phone that does not know the zone. */
  utcOffsetMinutes: number;
  zone: string;
}

/**
 * Rowids run from the biggest city down. `names` holds each folded spelling
 * between bars; `terms` holds each word of those, the region and the country
 * after a space.
 */
export const CITIES_SCHEMA = `
create table city (
  id integer not null,
  name text not null,
  detail text not null,
  lat real not null,
  lon real not null,
  zone text not null,
  utc_offset_minutes integer not null,
  names text not null,
  terms text not null
);
`;

const COLUMNS =
  "id, name, detail, lat, lon, zone, utc_offset_minutes as utcOffsetMinutes";
const MAX_CITIES = 50;
const MAX_SUGGESTIONS = 20;
const MAX_QUERY_LENGTH = 120;

/** What to offer before anything is typed: the biggest cities on this clock, then the biggest of all. */
export const suggestCities = (
  db: ContentDatabase,
  zone: string
): Promise<City[]> =>
  db.all<City>(
    `select ${COLUMNS} from city order by zone = ? desc, rowid limit ${MAX_SUGGESTIONS}`,
    [zone]
  );

/** Exact names, then names that the query begins or is begun by, then regions and countries; the biggest first in each. */
export async function searchCities(
  db: ContentDatabase,
  query: string
): Promise<City[]> {
  const words = query.length > MAX_QUERY_LENGTH ? [] : foldedWords(query);
  if (words.length === 0) {
    return [];
  }
  const phrase = words.join(" ");
  // "portland maine": any leading run of words may be the whole name.
  const leads = words.map((_, i) => `|${words.slice(0, i + 1).join(" ")}|`);
  return await db.all<City>(
    `select ${COLUMNS} from city
     where ${words.map(() => "instr(terms, ?)").join(" and ")}
     order by case
       when instr(names, ?) then 0
       when ${[phrase, ...leads].map(() => "instr(names, ?)").join(" or ")} then 1
       else 2 end, rowid
     limit ${MAX_CITIES}`,
    [...words.map((word) => ` ${word}`), `|${phrase}|`, `|${phrase}`, ...leads]
  );
}

interface Point {
  lat: number;
  lon: number;
}

const RADIANS = Math.PI / 180;
const EARTH_RADIUS_KM = 6371.0088;
/** Radii, in degrees of arc, of the circles searched in turn. */
const RADII = [0.25, 2, 16, 180];

function kilometresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** How far east or west a circle of this radius reaches, in degrees. */
const longitudeReach = (lat: number, radius: number): number =>
  Math.abs(lat) + radius >= 90
    ? 180
    : Math.asin(Math.sin(radius * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;

export type NearestCity = City & { distanceKm: number };

async function nearestWithin(
  db: ContentDatabase,
  point: Point,
  [radius, ...wider]: number[]
): Promise<NearestCity | null> {
  if (radius === undefined) {
    return null;
  }
  const cities = await db.all<City>(
    `select ${COLUMNS} from city
     where abs(lat - ?) <= ? and 180 - abs(180 - abs(lon - ?)) <= ?`,
    [point.lat, radius, point.lon, longitudeReach(point.lat, radius)]
  );
  let nearest: NearestCity | null = null;
  let limitKm = radius * RADIANS * EARTH_RADIUS_KM;
  for (const city of cities) {
    const distanceKm = kilometresBetween(point, city);
    if (distanceKm < limitKm) {
      nearest = { ...city, distanceKm };
      limitKm = distanceKm;
    }
  }
  return nearest ?? nearestWithin(db, point, wider);
}

/** The closest listed city by great circle, however far that is. */
export const nearestCity = (
  db: ContentDatabase,
  point: Point
): Promise<NearestCity | null> => nearestWithin(db, point, RADII);
