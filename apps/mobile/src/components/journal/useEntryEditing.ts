import type { EntryInput } from "@devotional/storage/journal";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useForeground } from "@/hooks/useForeground";
import { useJournalLock } from "@/hooks/useJournalLock";
import {
  useEntryWrites,
  useJournalWriter,
  useRetryUnsavedDrafts,
} from "@/lib/db/journal";
import { notify } from "@/lib/notify";

/** The editor's writes. Those that end the editing go back once they succeed. */
export function useEntryEditing(id: string) {
  const writer = useJournalWriter();
  const { saveDraft, save, discardDraft, remove } = useEntryWrites(id);
  const retryUnsavedDrafts = useRetryUnsavedDrafts();
  const { unlock } = useJournalLock();
  const navigation = useNavigation();
  const [isDraftStored, setDraftStored] = useState(() => !writer.isUnsaved(id));
  const isEnding = useRef<boolean>(false);

  // The user may have gone to free some space.
  useForeground(async () => {
    if (!isDraftStored) {
      await retryUnsavedDrafts();
      setDraftStored(!writer.isUnsaved(id));
    }
  });

  async function end(write: () => Promise<boolean>, done: string) {
    if (isEnding.current) {
      return;
    }
    isEnding.current = true;
    // A confirmation can outlast the unlock that it was asked under.
    if ((await unlock()) && (await write())) {
      notify(done);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else {
      isEnding.current = false;
    }
  }

  return {
    isDraftStored,
    keepDraft: (input: EntryInput) => saveDraft(input).then(setDraftStored),
    save: (input: EntryInput) => end(() => save(input), "Entry saved"),
    discard: () => end(discardDraft, "Draft discarded"),
    remove: () => end(remove, "Entry deleted"),
  };
}
