import { CITIES_SCHEMA, foldedWords, toVector } from "@devotional/library";
import type { Database } from "@sqlite.org/sqlite-wasm";
import { cached } from "../database/cached";
import { insertRows } from "../database/insert-rows";
import { groupBy, listPlaces, type Place } from "./gazetteer";
import { areaWords, nameWords } from "./spellings";
import { standardOffset, withZones, type ZonedPlace } from "./zones";

const COUNTRIES = new Intl.DisplayNames("en", { type: "region" });

const CACHE = {
  name: "cities",
  inputs: [
    "library-build/src/places",
    "library/src/places",
    "library/src/fold.ts",
  ],
};

const position = ({ lat, lon }: Place) =>
  `${Math.abs(lat).toFixed(2)}°${lat < 0 ? "S" : "N"} ${Math.abs(lon).toFixed(2)}°${lon < 0 ? "W" : "E"}`;

/** GeoNames lists a few towns twice, a street or two apart. */
const isSameTown = (a: Place, b: Place) =>
  Math.hypot(a.lat - b.lat, a.lon - b.lon) < 0.05;

/** Drops repeated towns, and tells namesakes in a region apart by district or, failing that, position. */
function resolveNamesakes(listed: Place[]) {
  const repeats = new Set<Place>();
  const qualifiers = new Map<Place, string>();
  const groups = groupBy(
    listed,
    ({ name, region, country }) => `${name}|${region}|${country}`
  );
  for (const group of [...groups.values()].filter(({ length }) => length > 1)) {
    const towns = group.filter(
      (place) => group.find((other) => isSameTown(other, place)) === place
    );
    for (const place of group) {
      const { district } = place;
      const sharing = towns.filter((other) => other.district === district);
      if (!towns.includes(place)) {
        repeats.add(place);
      } else if (towns.length > 1) {
        qualifiers.set(
          place,
          district && sharing.length === 1 ? district : position(place)
        );
      }
    }
  }
  return { places: listed.filter((place) => !repeats.has(place)), qualifiers };
}

function createArea({ place, zone }: ZonedPlace, id: number) {
  const country = `${COUNTRIES.of(place.country)}`.replace(" & ", " and ");
  return {
    words: areaWords(place, country),
    row: {
      id,
      region: place.region ?? null,
      country,
      zone,
      utc_offset_minutes: standardOffset(zone),
    },
  };
}

function listRows() {
  const { places, qualifiers } = resolveNamesakes(listPlaces());
  const areas = new Map<string, ReturnType<typeof createArea>>();
  const ranked = withZones(places).sort(
    (a, b) => b.place.population - a.place.population
  );
  const cities = ranked.map(({ place, zone }, index) => {
    const key = `${place.country} ${place.region} ${zone}`;
    const area = areas.get(key) ?? createArea({ place, zone }, areas.size + 1);
    areas.set(key, area);
    return { id: index + 1, place, area, qualifier: qualifiers.get(place) };
  });
  return {
    city_area: [...areas.values()].map(({ row }) => row),
    city: cities.map(({ id, place, area, qualifier = null }) => {
      const { x, y, z } = toVector(place);
      const { name, population } = place;
      return { id, x, y, z, area_id: area.row.id, population, name, qualifier };
    }),
    city_search: cities.map(({ id, place, area, qualifier }) => ({
      rowid: id,
      words: [
        nameWords(place),
        area.words,
        ...(qualifier ? foldedWords(qualifier) : []),
      ].join(" "),
    })),
  };
}

export function writeCities(db: Database): void {
  db.exec(CITIES_SCHEMA);
  for (const [table, rows] of Object.entries(cached(CACHE, listRows))) {
    insertRows(db, table, rows);
  }
  db.exec("insert into city_search (city_search) values ('optimize')");
}
