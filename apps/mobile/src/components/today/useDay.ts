import { nightfallAt } from "@devotional/practice";
import { useMoment } from "@/hooks/useMoment";
import { usePlace } from "@/hooks/usePlace";
import { useHourCycle } from "@/hooks/useTimeFormat";
import type { Day } from "./day";

export function useDay(): Day {
  const moment = useMoment();
  const place = usePlace();
  return {
    date: moment.date,
    place,
    nightfall: nightfallAt({ moment, place }),
    hourCycle: useHourCycle(),
  };
}
