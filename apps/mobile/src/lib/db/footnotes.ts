import { readFootnotes } from "@devotional/library";
import { useQuery } from "@tanstack/react-query";
import { content } from "./content";

export const useFootnotes = (sectionId: string) =>
  useQuery({
    queryKey: ["footnotes", sectionId],
    queryFn: () => readFootnotes(content, sectionId),
  });
