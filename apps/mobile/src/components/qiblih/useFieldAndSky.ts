import { moonPosition, sunPosition } from "@devotional/almanac";
import { type Coordinates, checkBySky, earthField } from "@devotional/qiblih";
import { useMemo } from "react";
import { useMoment } from "@/hooks/useMoment";

/** The field keeps its identity all day, so the sensors run on. */
export function useFieldAndSky({
  lat,
  lon,
  bearing,
}: Coordinates & { bearing: number }) {
  const { instant, date } = useMoment();
  const field = useMemo(
    () => earthField({ lat, lon, date: new Date(date) }),
    [lat, lon, date]
  );
  const here = { instant, lat, lon };
  return {
    field,
    sky: checkBySky({
      bearing,
      sun: sunPosition(here),
      moon: moonPosition(here),
    }),
  };
}
