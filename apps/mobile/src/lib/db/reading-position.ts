import {
  type ReadingPosition,
  readReadingPosition,
  type Storage,
  saveReadingPosition,
} from "@devotional/storage";
import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useStorage } from "./storage";
import { useWrite } from "./write";

const positionQuery = (storage: Storage, bookId: string) =>
  queryOptions({
    queryKey: ["reading-position", bookId],
    queryFn: () => readReadingPosition(storage, bookId),
  });

/** The id of the paragraph at which a book was left. */
export const useReadingPosition = (bookId: string) =>
  useQuery({
    ...positionQuery(useStorage(), bookId),
    select: (position) => position?.paragraphId ?? null,
  });

/** Where the book that holds a paragraph was left, to the line. */
export const useExactReadingPosition = (paragraphId: string) =>
  useQuery(positionQuery(useStorage(), paragraphId.split(".", 1).join("")));

export function useSaveReadingPosition() {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "save your place",
    toast: "first",
    run(position: ReadingPosition) {
      // First, since the book may be reopened before the write ends.
      client.setQueryData(
        positionQuery(storage, position.bookId).queryKey,
        position
      );
      return saveReadingPosition(storage, position);
    },
  }).write;
}
