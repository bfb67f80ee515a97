import { type CivilDate, clockIn, fixedZone } from "@devotional/almanac";
import { type Occasion, stillCounts } from "@devotional/practice";
import { useSetAtom } from "jotai";
import {
  useCompleteDevotion,
  useDevotionHistory,
  useDevotionLogsOn,
} from "@/lib/db/devotions";
import { readMoment } from "@/lib/device/clock";
import { tapForCompletion } from "@/lib/device/haptics";
import { notify } from "@/lib/notify";
import { momentAtom } from "@/lib/store/moment";

interface Options {
  date: CivilDate;
  /** The toast that confirms it. */
  message: string;
  occasion: Occasion;
  onFullDay?: () => void;
}

/** Completes the devotion that is on screen, for the date that is on screen. */
export function useCompletion({ date, occasion, message, onFullDay }: Options) {
  const setMoment = useSetAtom(momentAtom);
  const logs = useDevotionHistory().logs.filter(
    (log) => log.localDate === date
  );
  const isDone = logs.some((log) => log.occasion === occasion);
  const stored = useDevotionLogsOn(date).data?.find(
    (log) => log.occasion === occasion
  );
  const completedTime =
    stored &&
    clockIn({
      instant: new Date(stored.completedAt),
      zone: fixedZone(stored.utcOffsetMinutes),
    }).time;

  const save = useCompleteDevotion(() => {
    tapForCompletion();
    notify(message);
    if (logs.some((log) => log.occasion !== occasion)) {
      onFullDay?.();
    }
  });

  function complete() {
    const clock = readMoment();
    setMoment(clock);
    if (stillCounts({ date, clock })) {
      const { utcOffsetMinutes } = clock;
      save({ localDate: date, occasion, utcOffsetMinutes });
    }
  }

  return { isDone, isFullDay: logs.length > 1, completedTime, complete };
}
