import type { CivilDate } from "@devotional/almanac";
import { keptDaysOf } from "@devotional/practice";
import {
  completeDevotion,
  type DevotionDay,
  listDevotionDays,
  readDevotionLogsOn,
  type Storage,
} from "@devotional/storage";
import {
  queryOptions,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
} from "@tanstack/react-query";
import { useStorage } from "./storage";
import { useWrite } from "./write";

const dateKey = (date: CivilDate) => ["devotions", "date", date];

const historyOf = (logs: DevotionDay[]) => ({
  logs,
  keptDays: keptDaysOf(logs),
});

/** Start-up reads it, so `useDevotionHistory` never suspends. */
export const devotionHistoryQuery = (storage: Storage) =>
  queryOptions({
    queryKey: ["devotions", "history"],
    queryFn: async () => historyOf(await listDevotionDays(storage)),
    gcTime: Number.POSITIVE_INFINITY,
    // Comparing years of logs costs more than rendering again.
    structuralSharing: false,
  });

export const useDevotionHistory = () =>
  useSuspenseQuery(devotionHistoryQuery(useStorage())).data;

/** One date's logs in full, with their times. */
export function useDevotionLogsOn(date: CivilDate) {
  const storage = useStorage();
  return useQuery({
    queryKey: dateKey(date),
    queryFn: () => readDevotionLogsOn(storage, date),
  });
}

/** `onCompleted` is not called for a devotion that was already complete. */
export function useCompleteDevotion(onCompleted: () => void) {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "save this devotion",
    async run(log: DevotionDay) {
      if ((await completeDevotion(storage, log)) === "completed") {
        client.setQueryData(
          devotionHistoryQuery(storage).queryKey,
          (history) => history && historyOf([...history.logs, log])
        );
        client.invalidateQueries({ queryKey: dateKey(log.localDate) });
        onCompleted();
      }
    },
  }).write;
}
