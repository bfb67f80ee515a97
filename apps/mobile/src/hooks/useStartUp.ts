import { NewerDatabaseError } from "@devotional/storage";
import { useStore } from "jotai";
import { useCallback, useEffect, useState } from "react";
import { openUserDatabase } from "@/lib/db/user-database";
import { applyTheme } from "@/lib/device/appearance";
import { claimUserFile, setUserFileAside } from "@/lib/device/user-file";
import { loadUserDataAtom, settingsAtom } from "@/lib/store/user-data";
import { loadFonts } from "@/lib/theme/fonts";

export type StartUpProblem = "open-elsewhere" | "newer-data" | "unreadable";
type Phase = "loading" | "ready" | StartUpProblem;

/** Opens the user database and the fonts side by side. */
export function useStartUp() {
  const [phase, setPhase] = useState<Phase>("loading");
  const store = useStore();

  const start = useCallback(
    async ({ afresh }: { afresh: boolean }) => {
      setPhase("loading");
      // The system's own faces will do if ours cannot be loaded.
      const fonts = loadFonts().catch(console.warn);
      try {
        if (afresh) {
          await setUserFileAside();
        }
        await claimUserFile(() => setPhase("open-elsewhere"));
        await openUserDatabase((storage) =>
          store.set(loadUserDataAtom, storage)
        );
        applyTheme(store.get(settingsAtom).theme);
        await fonts;
        setPhase("ready");
      } catch (error) {
        console.warn("The user database did not open", error);
        await fonts;
        setPhase(
          error instanceof NewerDatabaseError ? "newer-data" : "unreadable"
        );
      }
    },
    [store]
  );

  useEffect(() => {
    start({ afresh: false });
  }, [start]);

  return { phase, start };
}
