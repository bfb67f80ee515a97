import { NewerDatabaseError, type SalvageReport } from "@devotional/storage";
import { useQueryClient } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useCallback, useEffect, useState } from "react";
import { devotionHistoryQuery, recentDevotionsQuery } from "@/lib/db/devotions";
import { settingsQuery } from "@/lib/db/settings";
import { storageAtom } from "@/lib/db/storage";
import { NotStartedError, openUserDatabase } from "@/lib/db/user-database";
import { claimUserFile, prepareAnotherTry } from "@/lib/device/user-file";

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
  const [salvageReport, setSalvageReport] = useState<SalvageReport | null>(
    null
  );
  const setStorage = useSetAtom(storageAtom);
  const client = useQueryClient();

  const open = useCallback(
    async (prepare?: () => Promise<void>) => {
      setPhase("opening");
      try {
        await prepare?.();
        await claimUserFile(() => setPhase("open-elsewhere"));
        setPhase("opening");
        setStorage(
          await openUserDatabase({
            firstRead: (storage) =>
              Promise.all([
                client.fetchQuery(settingsQuery(storage)),
                client.fetchQuery(devotionHistoryQuery(storage)),
                client.fetchQuery(recentDevotionsQuery(storage)),
              ]),
            onSalvage(report) {
              setSalvageReport(report);
              client.invalidateQueries(undefined, { cancelRefetch: false });
            },
          })
        );
        setPhase("open");
      } catch (error) {
        console.warn("The user database did not open", error);
        client.resetQueries();
        setPhase(problemOf(error));
      }
    },
    [client, setStorage]
  );

  useEffect(() => {
    open();
  }, [open]);

  return {
    phase,
    tryAgain: () => open(prepareAnotherTry),
    salvageReport,
    dismissSalvageReport: () => setSalvageReport(null),
  };
}
