import { useEffect } from "react";
import { AppState } from "react-native";
import { useRetryUnsavedDrafts } from "@/lib/db/journal";
import { clearTemporaryFiles } from "@/lib/device/files";

/** Clears any export that the last run left, and retries drafts that a full disk refused. */
export function JournalHousekeeping() {
  const retryUnsavedDrafts = useRetryUnsavedDrafts();
  useEffect(clearTemporaryFiles, []);
  // On leaving as well as returning: the app may not be woken again.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      retryUnsavedDrafts
    );
    return () => subscription.remove();
  }, [retryUnsavedDrafts]);
  return null;
}
