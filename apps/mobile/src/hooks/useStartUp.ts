import { NewerDatabaseError } from "@devotional/storage";
import { useStore } from "jotai";
import { useCallback, useEffect, useState } from "react";
import { NotStartedError, openUserDatabase } from "@/lib/db/user-database";
import {
  claimUserFile,
  prepareAnotherTry,
  setUserFileAside,
} from "@/lib/device/user-file";
import { loadUserDataAtom } from "@/lib/store/user-data";

export type StartUpProblem =
  | "open-elsewhere"
  | "not-started"
  | "newer-data"
  | "unreadable";
type Phase = "opening" | "open" | StartUpProblem;

function problemOf(error: unknown): StartUpProblem {
  if (error instanceof NotStartedError) {
    return "not-started";
  }
  return error instanceof NewerDatabaseError ? "newer-data" : "unreadable";
}

/** Opens the user database, and says how far that has come. */
export function useStartUp() {
  const [phase, setPhase] = useState<Phase>("opening");
  const store = useStore();

  const open = useCallback(
    async (prepare?: () => Promise<void>) => {
      setPhase("opening");
      try {
        await prepare?.();
        await claimUserFile(() => setPhase("open-elsewhere"));
        await openUserDatabase((storage) =>
          store.set(loadUserDataAtom, storage)
        );
        setPhase("open");
      } catch (error) {
        console.warn("The user database did not open", error);
        setPhase(problemOf(error));
      }
    },
    [store]
  );

  useEffect(() => {
    open();
  }, [open]);

  const tryAgain = ({ afresh }: { afresh: boolean }) =>
    open(async () => {
      if (afresh) {
        await setUserFileAside();
      }
      await prepareAnotherTry();
    });

  return { phase, tryAgain };
}
