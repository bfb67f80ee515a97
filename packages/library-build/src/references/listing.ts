import {
  countWords,
  type Paragraph,
  splitSentences,
  textOf,
} from "@devotional/library";
import type { Corpus } from "../corpus";
import { resolveReference } from "./resolve";

function listParagraph({ id, kind, text }: Paragraph): string {
  const sentences = splitSentences(text).map(
    (sentence, index) =>
      `  :${index + 1} (${countWords(sentence)}) ${sentence.trim()}`
  );
  return [`${id} (${kind}, ${countWords(text)} words)`, ...sentences].join(
    "\n"
  );
}

function listReference(corpus: Corpus, reference: string): string {
  const piece = resolveReference(corpus, reference);
  if (!piece) {
    throw new Error(
      `The starter edition does not hold ${reference}. Run npm run library:fetch for the full one.`
    );
  }
  const text = textOf(piece);
  const heading = `# ${reference}: ${piece.author}, ${piece.citation} (${countWords(text)} words)`;
  // Numbering an excerpt's sentences afresh would give numbers that no reference uses.
  const body = piece.isExcerpt ? [text] : piece.paragraphs.map(listParagraph);
  return [heading, ...body].join("\n");
}

/** A book or a reference, with the ids and counts that choosing a selection needs. */
export function listText(corpus: Corpus, bookOrReference: string): string {
  const references = corpus
    .book(bookOrReference)
    ?.sections.map(({ id }) => id) ?? [bookOrReference];
  return references
    .map((reference) => listReference(corpus, reference))
    .join("\n\n");
}

export function listBooks(corpus: Corpus): string {
  return corpus.books.map(({ id, title }) => `${id}: ${title}`).join("\n");
}
