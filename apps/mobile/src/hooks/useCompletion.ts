import { type CivilDate, clockIn, fixedZone } from "@devotional/almanac";
import { type Occasion, stillCounts } from "@devotional/practice";
import { completeDevotion, readDevotionLogsOn } from "@devotional/storage";
import { useQuery } from "@tanstack/react-query";
import { useAtom, useSetAtom } from "jotai";
import { readMoment } from "@/lib/device/clock";
import { tapForCompletion } from "@/lib/device/haptics";
import { notify, tryWrite } from "@/lib/notify";
import { momentAtom } from "@/lib/store/moment";
import { logsAtom } from "@/lib/store/user-data";
import { useStorage } from "./useStorage";

interface Options {
  date: CivilDate;
  /** The toast that confirms it. */
  message: string;
  occasion: Occasion;
  onFullDay?: () => void;
}

/** Completes the devotion that is on screen, for the date that is on screen. */
export function useCompletion({ date, occasion, message, onFullDay }: Options) {
  const storage = useStorage();
  const [allLogs, setLogs] = useAtom(logsAtom);
  const setMoment = useSetAtom(momentAtom);
  const logs = allLogs.filter((log) => log.localDate === date);
  const isDone = logs.some((log) => log.occasion === occasion);

  const { data: completedTime } = useQuery({
    queryKey: ["completed-time", date, occasion],
    enabled: isDone,
    queryFn: async () => {
      const stored = await readDevotionLogsOn(storage, date);
      const log = stored.find((each) => each.occasion === occasion);
      return log
        ? clockIn({
            instant: new Date(log.completedAt),
            zone: fixedZone(log.utcOffsetMinutes),
          }).time
        : null;
    },
  });

  const complete = () =>
    tryWrite("this devotion", async () => {
      const clock = readMoment();
      setMoment(clock);
      if (!stillCounts({ date, clock })) {
        return;
      }
      const { utcOffsetMinutes } = clock;
      const log = { localDate: date, occasion, utcOffsetMinutes };
      if ((await completeDevotion(storage, log)) === "completed") {
        setLogs((before) => [...before, log]);
        tapForCompletion();
        notify(message);
        if (logs.length > 0) {
          onFullDay?.();
        }
      }
    });

  return { isDone, isFullDay: logs.length > 1, completedTime, complete };
}
