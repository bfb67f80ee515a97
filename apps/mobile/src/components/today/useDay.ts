import { localPlace, nightfallAt } from "@devotional/practice";
import { useMoment } from "@/hooks/useMoment";
import { usePlace } from "@/hooks/usePlace";
import { useTimeFormat } from "@/hooks/useTimeFormat";

/** The present minute at the user's place, as all of Today's parts see it. */
export function useDay() {
  const at = { moment: useMoment(), place: usePlace() };
  const placeName = at.place?.name ?? "Ṭihrán";
  const isLocal = localPlace(at) !== null;
  return {
    ...at,
    isLocal,
    nightfall: nightfallAt(at),
    showTime: useTimeFormat(),
    /** Follows every time of the sun. */
    where: isLocal ? `in ${placeName}` : `${placeName} time`,
  };
}

export type Day = ReturnType<typeof useDay>;
