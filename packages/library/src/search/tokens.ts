import { APOSTROPHES, foldedWords } from "../fold";

const LETTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*`;
const WORD_SOURCE = `${LETTERS}(?:[${APOSTROPHES}]+[\\p{Cf}]*${LETTERS})*`;
const HYPHEN_SOURCE = `[${APOSTROPHES}]*[-\\u2010\\u2011][${APOSTROPHES}\\p{Cf}]*`;

/** A word with any others hyphenated to it. */
export const COMPOUND = new RegExp(
  `${WORD_SOURCE}(?:${HYPHEN_SOURCE}${WORD_SOURCE})*`,
  "gu"
);
const WORD = new RegExp(WORD_SOURCE, "gu");
const HYPHEN = new RegExp(`^${HYPHEN_SOURCE}$`, "u");
const PLAIN_WORD = /^[A-Za-z]+$/;

/** A word as the index sees it, and where it stands in the verbatim text. */
export interface Token {
  end: number;
  /** Tied to the token before by a hyphen, or as its possessive. */
  isJoined: boolean;
  start: number;
  word: string;
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: verbatim, index: start } of text.matchAll(WORD)) {
    const gap = text.slice(tokens.at(-1)?.end, start);
    // Most words need no folding, which is the slow part.
    const words = PLAIN_WORD.test(verbatim)
      ? [verbatim.toLowerCase()]
      : foldedWords(verbatim);
    for (const [position, word] of words.entries()) {
      tokens.push({
        word,
        start,
        end: start + verbatim.length,
        isJoined: position > 0 || (gap !== " " && HYPHEN.test(gap)),
      });
    }
  }
  return tokens;
}
