import { readReadingPosition, saveReadingPosition } from "@devotional/storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { tryWrite } from "@/lib/notify";
import { useStorage } from "./useStorage";

const keyOf = (bookId: string) => ["reading-position", bookId];

export function useReadingPosition(bookId: string) {
  const storage = useStorage();
  return useQuery({
    queryKey: keyOf(bookId),
    queryFn: () => readReadingPosition(storage, bookId),
  });
}

export function useSaveReadingPosition(bookId: string) {
  const storage = useStorage();
  const client = useQueryClient();
  return useCallback(
    (paragraphId: string) =>
      tryWrite("your place", async () => {
        await saveReadingPosition(storage, { bookId, paragraphId });
        client.setQueryData(keyOf(bookId), paragraphId);
      }),
    [storage, client, bookId]
  );
}
