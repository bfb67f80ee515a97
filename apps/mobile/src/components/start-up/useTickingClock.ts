import { useAtom, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useForeground } from "@/hooks/useForeground";
import { readHourCycle, readMoment } from "@/lib/device/clock";
import { hourCycleAtom, momentAtom } from "@/lib/store/moment";

const MINUTE_MS = 60_000;

/** Ticks on the minute, which is where midnight and every shown time fall. */
export function useTickingClock(): void {
  const [moment, setMoment] = useAtom(momentAtom);
  const setHourCycle = useSetAtom(hourCycleAtom);
  useForeground(() => {
    setMoment(readMoment());
    setHourCycle(readHourCycle());
  });
  useEffect(() => {
    const timer = setTimeout(
      () => setMoment(readMoment()),
      MINUTE_MS - (moment.instant.getTime() % MINUTE_MS)
    );
    return () => clearTimeout(timer);
  }, [moment, setMoment]);
}
