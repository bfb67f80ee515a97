import { useEffect } from "react";
import { clearTemporaryFiles } from "@/lib/device/files";

/** Clears what the last run left of exports and backups. */
export function JournalHousekeeping() {
  useEffect(clearTemporaryFiles, []);
  return null;
}
