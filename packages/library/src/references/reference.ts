/** Both ends are included, and counting starts at 1. */
interface Range {
  first: number;
  last: number;
}

type Reference =
  | { kind: "whole"; id: string }
  | { kind: "paragraphs" | "sentences"; id: string; range: Range };

const ID = "[a-z][a-z0-9-]*(?:\\.[a-z0-9_-]+)+";
const NUMBER = "[1-9]\\d{0,3}";
const WHOLE = new RegExp(`^${ID}$`);
const PARAGRAPHS = new RegExp(`^(${ID})\\.(${NUMBER})-(${NUMBER})$`);
const SENTENCES = new RegExp(`^(${ID}):(${NUMBER})(?:-(${NUMBER}))?$`);

export class BrokenReferenceError extends Error {
  constructor(reference: string, reason: string) {
    super(`Broken reference "${reference}": ${reason}.`);
  }
}

function matchRange(pattern: RegExp, text: string) {
  const [, id, first, last = first] = pattern.exec(text) ?? [];
  if (id === undefined) {
    return;
  }
  const range = { first: Number(first), last: Number(last) };
  if (range.last < range.first) {
    throw new BrokenReferenceError(text, "the range runs backwards");
  }
  return { id, range };
}

/**
 * Reads `gleanings.5` (a section), `gleanings.5.2` (a paragraph),
 * `gleanings.5.2-4` (paragraphs), and `gleanings.5.2:3` or `gleanings.5.2:3-4`
 * (sentences of a paragraph).
 */
export function parseReference(text: string): Reference {
  const sentences = matchRange(SENTENCES, text);
  if (sentences) {
    return { kind: "sentences", ...sentences };
  }
  const paragraphs = matchRange(PARAGRAPHS, text);
  if (paragraphs) {
    return { kind: "paragraphs", ...paragraphs };
  }
  if (WHOLE.test(text)) {
    return { kind: "whole", id: text };
  }
  throw new BrokenReferenceError(
    text,
    "write it like gleanings.5, gleanings.5.2, gleanings.5.2-4 or gleanings.5.2:3-4"
  );
}

/** A section's id is its book's and one more part. */
export const referencedSectionId = (reference: string): string =>
  parseReference(reference).id.split(".", 2).join(".");
