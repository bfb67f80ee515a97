import { readDailyQuestion } from "@devotional/library";
import {
  createJournalWriter,
  exportJournal,
  listEntries,
  type Writing,
} from "@devotional/storage/journal";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";
import { useCallback, useEffect, useId } from "react";
import { content } from "./content";
import { storageAtom, useStorage } from "./storage";
import { useWrite } from "./write";

/** The root of every query that holds journal text, so that the lock can drop them all. */
const JOURNAL_KEY = ["journal"];
const LISTS_KEY = [...JOURNAL_KEY, "lists"];

// One writer for the app, since it holds the drafts that could not be stored.
const writerAtom = atom((get) => createJournalWriter(get(storageAtom)));

export const useJournalWriter = () => useAtomValue(writerAtom);

export const useDailyQuestion = (dayIndex: number) =>
  useQuery({
    queryKey: ["daily-question", dayIndex],
    queryFn: () => readDailyQuestion(content, dayIndex),
  });

// The hooks below belong under a JournalGate. None keeps text that is off screen.

export function useEntries(query: string) {
  const storage = useStorage();
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, "entries", query],
    queryFn: ({ pageParam }) =>
      listEntries(storage, { query, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useDrafts() {
  const writer = useJournalWriter();
  return useQuery({
    queryKey: [...LISTS_KEY, "drafts"],
    queryFn: writer.listDrafts,
    gcTime: 0,
  });
}

export function useOpenedEntry(id: string) {
  const writer = useJournalWriter();
  // Each opening reads afresh: an earlier one's text would undo what was typed since.
  const opening = useId();
  return useQuery({
    queryKey: [...JOURNAL_KEY, "entry", id, opening],
    queryFn: () => writer.open(id),
    gcTime: 0,
  });
}

export function useClearJournalCache() {
  const client = useQueryClient();
  return useCallback(
    () => client.removeQueries({ queryKey: JOURNAL_KEY }),
    [client]
  );
}

export function useEntryWrites(id: string) {
  const writer = useJournalWriter();
  const client = useQueryClient();
  const refreshLists = useCallback(() => {
    client.invalidateQueries({ queryKey: LISTS_KEY });
  }, [client]);
  // Drafts reach the lists when the editor closes, not at each keystroke.
  useEffect(() => refreshLists, [refreshLists]);

  return {
    saveDraft: useWrite({
      action: "store your draft",
      toast: "first",
      run: writer.keepDraft,
    }).write,
    save: useWrite({
      action: "save your entry",
      run: (writing: Writing) => writer.save(writing).then(refreshLists),
    }).write,
    discardDraft: useWrite({
      action: "save that change",
      run: () => writer.discardDraft(id).then(refreshLists),
    }).write,
    remove: useWrite({
      action: "save that change",
      run: () => writer.remove(id).then(refreshLists),
    }).write,
  };
}

/** The whole journal as plain text, drafts included. */
export function useJournalText() {
  const storage = useStorage();
  const writer = useJournalWriter();
  return async () =>
    exportJournal(storage, {
      drafts: await writer.listDrafts(),
      questionOf: (day) => readDailyQuestion(content, day),
    });
}
