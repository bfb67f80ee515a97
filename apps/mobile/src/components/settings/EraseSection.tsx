import { reloadAppAsync } from "expo";
import { clearReminders } from "@/components/reminders/clear-reminders";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/confirm";
import { useJournalLock } from "@/hooks/useJournalLock";
import { eraseUserDatabase } from "@/lib/db/user-database";
import { useWrite } from "@/lib/db/write";
import { clearTemporaryFiles } from "@/lib/device/files";
import { lockDevice } from "@/lib/device/lock";
import { clearWidgets } from "@/widgets/useWidgetSync";

const QUESTION = {
  title: "Erase everything?",
  message:
    "Your journal, devotions, marks, settings and reminders are removed from this device, and cannot be brought back. Backups and exports that you saved are not touched.",
  action: "Erase",
};

async function eraseEverything() {
  // Each part goes even if another fails. The lock goes only after what it guards.
  const parts = [
    () => eraseUserDatabase().then(() => lockDevice.writeFlag(false)),
    clearTemporaryFiles,
    clearReminders,
    clearWidgets,
  ];
  const erasing = parts.map(async (erase) => await erase());
  await Promise.allSettled(erasing);
  await Promise.all(erasing);
  // Clears what is still in memory.
  await reloadAppAsync();
}

export function EraseSection() {
  const { unlock } = useJournalLock();
  const { write, isPending } = useWrite({
    action: "erase everything",
    async run() {
      // The lock is asked last, since a confirmation can outlast an unlock.
      if (await unlock()) {
        await eraseEverything();
      }
    },
  });
  return (
    <Button
      className="mt-3"
      disabled={isPending}
      label="Erase everything"
      onPress={async () => (await confirm(QUESTION)) && write()}
      tone="danger"
      variant="outline"
    />
  );
}
