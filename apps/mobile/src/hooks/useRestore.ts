import { isDamage } from "@devotional/storage";
import {
  type Backup,
  BackupRefusedError,
  previewRestore,
  type RestorePreview,
  readBackup,
  restoreBackup,
} from "@devotional/storage/backup";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { pickFile } from "@/lib/device/files";
import { lockDevice } from "@/lib/device/lock";
import { deviceReminders } from "@/lib/device/reminders";
import { adviceFor, notify, notifyFailure } from "@/lib/notify";
import { journalWriterAtom } from "@/lib/store/journal";
import {
  lockAtom,
  unlockAtom,
  writeSecureFlagAtom,
} from "@/lib/store/journal-lock";
import { reminderPermissionAtom } from "@/lib/store/reminders";
import { loadUserDataAtom } from "@/lib/store/user-data";
import { useStorage } from "./useStorage";

const DAMAGED =
  "The backup is sound, but the data on this device is damaged, so the two cannot be merged.";

interface PendingRestore {
  backup: Backup;
  preview: RestorePreview;
}

/** Choosing a file checks it and shows what it holds; only `apply` changes anything. */
export function useRestore() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const { access } = useAtomValue(lockAtom);
  const unlock = useSetAtom(unlockAtom);
  const writeSecureFlag = useSetAtom(writeSecureFlagAtom);
  const loadUserData = useSetAtom(loadUserDataAtom);
  const writer = useAtomValue(journalWriterAtom);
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
        setPending({ backup, preview: await previewRestore(storage, backup) });
      }
    },
  });

  async function restore(backup: Backup, withSettings: boolean) {
    const canLock = (await lockDevice.availability()) === "available";
    // The merge protects only the drafts that it can see.
    await writer.storeHeld();
    const { journalLock } = await restoreBackup(storage, {
      backup,
      withSettings,
      canLock,
    });
    if (journalLock) {
      // The flag in the database already holds the lock.
      await writeSecureFlag(true).catch(() => undefined);
    }
    await loadUserData(storage);
    await queryClient.invalidateQueries();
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

  const apply = useMutation({
    async mutationFn(withSettings: boolean) {
      if (pending) {
        await restore(pending.backup, withSettings);
        setPending(null);
        notify("Backup restored");
        if (withSettings) {
          askToRemind(pending.backup);
        }
      }
    },
    onError(error) {
      if (isDamage(error)) {
        setPending(null);
      } else {
        notifyFailure(`Could not restore the backup. ${adviceFor(error)}`);
      }
    },
  });

  const isDamaged = isDamage(choose.error) || isDamage(apply.error);
  return {
    pending,
    isDamaged,
    problem: isDamaged
      ? DAMAGED
      : choose.error && describeProblem(choose.error),
    isBusy: choose.isPending || apply.isPending,
    choose: () => {
      apply.reset();
      choose.mutate();
    },
    apply: apply.mutate,
    cancel: () => setPending(null),
  };
}

const describeProblem = (error: Error) =>
  error instanceof BackupRefusedError
    ? error.message
    : "That file could not be read. Save a copy of it on this device, then try again.";
