import type { Paragraph, Piece } from "../texts";
import { BrokenReferenceError, parseReference } from "./reference";
import { splitSentences } from "./sentences";

type NumberedParagraph = Paragraph & { printedNumber: string | null };

/** What the build's corpus and the app's database both know of a section. */
interface CitableSection {
  author: string;
  citation: string;
  id: string;
  paragraphs: NumberedParagraph[];
}

/** Paris Talks is listeners' notes, but for the Tablet that ends it. */
export const isRecordedTalk = (sectionId: string): boolean =>
  sectionId.startsWith("paris-talks.") && sectionId !== "paris-talks.59";

export const textOf = ({ paragraphs }: Pick<Piece, "paragraphs">): string =>
  paragraphs.map(({ text }) => text).join("\n\n");

interface Cited {
  citation: string;
  isExcerpt?: boolean;
  isTalk?: boolean;
}

/** "Paris Talks, 6 (recorded talk, excerpt)" */
export function labelledCitation({
  citation,
  isExcerpt,
  isTalk,
}: Cited): string {
  const labels = [isTalk && "recorded talk", isExcerpt && "excerpt"]
    .filter(Boolean)
    .join(", ");
  return labels ? `${citation} (${labels})` : citation;
}

export const authorAndCitation = (cited: Cited & { author: string }): string =>
  `${cited.author}, ${labelledCitation(cited)}`;

const numbersOf = (paragraphs: NumberedParagraph[]) =>
  paragraphs.flatMap(({ printedNumber }) => printedNumber ?? []);

/** Only the publisher's own paragraph numbers are cited: ours may differ from any printed book. */
function cite(section: CitableSection, paragraphs: NumberedParagraph[]) {
  const numbers = numbersOf(paragraphs);
  if ([0, numbersOf(section.paragraphs).length].includes(numbers.length)) {
    return section.citation;
  }
  const ends = new Set([numbers[0], numbers.at(-1)]);
  return `${section.citation}, ¶${[...ends].join("–")}`;
}

function select(section: CitableSection, text: string): NumberedParagraph[] {
  const reference = parseReference(text);
  const { id } = reference;
  const paragraph = section.paragraphs.find((one) => one.id === id);
  if (!paragraph && id !== section.id) {
    throw new BrokenReferenceError(text, `the library has no ${id}`);
  }
  if (reference.kind === "whole") {
    return paragraph ? [paragraph] : section.paragraphs;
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
    return pick(section.paragraphs);
  }
  if (!paragraph) {
    throw new BrokenReferenceError(text, `${id} is not a paragraph`);
  }
  const sentences = pick(splitSentences(paragraph.text));
  return [{ ...paragraph, text: sentences.join("").trimEnd() }];
}

/** The part of its section that a reference names. Throws a BrokenReferenceError if there is none. */
export function selectPiece(section: CitableSection, reference: string): Piece {
  const paragraphs = select(section, reference);
  const isWhole = ({ id, text }: Paragraph) =>
    section.paragraphs.some((one) => one.id === id && one.text === text);
  return {
    reference,
    author: section.author,
    citation: cite(section, paragraphs),
    isExcerpt: !paragraphs.every(isWhole),
    isTalk: isRecordedTalk(section.id),
    paragraphs: paragraphs.map(({ id, kind, text }) => ({ id, kind, text })),
  };
}
