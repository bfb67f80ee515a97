import { moonPosition, sunPosition } from "@devotional/almanac";
import {
  type Coordinates,
  checkBySky,
  earthField,
  type SkyCheck,
} from "@devotional/qiblih";
import { useMemo } from "react";
import { useMoment } from "@/hooks/useMoment";

/** The field keeps its identity all day, so the sensors run on. */
export function useFieldAndSky({
  lat,
  lon,
  bearing,
  isConfirmed,
}: Coordinates & { bearing: number; isConfirmed: boolean }) {
  const { instant, date } = useMoment();
  const field = useMemo(
    () => earthField({ lat, lon, date: new Date(date) }),
    [lat, lon, date]
  );
  const here = { instant, lat, lon };
  const sky: SkyCheck = isConfirmed
    ? checkBySky({ bearing, sun: sunPosition(here), moon: moonPosition(here) })
    : { kind: "unknown" };
  return { field, sky };
}
