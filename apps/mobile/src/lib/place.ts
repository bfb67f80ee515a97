import { fixedZone, isKnownZone, type Place } from "@devotional/almanac";
import type { City } from "@devotional/library";
import type { Settings } from "@devotional/storage";

export interface StoredPlace extends Place {
  /** False where the phone lacks the zone's rules and a fixed offset stands in. */
  followsClockChanges: boolean;
  mode: "device" | "manual";
  name: string;
}

export interface NamedPlace extends StoredPlace {
  /** A device position that neither a fix nor the user has vouched for lately. Claim nothing from it. */
  isOld: boolean;
}

export type PlaceSettings = Pick<
  Settings,
  "locationMode" | "lat" | "lon" | "tz" | "placeName" | "placeUtcOffsetMinutes"
>;

export const NO_PLACE: PlaceSettings = {
  locationMode: "none",
  lat: null,
  lon: null,
  tz: null,
  placeName: null,
  placeUtcOffsetMinutes: null,
};

export function formatCoordinates({
  lat,
  lon,
}: Pick<Place, "lat" | "lon">): string {
  const north = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? "S" : "N"}`;
  const east = `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? "W" : "E"}`;
  return `${north}, ${east}`;
}

export function placeOf(settings: PlaceSettings): StoredPlace | null {
  const { locationMode: mode, lat, lon, tz } = settings;
  if (mode === "none" || lat === null || lon === null) {
    return null;
  }
  const followsClockChanges = tz !== null && isKnownZone(tz);
  return {
    lat,
    lon,
    mode,
    name: settings.placeName ?? formatCoordinates({ lat, lon }),
    followsClockChanges,
    zone: followsClockChanges
      ? tz
      : fixedZone(settings.placeUtcOffsetMinutes ?? 0),
  };
}

export const settingsFor = (
  locationMode: StoredPlace["mode"],
  place: Pick<City, "lat" | "lon" | "zone" | "utcOffsetMinutes"> & {
    name: string | null;
  }
): PlaceSettings => ({
  locationMode,
  lat: place.lat,
  lon: place.lon,
  tz: place.zone,
  placeName: place.name,
  placeUtcOffsetMinutes: place.utcOffsetMinutes,
});
