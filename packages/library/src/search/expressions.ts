import type { Term } from "./query";

/** Each choice of spelling doubles the phrases to try. */
const MAX_PHRASES = 8;

const quote = (words: string[], isPrefix: boolean) =>
  `"${words.join(" ")}"${isPrefix ? "*" : ""}`;

const either = (expressions: string[]) =>
  `(${[...new Set(expressions)].join(" OR ")})`;

/** The words side by side, in order, as an FTS5 expression. */
export function phraseMatch(terms: Term[], isPrefix: boolean): string {
  let phrases: string[][] = [[]];
  for (const { parts, spelling } of terms) {
    const forms =
      spelling && phrases.length < MAX_PHRASES ? [parts, spelling] : [parts];
    phrases = phrases.flatMap((start) =>
      forms.map((form) => [...start, ...form])
    );
  }
  const joined = terms.map(({ parts }) => parts.join(""));
  return either([...phrases, joined].map((words) => quote(words, isPrefix)));
}

/** Every word, anywhere in a paragraph. */
export const everyWordMatch = (terms: Term[]): string =>
  [...new Set(terms.map((term) => phraseMatch([term], term.isPrefix)))].join(
    " AND "
  );

/** Every word but one, whichever that is. */
export const allButOneMatch = (terms: Term[]): string =>
  either(
    terms.map(
      (left) => `(${everyWordMatch(terms.filter((term) => term !== left))})`
    )
  );
