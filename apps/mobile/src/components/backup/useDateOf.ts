import { clockIn, formatCivil } from "@devotional/almanac";
import { useAtomValue } from "jotai";
import { zoneAtom } from "@/lib/store/moment";

/** Gives an instant's date on this device, in words. */
export function useDateOf(): (instant: string) => string {
  const zone = useAtomValue(zoneAtom);
  return (instant) =>
    formatCivil(clockIn({ instant: new Date(instant), zone }).date);
}
