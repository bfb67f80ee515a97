import { createJournalWriter } from "@devotional/storage/journal";
import { atom } from "jotai";
import { storageAtom } from "./user-data";

/** The root of every query that holds journal text, so that the lock can drop them all. */
export const JOURNAL_KEY = ["journal"] as const;
export const LISTS_KEY = [...JOURNAL_KEY, "lists"] as const;

export const journalWriterAtom = atom((get) => {
  const storage = get(storageAtom);
  if (!storage) {
    throw new Error("The journal was used before the user database opened");
  }
  return createJournalWriter(storage);
});
