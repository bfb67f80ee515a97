import { SunsetLine } from "@/components/today/SunsetLine";
import { useDay } from "@/components/today/useDay";

/** The grid keeps to the civil date, so after sunset this names the day that has begun. */
export function NewDayLine() {
  const day = useDay();
  return day.nightfall.hasSet ? <SunsetLine {...day} /> : null;
}
