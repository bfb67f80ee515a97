import { formatTime, type HourCycle } from "@devotional/almanac";
import { useAtomValue } from "jotai";
import { hourCycleAtom } from "@/lib/store/moment";

export const useHourCycle = (): HourCycle => useAtomValue(hourCycleAtom);

/** Writes an "HH:mm" time as the phone's own clock does. */
export function useTimeFormat(): (time: string) => string {
  const hourCycle = useHourCycle();
  return (time) => formatTime(time, hourCycle);
}
