// Written out rather than left to Intl.Segmenter: committed references count
// sentences, so the count must not change with a platform's ICU data.

/** A stop, with the ellipsis and closing marks that belong to it, before a capital. */
const SENTENCE_END =
  /[.!?][.…\u2060”’"')\]]*(?: (?:…|\. \. \.)(?=\s))?\s+(?=[…“‘"'([]*\p{Lu})/gu;
const QUOTATION = /“[^“”]*”|"[^"]*"/g;
const ABBREVIATION =
  /(?:^|[\s(“"])(?:Mrs?|Messrs|Dr|Prof|Rev|Hon|St|Mt|Gen|Matt|[Cc]f|[Vv]ol|viz|i\.e|e\.g|[A-HJ-Z]|(?:[A-Z]\.)+[A-Z])\.\s+$/;
const INVOCATION = /^[…“"]*(?:Say[:,] )?Oh?,? [^.?]*!\s+$/i;
const INTERJECTION = /\blo!\s+$/i;
const RUNS_ON = [ABBREVIATION, INVOCATION, INTERJECTION];
const WORD = /\S*[\p{L}\p{N}]\S*/gu;

/**
 * Splits a paragraph so that the parts, joined, give it back exactly. An
 * invocation stays with the sentence that it opens and a quotation stays whole,
 * so that no range ends on an address or inside someone else's words.
 */
export function splitSentences(text: string): string[] {
  const quotations = [...text.matchAll(QUOTATION)];
  const isQuoted = (offset: number) =>
    quotations.some(
      ({ index, 0: quoted }) => index < offset && offset < index + quoted.length
    );

  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    const sentence = text.slice(start, end);
    if (!(isQuoted(end) || RUNS_ON.some((ending) => ending.test(sentence)))) {
      sentences.push(sentence);
      start = end;
    }
  }
  return start < text.length ? [...sentences, text.slice(start)] : sentences;
}

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

const WORDS_A_MINUTE = 150;

/** At the unhurried pace of prayer. */
export const readingMinutes = (wordCount: number): number =>
  Math.max(1, Math.round(wordCount / WORDS_A_MINUTE));
