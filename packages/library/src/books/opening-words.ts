const OPENING_WORDS = 14;
const SPACES = /\s+/;
const TRAILING_PAUSE = /[,;:.—]+$/;

/** Enough of a text to know it by, ending in an ellipsis if it goes on. */
export function openingWordsOf(text: string, count = OPENING_WORDS): string {
  const words = text.trim().split(SPACES, count + 1);
  const opening = words.slice(0, count).join(" ");
  return words.length > count
    ? `${opening.replace(TRAILING_PAUSE, "")}…`
    : opening;
}
