import { MAX_BACKUP_BYTES } from "@devotional/storage/backup";
import { useState } from "react";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useToday } from "@/hooks/useMoment";
import { useBackupData } from "@/lib/db/backup";
import { useWrite } from "@/lib/db/write";
import { chooseDestination, pickFile, shareTextFile } from "@/lib/device/files";
import type { TextFile } from "@/lib/device/text-file";
import { notify, notifyFailure } from "@/lib/notify";

export const CHECK_DOWNLOAD = {
  title: "Check the downloaded backup",
  caption: "Choose the file, to confirm that it was saved",
};

/** A backup is recorded only once its saved file has been read back. */
export function useMakeBackup() {
  const data = useBackupData();
  const today = useToday();
  const { unlock } = useJournalLock();
  // A browser cannot read back its own download until the user picks it.
  const [downloaded, setDownloaded] = useState<string | null>(null);

  async function createFile(): Promise<TextFile | null> {
    if (!(await unlock())) {
      return null;
    }
    const text = await data.create();
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
      notifyFailure(
        "Your journal is too large for a backup that could be restored. Export it as text instead."
      );
      return null;
    }
    const name = `devotional-backup-${today}.json`;
    // The lock may have closed while the text was being made.
    return (await unlock())
      ? { name, mimeType: "application/json", text }
      : null;
  }

  async function record(text: string) {
    await data.record(text);
    setDownloaded(null);
    notify("Backup saved");
  }

  const saving = useWrite({
    action: "make a backup",
    async run() {
      // Before the unlock, since Android's picker would lock the journal again.
      const save = await chooseDestination();
      const file = save && (await createFile());
      if (file && (await save(file))) {
        await record(file.text);
      } else if (file) {
        setDownloaded(file.text);
      }
    },
  });

  const checking = useWrite({
    action: "check the backup",
    async run() {
      const file = await pickFile();
      if (
        file &&
        file.size <= MAX_BACKUP_BYTES &&
        (await file.text()) === downloaded
      ) {
        await record(downloaded);
      } else if (file) {
        notifyFailure(`“${file.name}” is not the backup that was just made.`);
      }
    },
  });

  const sharing = useWrite({
    action: "share a backup",
    async run() {
      const file = await createFile();
      if (file) {
        await shareTextFile(file);
      }
    },
  });

  return {
    isBusy: [saving, checking, sharing].some(({ isPending }) => isPending),
    save: () => saving.write(),
    share: () => sharing.write(),
    checkDownload: downloaded ? () => checking.write() : null,
  };
}
