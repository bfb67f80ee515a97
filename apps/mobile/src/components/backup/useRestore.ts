import { isDamage } from "@devotional/storage";
import {
  type Backup,
  BackupRefusedError,
  type RestorePreview,
  readBackup,
} from "@devotional/storage/backup";
import { useMutation } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { useState } from "react";
import { reminderPermissionAtom } from "@/components/reminders/permission";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useBackupData } from "@/lib/db/backup";
import { useWrite } from "@/lib/db/write";
import { pickFile } from "@/lib/device/files";
import { lockDevice } from "@/lib/device/lock";
import { deviceReminders } from "@/lib/device/reminders";
import { notify } from "@/lib/notify";

const DAMAGED =
  "The backup is sound, but the data on this device is damaged, so the two cannot be merged.";

interface PendingRestore {
  backup: Backup;
  preview: RestorePreview;
}

/** Choosing a file checks it and shows what it holds; only `apply` changes anything. */
export function useRestore() {
  const data = useBackupData();
  const { access, unlock, writeSecureFlag } = useJournalLock();
  const [metDamage, setMetDamage] = useState(false);
  const [permission, setPermission] = useAtom(reminderPermissionAtom);
  const [pending, setPending] = useState<PendingRestore | null>(null);
  if (pending && access === "locked") {
    setPending(null);
  }

  const choose = useMutation({
    async mutationFn() {
      setPending(null);
      const file = await pickFile();
      const backup = file && (await readBackup(file));
      // Asked after the picker, which on Android would lock the journal again.
      if (backup && (await unlock())) {
        setPending({ backup, preview: await data.preview(backup) });
      }
    },
  });

  async function restore(backup: Backup, withSettings: boolean) {
    const canLock = (await lockDevice.availability()) === "available";
    const { journalLock } = await data.restore({
      backup,
      withSettings,
      canLock,
    });
    if (journalLock) {
      // The flag in the database already holds the lock.
      await writeSecureFlag(true).catch(() => undefined);
    }
  }

  /** A new phone has not yet been asked, and would stay silent. */
  function askToRemind({ settings }: Backup) {
    const isWanted =
      settings.remindMorning ||
      settings.remindEvening ||
      settings.remindFeasts ||
      settings.remindHolyDays;
    if (isWanted && permission === "undetermined") {
      deviceReminders.requestPermission().then(setPermission, console.warn);
    }
  }

  const apply = useWrite({
    action: "restore the backup",
    async run(withSettings: boolean) {
      if (!pending) {
        return;
      }
      try {
        await restore(pending.backup, withSettings);
        notify("Backup restored");
        if (withSettings) {
          askToRemind(pending.backup);
        }
      } catch (error) {
        if (!isDamage(error)) {
          throw error;
        }
        setMetDamage(true);
      }
      setPending(null);
    },
  });

  const isDamaged = isDamage(choose.error) || metDamage;
  return {
    pending,
    isDamaged,
    problem: isDamaged
      ? DAMAGED
      : choose.error && describeProblem(choose.error),
    isBusy: choose.isPending || apply.isPending,
    choose: () => {
      setMetDamage(false);
      choose.mutate();
    },
    apply: apply.write,
    cancel: () => setPending(null),
  };
}

const describeProblem = (error: Error) =>
  error instanceof BackupRefusedError
    ? error.message
    : "That file could not be read. Save a copy of it on this device, then try again.";
