import type { Storage } from "@devotional/storage";
import { useAtomValue } from "jotai";
import { storageAtom } from "@/lib/store/user-data";

export function useStorage(): Storage {
  const storage = useAtomValue(storageAtom);
  if (!storage) {
    throw new Error("useStorage was called before the user database opened");
  }
  return storage;
}
