import { useQuery } from "@tanstack/react-query";
import { useForeground } from "@/hooks/useForeground";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useSaveSettings } from "@/lib/db/settings";
import { useWrite } from "@/lib/db/write";
import { lockDevice } from "@/lib/device/lock";

export function useLockSetting() {
  const { isOn, lock, prompt, unlock, writeSecureFlag } = useJournalLock();
  const clearSecureFlag = useWrite({
    action: "save that setting",
    run: () => writeSecureFlag(false),
  }).write;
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
      lock();
      // The flag in the database already holds the lock.
      await writeSecureFlag(true).catch(() => undefined);
    }
  }

  async function switchOff() {
    if ((await unlock()) && (await clearSecureFlag())) {
      await saveSettings({ journalLock: false });
    }
  }

  return {
    isOn,
    availability: availability.data,
    setOn: (value: boolean) => (value ? switchOn() : switchOff()),
  };
}
