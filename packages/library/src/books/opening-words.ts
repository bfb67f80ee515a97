const OPENING_WORDS = 14;
const SPACES = /\s+/;
const TRAILING_PAUSE = /[,;:.—]+$/;

/** Enough of a text to know it by, ending in an ellipsis if it goes on. */
export function openingWordsOf(text: string): string {
  const words = text.trim().split(SPACES, OPENING_WORDS + 1);
  const opening = words.slice(0, OPENING_WORDS).join(" ");
  return words.length > OPENING_WORDS
    ? `${opening.replace(TRAILING_PAUSE, "")}…`
    : opening;
}
