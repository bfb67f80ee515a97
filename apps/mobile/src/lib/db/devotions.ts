import { addDays, type CivilDate } from "@devotional/almanac";
import { type Devotion, type Piece, readCitedText } from "@devotional/library";
import {
  type DevotionKey,
  dayStatesOf,
  offsetToRecord,
} from "@devotional/practice";
import {
  completeDevotion,
  listDevotionsBetween,
  listKeptRuns,
  readDevotionLogsOn,
  type Storage,
  undoDevotion,
} from "@devotional/storage";
import {
  keepPreviousData,
  type QueryClient,
  queryOptions,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
} from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { readMoment } from "@/lib/device/clock";
import { todayAtom } from "@/lib/store/moment";
import { content } from "./content";
import { dayPlanQuery, passageOn } from "./day-plan";
import { useStorage } from "./storage";
import { useWrite } from "./write";

interface DateRange {
  from: CivilDate;
  to: CivilDate;
}

const LOGS = "devotion-logs";
const DAYS_IN_MONTH = 19;

/** Start-up reads it, so `useKeptRuns` never suspends. */
export const devotionHistoryQuery = (storage: Storage) =>
  queryOptions({
    queryKey: [LOGS, "runs"],
    queryFn: () => listKeptRuns(storage),
    gcTime: Number.POSITIVE_INFINITY,
  });

const rangeQuery = (storage: Storage, range: DateRange) =>
  queryOptions({
    queryKey: [LOGS, "range", range],
    queryFn: () => listDevotionsBetween(storage, range),
    placeholderData: keepPreviousData,
  });

export const recentDevotionsQuery = (
  storage: Storage,
  today = readMoment().date
) =>
  rangeQuery(storage, {
    from: addDays(today, -DAYS_IN_MONTH),
    to: addDays(today, 1),
  });

export const useKeptRuns = () =>
  useSuspenseQuery(devotionHistoryQuery(useStorage())).data;

/** The devotions completed from a Badí‘ month ago to tomorrow. */
export function useRecentDevotions() {
  const query = recentDevotionsQuery(useStorage(), useAtomValue(todayAtom));
  return useQuery({ ...query, throwOnError: true }).data ?? [];
}

/** Which dates of a range are kept or full. */
export const useDayStates = (range: DateRange) =>
  useQuery({ ...rangeQuery(useStorage(), range), select: dayStatesOf }).data ??
  {};

/** One date's logs in full, with their times and references. */
export function useDevotionLogsOn(date: CivilDate) {
  const storage = useStorage();
  return useQuery({
    queryKey: [LOGS, "date", date],
    queryFn: () => readDevotionLogsOn(storage, date),
  });
}

/** What was prayed; or the plan's text, where no reference was stored or this edition lacks it. */
async function prayedOr(planned: Piece, reference: string | undefined) {
  if (!reference || reference === planned.reference) {
    return planned;
  }
  return (await readCitedText(content, reference))?.piece ?? planned;
}

/** A date's passage, as it was on the day if that was kept. */
export function useDayPassage(date: CivilDate, reference: string | undefined) {
  return useQuery({
    queryKey: ["day-passage", date, reference],
    queryFn: () => prayedOr(passageOn(date), reference),
  });
}

/** Read once for each opening and never invalidated, so the text cannot change mid-reading. */
export function useDevotionTexts({ date, occasion }: DevotionKey) {
  const storage = useStorage();
  return useQuery({
    queryKey: ["devotion-texts", date, occasion],
    gcTime: 0,
    async queryFn({ client }): Promise<Devotion> {
      const [plan, logs] = await Promise.all([
        client.ensureQueryData(dayPlanQuery(date)),
        readDevotionLogsOn(storage, date),
      ]);
      const prayed = logs.find((log) => log.occasion === occasion)?.texts;
      const read = (part: keyof Devotion) =>
        prayedOr(plan[occasion][part], prayed?.[part]);
      return {
        quote: await read("quote"),
        reading: await read("reading"),
        prayer: await read("prayer"),
      };
    },
  });
}

/** Reads run in turn, so the open devotion's comes before the pass over years of logs. */
function rereadLogs(client: QueryClient) {
  for (const scope of ["date", "range", "runs"]) {
    client.invalidateQueries({ queryKey: [LOGS, scope] });
  }
}

/** `onCompleted` is not called for a devotion that was already complete. */
export function useCompleteDevotion(
  { date, occasion }: DevotionKey,
  onCompleted: () => void
) {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "save this devotion",
    async run({ quote, reading, prayer }: Devotion) {
      const result = await completeDevotion(storage, {
        localDate: date,
        occasion,
        utcOffsetMinutes: offsetToRecord({
          date,
          logs: await client.ensureQueryData(devotionHistoryQuery(storage)),
          moment: readMoment(),
        }),
        texts: {
          passage: passageOn(date).reference,
          quote: quote.reference,
          reading: reading.reference,
          prayer: prayer.reference,
        },
      });
      if (result === "completed") {
        rereadLogs(client);
        onCompleted();
      }
    },
  }).write;
}

export function useUndoDevotion({ date, occasion }: DevotionKey) {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "undo this devotion",
    async run() {
      await undoDevotion(storage, { localDate: date, occasion });
      rereadLogs(client);
    },
  }).write;
}
