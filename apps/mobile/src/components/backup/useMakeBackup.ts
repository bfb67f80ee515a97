import { MAX_BACKUP_BYTES } from "@devotional/storage/backup";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useToday } from "@/hooks/useMoment";
import { useBackupData } from "@/lib/db/backup";
import { useSaveSettings } from "@/lib/db/settings";
import { useWrite } from "@/lib/db/write";
import { now } from "@/lib/device/clock";
import { shareTextFile } from "@/lib/device/files";
import { notifyFailure } from "@/lib/notify";

export function useMakeBackup() {
  const data = useBackupData();
  const today = useToday();
  const { unlock } = useJournalLock();
  const saveSettings = useSaveSettings();
  return useWrite({
    action: "make a backup",
    async run() {
      if (!(await unlock())) {
        return;
      }
      const text = await data.create();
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
      await saveSettings({ lastBackupAt: now().toISOString() });
    },
  });
}
