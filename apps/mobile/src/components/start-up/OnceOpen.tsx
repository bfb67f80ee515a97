import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { storageAtom } from "@/lib/store/user-data";

interface Props {
  children: ReactNode;
  meanwhile?: ReactNode;
}

/** Holds back whatever needs the user database, which a browser opens after the first paint. */
export function OnceOpen({ children, meanwhile }: Props) {
  return useAtomValue(storageAtom) ? children : meanwhile;
}
