import { foldJoined } from "@devotional/library/fold";
import { MAX_ENTRY_LENGTH } from "../vocabulary";

const EXCERPT_LENGTH = 240;
const WORDS_BEFORE_MATCH = 4;
const LETTERS_BEFORE_MATCH = 20;
const WORD = /\S+/g;

export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** The words from just before the first that holds `term`, and whether any were passed over. */
function fromMatch(words: string[], term: string) {
  // One fold for all the words costs far less than one for each.
  const folded = term ? foldJoined(words.join("\n")).split("\n") : [];
  const match = folded.findIndex((word) => word.includes(term));
  // Chinese, Japanese and Thai have no spaces, so one "word" can be a whole entry.
  const skipped = (folded[match] ?? "").indexOf(term) - LETTERS_BEFORE_MATCH;
  if (skipped > 0) {
    const rest = [...(words[match] ?? "")].slice(skipped).join("");
    return { isCut: true, shown: [rest, ...words.slice(match + 1)] };
  }
  const start = Math.max(0, match - WORDS_BEFORE_MATCH);
  return { isCut: start > 0, shown: words.slice(start) };
}

/** The start of a text on one line, or the part that holds the folded `term`. */
export function excerptOf(body: string, term = ""): string {
  // Room for any entry. Only a draft can be longer.
  const words = wordsOf(body.slice(0, 2 * MAX_ENTRY_LENGTH));
  const { isCut, shown } = fromMatch(words, term);
  const letters = [...shown.slice(0, EXCERPT_LENGTH).join(" ")];
  return [
    isCut ? "… " : "",
    ...letters.slice(0, EXCERPT_LENGTH),
    letters.length > EXCERPT_LENGTH ? "…" : "",
  ].join("");
}
