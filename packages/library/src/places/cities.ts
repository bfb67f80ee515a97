import type { ContentDatabase } from "../content-database";
import { fold } from "../fold";
import { type Point, toPoint, type Vector } from "./sphere";

export interface City extends Point {
  /** Region and country, such as "Illinois, United States". */
  detail: string;
  /** Its rank by population. */
  id: number;
  name: string;
  /** Standard time, east positive, for a phone that does not know the zone. */
  utcOffsetMinutes: number;
  zone: string;
}

/**
 * An area is the part of a region that lies in one zone. City ids run from the
 * biggest down, and `qualifier` tells namesakes in one region apart. The index
 * holds the words of a city's names and area, and each name as `nameToken` gives it.
 * Its prefix index answers a name's first letter, which would otherwise be the slowest search.
 */
export const CITIES_SCHEMA = `
create table city_area (
  id integer primary key,
  region text,
  country text not null,
  zone text not null,
  utc_offset_minutes integer not null
);
create table city (
  id integer primary key,
  x integer not null,
  y integer not null,
  z integer not null,
  area_id integer not null references city_area (id),
  population integer not null,
  name text not null,
  qualifier text
);
create virtual table city_search using fts5(
  words, content='', detail=none, columnsize=0, prefix=2,
  tokenize="ascii tokenchars '_'"
);
`;

/** A whole name as one word of the index, so that gaps and hyphens don't matter. */
export const nameToken = (words: string[]): string => `_${words.join("")}`;

interface CityRow extends Vector, Omit<City, "detail" | keyof Point> {
  country: string;
  qualifier: string | null;
  region: string | null;
}

function cityOf(row: CityRow): City {
  const { id, name, qualifier, region, country, zone, utcOffsetMinutes } = row;
  const addsNothing = region === country || fold(region ?? "") === fold(name);
  const detail = [qualifier, addsNothing ? null : region, country]
    .filter(Boolean)
    .join(", ");
  return { id, name, detail, ...toPoint(row), zone, utcOffsetMinutes };
}

/** The cities whose ids `idsSql` selects, the biggest first. */
export async function readCities(
  db: ContentDatabase,
  idsSql: string,
  params: (string | number)[] = []
): Promise<City[]> {
  const rows = await db.all<CityRow>(
    `select c.id, name, qualifier, x, y, z, region, country, zone,
       utc_offset_minutes as utcOffsetMinutes
     from city c join city_area a on a.id = c.area_id
     where c.id in (${idsSql}) order by c.id`,
    params
  );
  return rows.map(cityOf);
}

const MAX_SUGGESTIONS = 20;

/** What to offer before anything is typed: the biggest cities in this zone or, if it has none, of all. */
export async function suggestCities(
  db: ContentDatabase,
  zone: string
): Promise<City[]> {
  const local = await readCities(
    db,
    `select id from city
     where area_id in (select id from city_area where zone = ?)
     order by id limit ${MAX_SUGGESTIONS}`,
    [zone]
  );
  return local.length > 0
    ? local
    : readCities(
        db,
        `select id from city order by id limit ${MAX_SUGGESTIONS}`
      );
}
