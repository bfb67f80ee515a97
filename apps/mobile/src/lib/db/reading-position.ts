import { readReadingPosition, saveReadingPosition } from "@devotional/storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useStorage } from "./storage";
import { useWrite } from "./write";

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
  return useWrite({
    action: "save your place",
    async run(paragraphId: string) {
      await saveReadingPosition(storage, { bookId, paragraphId });
      client.setQueryData(keyOf(bookId), paragraphId);
    },
  }).write;
}
