import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  CITATIONS_SCHEMA,
  type CitedText,
  type Source,
} from "@devotional/library";
import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus } from "../corpus";
import { resolveReference } from "../references";
import { DATA_DIRECTORY, type SourcedParagraph } from "./data-file";

/**
 * The starter must cite books that it lacks, so their citations are kept here,
 * as lines of `reference | author | citation`. A test holds them to the texts.
 */
export const CATALOGUE_FILE = join(DATA_DIRECTORY, "citations.txt");
export const CATALOGUE_SEPARATOR = " | ";

export interface Citer {
  cite: (reference: string) => CitedText;
  /** One source for each citation, opening at the first place cited. */
  sourcesOf: (paragraphs: SourcedParagraph[]) => Source[];
}

const readCatalogue = () =>
  readFileSync(CATALOGUE_FILE, "utf8")
    .trim()
    .split("\n")
    .map((line) => line.trim().split(CATALOGUE_SEPARATOR));

export function writeCitations(db: Database, corpus: Corpus) {
  db.exec(CITATIONS_SCHEMA);
  for (const bind of corpus.edition === "starter" ? readCatalogue() : []) {
    db.exec("insert into absent_text values (?, ?, ?)", { bind });
  }
}

export function createCiter(corpus: Corpus): Citer {
  const catalogue = readCatalogue();

  function cite(reference: string): CitedText {
    const piece = resolveReference(corpus, reference);
    if (piece) {
      return { author: piece.author, citation: piece.citation, piece };
    }
    const [, author, citation] =
      catalogue.find(([listed]) => listed === reference) ?? [];
    if (!(author && citation)) {
      throw new Error(
        `data/citations.txt lacks "${reference}"; docs/devotions.md says how to refresh it.`
      );
    }
    return { author, citation, piece };
  }

  function sourcesOf(paragraphs: SourcedParagraph[]): Source[] {
    return paragraphs
      .flatMap(({ sources }) => sources.map(cite))
      .filter(isFirstOfItsCitation)
      .map(({ citation, piece }) => ({
        citation,
        paragraphId: piece?.paragraphs[0]?.id ?? null,
      }));
  }

  return { cite, sourcesOf };
}

export const isFirstOfItsCitation = (
  passage: CitedText,
  index: number,
  all: CitedText[]
): boolean =>
  all.findIndex(({ citation }) => citation === passage.citation) === index;
