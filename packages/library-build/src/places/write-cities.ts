import { CITIES_SCHEMA, fold } from "@devotional/library";
import type { Database } from "@sqlite.org/sqlite-wasm";
import { groupBy, listPlaces, type Place } from "./gazetteer";
import { spellingsOf } from "./spellings";
import { standardOffset, withZones } from "./zones";

const COUNTRIES = new Intl.DisplayNames("en", { type: "region" });

const position = ({ lat, lon }: Place) =>
  `${Math.abs(lat).toFixed(2)}°${lat < 0 ? "S" : "N"} ${Math.abs(lon).toFixed(2)}°${lon < 0 ? "W" : "E"}`;

const labelOf = (place: Place) =>
  fold(`${place.name}|${place.region}|${place.country}`);

/** Region and country; namesakes within one region add their district or, failing that, their position. */
function detailOf(place: Place, namesakes: Place[]): string {
  const country = COUNTRIES.of(place.country)?.replace(" & ", " and ");
  const others = namesakes.filter(({ id }) => id !== place.id);
  const hasOwnDistrict =
    place.district &&
    others.every((other) => other.district !== place.district);
  const distinction = hasOwnDistrict ? place.district : position(place);
  const repeatsName = place.region && fold(place.region) === fold(place.name);
  return [
    others.length > 0 && distinction,
    !repeatsName && place.region !== country && place.region,
    country,
  ]
    .filter(Boolean)
    .join(", ");
}

/** GeoNames lists a few towns twice, a street or two apart. */
const isSameTown = (a: Place, b: Place) =>
  Math.hypot(a.lat - b.lat, a.lon - b.lon) < 0.05;

export function writeCities(db: Database): void {
  const listed = listPlaces();
  const listings = groupBy(listed, labelOf);
  const places = listed.filter(
    (place) =>
      listings
        .get(labelOf(place))
        ?.find((other) => isSameTown(other, place)) === place
  );
  const namesakes = groupBy(places, labelOf);

  db.exec(CITIES_SCHEMA);
  const insert = db.prepare(
    "insert into city values (?, ?, ?, ?, ?, ?, ?, ?, ?)"
  );
  for (const place of withZones(places)) {
    const { id, name, lat, lon, zone } = place;
    const detail = detailOf(place, namesakes.get(labelOf(place)) ?? []);
    const { names, terms } = spellingsOf(place, detail);
    const offset = standardOffset(zone);
    insert
      .bind([id, name, detail, lat, lon, zone, offset, names, terms])
      .stepReset();
  }
  insert.finalize();
}
