import { readDailyQuestion } from "@devotional/library";
import { exportJournal } from "@devotional/storage/journal";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { content } from "@/lib/db/content";
import { shareTextFile } from "@/lib/device/files";
import { adviceFor, notifyFailure } from "@/lib/notify";
import { journalWriterAtom } from "@/lib/store/journal";
import { unlockAtom } from "@/lib/store/journal-lock";
import { useToday } from "./useMoment";
import { useStorage } from "./useStorage";

export function useExportJournal() {
  const storage = useStorage();
  const today = useToday();
  const unlock = useSetAtom(unlockAtom);
  const writer = useAtomValue(journalWriterAtom);
  return useMutation({
    async mutationFn() {
      if (!(await unlock())) {
        return;
      }
      const text = await exportJournal(storage, {
        drafts: await writer.listDrafts(),
        questionOf: (day) => readDailyQuestion(content, day),
      });
      // The lock may have closed while the text was being made.
      if (await unlock()) {
        await shareTextFile({
          name: `journal-${today}.txt`,
          mimeType: "text/plain",
          text,
        });
      }
    },
    onError: (error) =>
      notifyFailure(`Could not export your journal. ${adviceFor(error)}`),
  });
}
