import { readDailyQuestion } from "@devotional/library";
import { listEntries, prepareSearch } from "@devotional/storage/journal";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useId } from "react";
import { content } from "@/lib/db/content";
import { JOURNAL_KEY, journalWriterAtom, LISTS_KEY } from "@/lib/store/journal";
import { useStorage } from "./useStorage";

export const useDailyQuestion = (dayIndex: number) =>
  useQuery({
    queryKey: ["daily-question", dayIndex],
    queryFn: () => readDailyQuestion(content, dayIndex),
  });

// The hooks below belong under a JournalGate. None keeps text that is off screen.

export function useEntries(query: string) {
  const storage = useStorage();
  const entries = useInfiniteQuery({
    queryKey: [...LISTS_KEY, "entries", query],
    queryFn: ({ pageParam }) =>
      listEntries(storage, { query, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  useEffect(() => {
    const closing = new AbortController();
    if (entries.isSuccess) {
      // Only a head start: the search itself reports any failure.
      prepareSearch(storage, closing.signal).catch(() => undefined);
    }
    return () => closing.abort();
  }, [entries.isSuccess, storage]);
  return entries;
}

export function useDrafts() {
  const writer = useAtomValue(journalWriterAtom);
  return useQuery({
    queryKey: [...LISTS_KEY, "drafts"],
    queryFn: writer.listDrafts,
    gcTime: 0,
  });
}

export function useOpenedEntry(id: string) {
  const writer = useAtomValue(journalWriterAtom);
  // Each opening reads afresh: an earlier one's text would undo what was typed since.
  const opening = useId();
  return useQuery({
    queryKey: [...JOURNAL_KEY, "entry", id, opening],
    queryFn: () => writer.open(id),
    gcTime: 0,
  });
}
