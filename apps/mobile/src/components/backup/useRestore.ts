import { isDamage } from "@devotional/storage";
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

const DAMAGED =
  "The backup is sound, but the data on this device is damaged, so the two cannot be merged.";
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
  const [metDamage, setMetDamage] = useState(false);
  const { askIfWanted } = useReminderPermission();
  const updatePosition = useUpdatePosition();
  const [pending, setPending] = useState<PendingRestore | null>(null);
  if (pending && access === "locked") {
    setPending(null);
  }

  const review = useMutation({
    async mutationFn(read: () => Promise<Backup | null> | Backup) {
      setMetDamage(false);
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
    notify(backup.isDamaged ? "Added what could be read" : "Backup restored");
    if (withSettings && !backup.isDamaged) {
      await onSettingsRestored?.();
      // A new phone has given neither permission. One prompt follows the other.
      askIfWanted(settings).then(() => updatePosition());
    }
  }

  const apply = useWrite({
    action: "restore the backup",
    async run(withSettings: boolean) {
      if (!pending) {
        return;
      }
      try {
        await restore(pending, withSettings);
      } catch (error) {
        if (!isDamage(error)) {
          throw error;
        }
        setMetDamage(true);
      }
      setPending(null);
    },
  });

  const isDamaged = isDamage(review.error) || metDamage;
  const refusal =
    review.error instanceof BackupRefusedError ? review.error : null;
  const problem = isDamaged
    ? DAMAGED
    : review.error && (refusal?.message ?? UNREADABLE);
  const readable = refusal?.readable;
  useSpokenChange(pending ? "The backup is ready to restore." : problem);

  return {
    pending,
    isDamaged,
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
