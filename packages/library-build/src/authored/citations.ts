import type { LessonPassage, Source } from "@devotional/library";
import { z } from "zod";
import type { Corpus } from "../corpus";
import { resolveReference } from "../references";
import { prose, readDataFile, type SourcedParagraph } from "./data-file";

/** Reference to [author, citation]. */
const catalogueSchema = z.record(z.string(), z.tuple([prose, prose]));

export interface Citer {
  cite: (reference: string) => LessonPassage;
  /** One source for each work cited, opening at the first place cited. */
  sourcesOf: (paragraphs: SourcedParagraph[]) => Source[];
}

/**
 * The starter must cite books that it lacks, so citations are kept in a
 * catalogue, and every full build checks that against the texts.
 */
export function createCiter(
  corpus: Corpus,
  catalogue = readDataFile("citations.json", catalogueSchema)
): Citer {
  function cite(reference: string): LessonPassage {
    const piece = resolveReference(corpus, reference);
    const [author, citation] = catalogue[reference] ?? [];
    const isStale =
      corpus.edition === "full" &&
      (piece?.author !== author || piece?.citation !== citation);
    if (author === undefined || citation === undefined || isStale) {
      const entry = piece
        ? JSON.stringify([piece.author, piece.citation])
        : "(build the full edition to see it)";
      throw new Error(`data/citations.json needs "${reference}": ${entry}`);
    }
    return { author, citation, piece };
  }

  function sourcesOf(paragraphs: SourcedParagraph[]): Source[] {
    return paragraphs
      .flatMap(({ sources }) => sources.map(cite))
      .map(({ citation, piece }) => ({
        citation,
        paragraphId: piece?.paragraphs[0]?.id ?? null,
      }))
      .filter(
        (source, index, all) =>
          all.findIndex(({ citation }) => citation === source.citation) ===
          index
      );
  }

  return { cite, sourcesOf };
}
