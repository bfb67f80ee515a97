import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useSettings } from "@/lib/db/settings";
import { type NamedPlace, placeOf } from "@/lib/place";
import { isPositionVerifiedAtom } from "@/lib/store/position";

/** The chosen place, or null where there is none and Ṭihrán stands in. */
export function usePlace(): NamedPlace | null {
  const { locationMode, lat, lon, tz, placeName, placeUtcOffsetMinutes } =
    useSettings();
  const isVerified = useAtomValue(isPositionVerifiedAtom);
  const isOld = locationMode === "device" && !isVerified;
  return useMemo(() => {
    const place = placeOf({
      locationMode,
      lat,
      lon,
      tz,
      placeName,
      placeUtcOffsetMinutes,
    });
    return place && { ...place, isOld };
  }, [locationMode, lat, lon, tz, placeName, placeUtcOffsetMinutes, isOld]);
}
