import { useMemo } from "react";
import { useSettings } from "@/lib/db/settings";
import { type NamedPlace, placeOf } from "@/lib/place";

/** The chosen place, or null where there is none and Ṭihrán stands in. */
export function usePlace(): NamedPlace | null {
  const { locationMode, lat, lon, tz, placeName, placeUtcOffsetMinutes } =
    useSettings();
  return useMemo(
    () =>
      placeOf({ locationMode, lat, lon, tz, placeName, placeUtcOffsetMinutes }),
    [locationMode, lat, lon, tz, placeName, placeUtcOffsetMinutes]
  );
}
