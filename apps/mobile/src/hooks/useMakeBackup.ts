import { createBackup, MAX_BACKUP_BYTES } from "@devotional/storage/backup";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { shareTextFile } from "@/lib/device/files";
import { adviceFor, notifyFailure } from "@/lib/notify";
import { journalWriterAtom } from "@/lib/store/journal";
import { unlockAtom } from "@/lib/store/journal-lock";
import { useToday } from "./useMoment";
import { useSaveSettings } from "./useSettings";
import { useStorage } from "./useStorage";

export function useMakeBackup() {
  const storage = useStorage();
  const writer = useAtomValue(journalWriterAtom);
  const today = useToday();
  const unlock = useSetAtom(unlockAtom);
  const saveSettings = useSaveSettings();
  return useMutation({
    async mutationFn() {
      if (!(await unlock())) {
        return;
      }
      await writer.storeHeld();
      const text = await createBackup(storage);
      if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
        notifyFailure(
          "Your journal is too large for a backup that could be restored. Export it as text instead."
        );
        return;
      }
      // The lock may have closed while the text was being made.
      if (!(await unlock())) {
        return;
      }
      await shareTextFile({
        name: `devotional-backup-${today}.json`,
        mimeType: "application/json",
        text,
      });
      await saveSettings({ lastBackupAt: storage.now().toISOString() });
    },
    onError: (error) =>
      notifyFailure(`Could not make a backup. ${adviceFor(error)}`),
  });
}
