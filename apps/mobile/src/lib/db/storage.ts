import type { Storage } from "@devotional/storage";
import { atom, useAtomValue } from "jotai";

const openedAtom = atom<Storage | null>(null);

/** The open user database. Start-up sets it before any screen renders. */
export const storageAtom = atom(
  (get) => {
    const storage = get(openedAtom);
    if (!storage) {
      throw new Error("The user database was used before it opened");
    }
    return storage;
  },
  (_get, set, storage: Storage) => set(openedAtom, storage)
);

export const useStorage = (): Storage => useAtomValue(storageAtom);

export const useStorageIfOpen = () => useAtomValue(openedAtom);
