import type { Writing } from "@devotional/storage/journal";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useRef, useState } from "react";
import { notify, notifyFailure, tryWrite } from "@/lib/notify";
import { journalWriterAtom, LISTS_KEY } from "@/lib/store/journal";
import { unlockAtom } from "@/lib/store/journal-lock";
import { useForeground } from "./useForeground";

/** The editor's writes. Those that end the editing go back once they succeed. */
export function useEntryWrites(id: string) {
  const writer = useAtomValue(journalWriterAtom);
  const unlock = useSetAtom(unlockAtom);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isDraftStored, setDraftStored] = useState(() => !writer.isHeld(id));
  const isFailing = useRef<boolean>(false);
  const isEnding = useRef<boolean>(false);

  // Reads queue behind writes, so the lists see whatever was done here.
  useEffect(
    () => () => {
      queryClient.invalidateQueries({ queryKey: LISTS_KEY });
    },
    [queryClient]
  );

  // The user may have gone to free some space.
  useForeground(async () => {
    if (!isDraftStored) {
      await writer.storeHeld();
      isFailing.current = writer.isHeld(id);
      setDraftStored(!isFailing.current);
    }
  });

  async function keepDraft(writing: Writing) {
    const isStored = await writer.keepDraft(writing).then(
      () => true,
      () => false
    );
    // One toast for a run of failures, not one for each letter.
    if (!(isStored || isFailing.current)) {
      notifyFailure(
        "Could not store your draft. Check that this device has free space."
      );
    }
    isFailing.current = !isStored;
    setDraftStored(isStored);
  }

  async function end(what: string, write: () => Promise<void>, done: string) {
    if (isEnding.current) {
      return;
    }
    isEnding.current = true;
    // A confirmation can outlast the unlock that it was asked under.
    if ((await unlock()) && (await tryWrite(what, write))) {
      queryClient.invalidateQueries({ queryKey: LISTS_KEY });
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
    keepDraft,
    save: (writing: Writing) =>
      end("your entry", () => writer.save(writing), "Entry saved"),
    discard: () =>
      end("that change", () => writer.discardDraft(id), "Draft discarded"),
    remove: () => end("that change", () => writer.remove(id), "Entry deleted"),
  };
}
