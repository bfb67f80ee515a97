import { type Settings, saveSettings } from "@devotional/storage";
import { useAtomValue, useSetAtom } from "jotai";
import { useCallback } from "react";
import { tryWrite } from "@/lib/notify";
import { settingsAtom } from "@/lib/store/user-data";
import { useStorage } from "./useStorage";

export const useSettings = (): Settings => useAtomValue(settingsAtom);

/** Resolves to whether the change was stored. */
export function useSaveSettings(): (
  patch: Partial<Settings>
) => Promise<boolean> {
  const storage = useStorage();
  const setSettings = useSetAtom(settingsAtom);
  return useCallback(
    (patch) =>
      tryWrite("that setting", async () =>
        setSettings(await saveSettings(storage, patch))
      ),
    [storage, setSettings]
  );
}
