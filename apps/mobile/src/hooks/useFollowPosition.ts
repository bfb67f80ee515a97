import { saveSettings } from "@devotional/storage";
import { useStore } from "jotai";
import { useCallback, useEffect } from "react";
import { locate } from "@/lib/locate";
import { settingsAtom } from "@/lib/store/user-data";
import { useForeground } from "./useForeground";
import { useStorage } from "./useStorage";

/** Keeps a device location current, so that a traveller's times and bearing follow. */
export function useFollowPosition(): void {
  const store = useStore();
  const storage = useStorage();

  const follow = useCallback(() => {
    const isFollowing = () => store.get(settingsAtom).locationMode === "device";
    if (!isFollowing()) {
      return;
    }
    locate({ ask: false })
      .then(async (located) => {
        // A fix can take seconds, and a city may have been chosen meanwhile.
        if (located.tag === "found" && isFollowing()) {
          store.set(settingsAtom, await saveSettings(storage, located.place));
        }
      })
      .catch(console.warn);
  }, [store, storage]);

  useEffect(follow, [follow]);
  useForeground(follow);
}
