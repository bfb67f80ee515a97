import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { storageAtom } from "@/lib/store/user-data";

/** Holds back whatever needs the user database, which a browser opens after the first paint. */
export function OnceOpen({ children }: { children: ReactNode }) {
  return useAtomValue(storageAtom) ? children : null;
}
