import { useAtom, useSetAtom, useStore } from "jotai";
import { useCallback } from "react";
import { useLatestSettings, useSettings } from "@/lib/db/settings";
import { lockDevice } from "@/lib/device/lock";
import { lockStateAtom, promptAtom } from "@/lib/store/journal-lock";
import { viewOf } from "@/lib/store/lock-state";

/** The journal lock, which also guards exports and backups. */
export function useJournalLock() {
  const [state, send] = useAtom(lockStateAtom);
  const prompt = useSetAtom(promptAtom);
  const store = useStore();
  const latestSettings = useLatestSettings();

  /** Resolves to whether the journal may be read or changed, prompting if it is locked. */
  const unlock = useCallback(async () => {
    const { journalLock } = await latestSettings();
    const access = () => viewOf(store.get(lockStateAtom), journalLock).access;
    if (access() === "checking") {
      send({ type: "flag", isOn: await lockDevice.readFlag() });
    }
    return (
      access() !== "locked" ||
      (await prompt("Unlock your journal")) !== "refused"
    );
  }, [latestSettings, store, send, prompt]);

  return {
    ...viewOf(state, useSettings().journalLock),
    unlock,
    prompt,
    lock: () => send({ type: "shut" }),
    async writeSecureFlag(isOn: boolean) {
      await lockDevice.writeFlag(isOn);
      send({ type: "flag", isOn });
    },
  };
}
