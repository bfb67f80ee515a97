import type { Piece } from "@devotional/library";
import type { Corpus, CorpusParagraph, CorpusSection } from "../corpus";
import { LEFT_OUT_OF_STARTER } from "../sources/starter-repairs";
import {
  BrokenReferenceError,
  parseReference,
  type Reference,
} from "./reference";
import { splitSentences } from "./sentences";
import { STARTER_DRIFT } from "./starter-drift";

function idOf(reference: Reference): string {
  if (reference.kind === "whole") {
    return reference.id;
  }
  return reference.kind === "paragraphs"
    ? reference.sectionId
    : reference.paragraphId;
}

function isBeyondStarter(corpus: Corpus, reference: Reference): boolean {
  const id = idOf(reference);
  const [bookId = "", sectionKey] = id.split(".");
  return (
    !corpus.book(bookId) ||
    LEFT_OUT_OF_STARTER.includes(`${bookId}.${sectionKey}`) ||
    (reference.kind === "sentences" &&
      reference.range.last > (STARTER_DRIFT[id] ?? Number.POSITIVE_INFINITY))
  );
}

const numbersOf = (paragraphs: CorpusParagraph[]) =>
  paragraphs.flatMap(({ printedNumber }) => printedNumber ?? []);

/** Only the publisher's own paragraph numbers are cited: ours may differ from any printed book. */
function cite(section: CorpusSection, paragraphs: CorpusParagraph[]): string {
  const numbers = numbersOf(paragraphs);
  if (
    numbers.length === 0 ||
    paragraphs.length === section.paragraphs.length ||
    // A lone number, such as a Hidden Word's, adds nothing to its section's.
    numbersOf(section.paragraphs).length === 1
  ) {
    return section.citation;
  }
  const ends = new Set([numbers[0], numbers.at(-1)]);
  return `${section.citation}, ¶${[...ends].join("–")}`;
}

function toPiece(
  section: CorpusSection,
  paragraphs: CorpusParagraph[],
  isExcerpt = false
): Piece {
  return {
    author: section.author,
    citation: cite(section, paragraphs),
    isExcerpt,
    paragraphs: paragraphs.map(({ id, kind, text }) => ({ id, kind, text })),
  };
}

/**
 * Gives the referenced text, or null for what only the full edition holds.
 * Throws a BrokenReferenceError for a reference that points at nothing.
 */
export function resolveReference(corpus: Corpus, text: string): Piece | null {
  const reference = parseReference(text);
  if (corpus.edition === "starter" && isBeyondStarter(corpus, reference)) {
    return null;
  }

  const id = idOf(reference);
  const paragraph = corpus.paragraph(id);
  const section = corpus.section(paragraph?.sectionId ?? id);
  if (!section) {
    throw new BrokenReferenceError(
      text,
      `the ${corpus.edition} edition has no ${id}`
    );
  }
  if (reference.kind === "whole") {
    return toPiece(section, paragraph ? [paragraph] : section.paragraphs);
  }

  const { first, last } = reference.range;
  const pick = <Item>(items: Item[]) => {
    if (last > items.length) {
      throw new BrokenReferenceError(
        text,
        `${id} has only ${items.length} ${reference.kind}`
      );
    }
    return items.slice(first - 1, last);
  };
  if (reference.kind === "paragraphs") {
    if (paragraph) {
      throw new BrokenReferenceError(text, `${id} is not a section`);
    }
    return toPiece(section, pick(section.paragraphs));
  }
  if (!paragraph) {
    throw new BrokenReferenceError(text, `${id} is not a paragraph`);
  }
  const excerpt = pick(splitSentences(paragraph.text)).join("").trimEnd();
  return toPiece(
    section,
    [{ ...paragraph, text: excerpt }],
    excerpt !== paragraph.text
  );
}

export function textOf(piece: Piece): string {
  return piece.paragraphs.map(({ text }) => text).join("\n\n");
}
