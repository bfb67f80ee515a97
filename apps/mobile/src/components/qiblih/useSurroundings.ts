import { sunPosition } from "@devotional/almanac";
import { type Coordinates, checkBySun, earthField } from "@devotional/qiblih";
import { useMemo } from "react";
import { useMoment } from "@/hooks/useMoment";

/** The Earth's field and the sun at a place. The field keeps its identity all day, so the sensors run on. */
export function useSurroundings({
  lat,
  lon,
  bearing,
}: Coordinates & { bearing: number }) {
  const { instant, date } = useMoment();
  const field = useMemo(
    () => earthField({ lat, lon, date: new Date(date) }),
    [lat, lon, date]
  );
  return {
    field,
    sun: checkBySun({ bearing, sun: sunPosition({ instant, lat, lon }) }),
  };
}
