import type { ContentDatabase } from "../content-database";
import { type City, readCities } from "./cities";
import { kilometresBetween, type Point, toVector } from "./sphere";

export interface NearbyCity extends City {
  distanceKm: number;
}

/** In square metres, from the vector bound as the first three parameters. */
const DISTANCE_SQUARED =
  "(x - ?1) * (x - ?1) + (y - ?2) * (y - ?2) + (z - ?3) * (z - ?3)";
/** Beyond this a town's name would mislead. */
const MAX_NAMING_DISTANCE_M = 50_000;
/** A city is taken to be a disc that holds 5,000 people a square kilometre. */
const SQUARE_METRES_PER_PERSON = 200;

function vectorParams(point: Point) {
  const { x, y, z } = toVector(point);
  return [x, y, z];
}

/** The closest listed places, however far they are, the nearest first. */
export async function nearestCities(
  db: ContentDatabase,
  point: Point,
  count: number
): Promise<NearbyCity[]> {
  const cities = await readCities(
    db,
    `select id from city order by ${DISTANCE_SQUARED} limit ?4`,
    [...vectorParams(point), count]
  );
  return cities
    .map((city) => ({ ...city, distanceKm: kilometresBetween(point, city) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/**
 * What someone standing at a point calls it. The nearest listed place may be only
 * a district, so this is the biggest city of its area that reaches the point.
 */
export async function placeNameAt(
  db: ContentDatabase,
  point: Point
): Promise<string | null> {
  const [city] = await db.all<{ name: string }>(
    `with near as materialized (
       select id, name, area_id, population, ${DISTANCE_SQUARED} as squared
       from city
       where z between ?3 - ?4 and ?3 + ?4 and squared <= ?4 * ?4
     ),
     nearest as (select id, area_id from near order by squared limit 1)
     select name from near join nearest using (area_id)
     where near.id = nearest.id or squared * ?5 <= population
     order by near.id limit 1`,
    [
      ...vectorParams(point),
      MAX_NAMING_DISTANCE_M,
      Math.PI / SQUARE_METRES_PER_PERSON,
    ]
  );
  return city?.name ?? null;
}
