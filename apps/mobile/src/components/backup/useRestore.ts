import {
  type Backup,
  BackupRefusedError,
  type RestorePreview,
  readBackup,
} from "@devotional/storage/backup";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useReminderPermission } from "@/components/reminders/permission";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useSpokenChange } from "@/hooks/useSpokenChange";
import { useUpdatePosition } from "@/hooks/useUpdatePosition";
import { useBackupData } from "@/lib/db/backup";
import { useWrite } from "@/lib/db/write";
import { pickFile } from "@/lib/device/files";
import { lockDevice } from "@/lib/device/lock";
import { notify } from "@/lib/notify";

const UNREADABLE =
  "That file could not be read. Save a copy of it on this device, then try again.";

export interface PendingRestore {
  backup: Backup;
  /** Whether this device can lock, if the backup's journal is locked and this one is not. */
  lock: Awaited<ReturnType<typeof lockDevice.availability>> | null;
  preview: RestorePreview;
}

export type Restore = ReturnType<typeof useRestore>;

/** Choosing a file checks it and shows what it would change; only `apply` changes anything. */
export function useRestore(onSettingsRestored?: () => Promise<unknown>) {
  const data = useBackupData();
  const { access, isOn, unlock, writeSecureFlag } = useJournalLock();
  const { askIfWanted } = useReminderPermission();
  const updatePosition = useUpdatePosition();
  const [pending, setPending] = useState<PendingRestore | null>(null);
  if (pending && access === "locked") {
    setPending(null);
  }

  const review = useMutation({
    async mutationFn(read: () => Promise<Backup | null> | Backup) {
      setPending(null);
      const backup = await read();
      // Asked after the picker, which on Android would lock the journal again.
      if (backup && (await unlock())) {
        const bringsLock = backup.settings.journalLock && !isOn;
        setPending({
          backup,
          preview: await data.preview(backup),
          lock: bringsLock ? await lockDevice.availability() : null,
        });
      }
    },
    // A refusal can hold journal text, which must not stay in the cache.
    gcTime: 0,
  });

  async function restore(
    { backup, lock }: PendingRestore,
    withSettings: boolean
  ) {
    const canLock = lock === "available";
    const settings = await data.restore({ backup, withSettings, canLock });
    if (settings.journalLock) {
      // The flag in the database already holds the lock.
      await writeSecureFlag(true).catch(() => undefined);
    }
    setPending(null);
    notify(backup.isDamaged ? "Added what could be read" : "Backup restored");
    if (withSettings && !backup.isDamaged) {
      await onSettingsRestored?.();
      // A new phone has given neither permission. One prompt follows the other.
      askIfWanted(settings).then(() => updatePosition());
    }
  }

  const apply = useWrite({
    action: "restore the backup",
    run: async (withSettings: boolean) =>
      pending && (await restore(pending, withSettings)),
  });

  const refusal =
    review.error instanceof BackupRefusedError ? review.error : null;
  const problem = review.error && (refusal?.message ?? UNREADABLE);
  const readable = refusal?.readable;
  useSpokenChange(pending ? "The backup is ready to restore." : problem);

  return {
    pending,
    problem,
    isBusy: review.isPending || apply.isPending,
    choose: () =>
      review.mutate(() => pickFile().then((file) => file && readBackup(file))),
    reviewDamaged: readable && (() => review.mutate(() => readable)),
    apply: apply.write,
    cancel() {
      setPending(null);
      review.reset();
    },
  };
}
