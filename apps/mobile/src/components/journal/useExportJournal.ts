import { useJournalLock } from "@/hooks/useJournalLock";
import { useToday } from "@/hooks/useMoment";
import { useJournalText } from "@/lib/db/journal";
import { useWrite } from "@/lib/db/write";
import { shareTextFile } from "@/lib/device/files";

export function useExportJournal() {
  const today = useToday();
  const { unlock } = useJournalLock();
  const readJournalText = useJournalText();
  return useWrite({
    action: "export your journal",
    async run() {
      if (!(await unlock())) {
        return;
      }
      const text = await readJournalText();
      // The lock may have closed while the text was being made.
      if (await unlock()) {
        await shareTextFile({
          name: `journal-${today}.txt`,
          mimeType: "text/plain",
          text,
        });
      }
    },
  });
}
