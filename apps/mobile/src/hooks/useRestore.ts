import {
  type Backup,
  BackupRefusedError,
  previewRestore,
  type RestorePreview,
  readBackup,
  restoreBackup,
} from "@devotional/storage/backup";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { pickFile } from "@/lib/device/files";
import { lockDevice } from "@/lib/device/lock";
import { notify, tryWrite } from "@/lib/notify";
import {
  lockAtom,
  unlockAtom,
  writeSecureFlagAtom,
} from "@/lib/store/journal-lock";
import { loadUserDataAtom } from "@/lib/store/user-data";
import { useStorage } from "./useStorage";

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

  const apply = useMutation({
    async mutationFn(withSettings: boolean) {
      if (
        pending &&
        (await tryWrite("the restored data", () =>
          restore(pending.backup, withSettings)
        ))
      ) {
        setPending(null);
        notify("Backup restored");
      }
    },
  });

  return {
    pending,
    problem: choose.error && describeProblem(choose.error),
    isBusy: choose.isPending || apply.isPending,
    choose: () => choose.mutate(),
    apply: apply.mutate,
    cancel: () => setPending(null),
  };
}

const describeProblem = (error: Error) =>
  error instanceof BackupRefusedError
    ? error.message
    : "That file could not be read. Save a copy of it on this device, then try again.";
