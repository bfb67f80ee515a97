import {
  authorAndCitation,
  type CitedText,
  foldJoined,
  listDailyQuestions,
  readCitedText,
  readDailyQuestion,
  textOf,
} from "@devotional/library";
import { retryUnsavedDrafts } from "@devotional/storage";
import {
  createJournalWriter,
  type EntryFilter,
  type EntryInput,
  exportJournal,
  listEntries,
  listEntryMonths,
} from "@devotional/storage/journal";
import {
  keepPreviousData,
  queryOptions,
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
export const JOURNAL_LISTS_KEY = [...JOURNAL_KEY, "lists"];

// One writer for the app, since it holds the drafts that could not be stored.
const writerAtom = atom((get) => createJournalWriter(get(storageAtom)));

export const useJournalWriter = () => useAtomValue(writerAtom);

export const useDailyQuestion = (id: number) =>
  useQuery({
    queryKey: ["daily-question", id],
    queryFn: () => readDailyQuestion(content, id),
  });

const foldedQuestionsQuery = queryOptions({
  queryKey: ["daily-question", "folded"],
  queryFn: async () =>
    (await listDailyQuestions(content)).map(({ id, text }) => ({
      id,
      text: foldJoined(text),
    })),
});

export function useRetryUnsavedDrafts() {
  const storage = useStorage();
  const client = useQueryClient();
  return useCallback(async () => {
    if (await retryUnsavedDrafts(storage)) {
      await client.invalidateQueries({ queryKey: JOURNAL_LISTS_KEY });
    }
  }, [client, storage]);
}

// The hooks below belong behind the lock. None keeps text that is off screen.

export function useEntries(filter: Omit<EntryFilter, "questions">) {
  const storage = useStorage();
  const writer = useJournalWriter();
  // The journal is searched even while the library is slow or unreadable.
  const { data: questions } = useQuery({
    ...foldedQuestionsQuery,
    enabled: "query" in filter,
  });
  return useInfiniteQuery({
    queryKey: [
      ...JOURNAL_LISTS_KEY,
      "entries",
      filter,
      Boolean(filter.query && questions),
    ],
    queryFn: async ({ pageParam: offset }) =>
      listEntries(storage, {
        ...filter,
        offset,
        questions,
        drafts: await writer.listDrafts(),
      }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useEntryMonths() {
  const storage = useStorage();
  return useQuery({
    queryKey: [...JOURNAL_LISTS_KEY, "months"],
    queryFn: () => listEntryMonths(storage),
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
    client.invalidateQueries({ queryKey: JOURNAL_LISTS_KEY });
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
      run: (input: EntryInput) => writer.save(input).then(refreshLists),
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

export const sourceOf = (cited: CitedText): string =>
  authorAndCitation(cited.piece ?? cited);

async function readPassage(reference: string) {
  const cited = await readCitedText(content, reference);
  return cited?.piece
    ? `${textOf(cited.piece)}\n— ${sourceOf(cited)}`
    : cited && sourceOf(cited);
}

/** The whole journal as plain text, drafts included. */
export function useJournalText() {
  const storage = useStorage();
  const writer = useJournalWriter();
  return async () =>
    exportJournal(storage, {
      drafts: await writer.listDrafts(),
      questionOf: (id) => readDailyQuestion(content, id),
      passageOf: readPassage,
    });
}
