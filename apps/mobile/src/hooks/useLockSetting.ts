import { useQuery } from "@tanstack/react-query";
import { useAtom, useSetAtom } from "jotai";
import { lockDevice } from "@/lib/device/lock";
import { tryWrite } from "@/lib/notify";
import {
  lockAtom,
  promptAtom,
  unlockAtom,
  writeSecureFlagAtom,
} from "@/lib/store/journal-lock";
import { useForeground } from "./useForeground";
import { useSaveSettings } from "./useSettings";

export function useLockSetting() {
  const [{ isOn }, send] = useAtom(lockAtom);
  const prompt = useSetAtom(promptAtom);
  const unlock = useSetAtom(unlockAtom);
  const writeSecureFlag = useSetAtom(writeSecureFlagAtom);
  const saveSettings = useSaveSettings();
  const availability = useQuery({
    queryKey: ["lock-availability"],
    queryFn: lockDevice.availability,
    staleTime: 0,
  });
  // The user may have gone to set a passcode.
  useForeground(() => availability.refetch());

  // Either flag keeps the lock on, so a failure between the two leaves it on.
  async function switchOn() {
    // Passing the prompt once proves that the user will be able to get back in.
    if (
      (await prompt("Lock your journal")) === "passed" &&
      (await saveSettings({ journalLock: true }))
    ) {
      send({ type: "shut" });
      // The flag in the database already holds the lock.
      await writeSecureFlag(true).catch(() => undefined);
    }
  }

  async function switchOff() {
    if (
      (await unlock()) &&
      (await tryWrite("that setting", () => writeSecureFlag(false)))
    ) {
      await saveSettings({ journalLock: false });
    }
  }

  return {
    isOn,
    availability: availability.data,
    setOn: (value: boolean) => (value ? switchOn() : switchOff()),
  };
}
