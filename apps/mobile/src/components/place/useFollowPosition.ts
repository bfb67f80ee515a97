import { useCallback, useEffect } from "react";
import { useForeground } from "@/hooks/useForeground";
import { useLatestSettings, useSaveSettings } from "@/lib/db/settings";
import { locate } from "./locate";

/** Keeps a device location current, so that a traveller's times and bearing follow. */
export function useFollowPosition(): void {
  const latestSettings = useLatestSettings();
  const save = useSaveSettings({ toast: "none" });

  const follow = useCallback(async () => {
    const isFollowing = async () =>
      (await latestSettings()).locationMode === "device";
    if (await isFollowing()) {
      const located = await locate({ ask: false });
      // A fix can take seconds, and a city may have been chosen meanwhile.
      if (located.tag === "found" && (await isFollowing())) {
        await save(located.place);
      }
    }
  }, [latestSettings, save]);

  useEffect(() => {
    follow();
  }, [follow]);
  useForeground(follow);
}
