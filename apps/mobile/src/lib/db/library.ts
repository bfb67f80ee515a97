import {
  listShelves,
  readContents,
  readEdition,
  readSection,
} from "@devotional/library";
import { useQuery } from "@tanstack/react-query";
import { content } from "./content";

export const useEdition = () =>
  useQuery({
    queryKey: ["library", "edition"],
    queryFn: () => readEdition(content),
  });

export const useShelves = () =>
  useQuery({
    queryKey: ["library", "shelves"],
    queryFn: async () => ({
      edition: await readEdition(content),
      shelves: await listShelves(content),
    }),
  });

export const useContents = (bookId: string) =>
  useQuery({
    queryKey: ["library", "contents", bookId],
    queryFn: () => readContents(content, bookId),
  });

export const useSection = (sectionId: string) =>
  useQuery({
    queryKey: ["library", "section", sectionId],
    queryFn: () => readSection(content, sectionId),
  });
