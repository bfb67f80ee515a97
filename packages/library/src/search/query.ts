import { foldedWords } from "../fold";
import { COMPOUND } from "./tokens";

/** One typed word, folded. It has several parts if it was hyphenated or possessive. */
export interface Term {
  /** The last word may be unfinished. */
  isPrefix: boolean;
  parts: string[];
}

export interface Query {
  terms: Term[];
}

export type QueryProblem = "too-short" | "too-long";

const MIN_LETTERS = 2;
export const MAX_QUERY_LENGTH = 300;

/** Keeps only letters and digits, so nothing typed can reach FTS5 as syntax. */
export function parseQuery(typed: string): Query | QueryProblem {
  if (typed.length > MAX_QUERY_LENGTH) {
    return "too-long";
  }
  const words = (typed.match(COMPOUND) ?? [])
    .map(foldedWords)
    .filter((parts) => parts.length > 0);
  if (words.flat().join("").length < MIN_LETTERS) {
    return "too-short";
  }
  return {
    terms: words.map((parts, position) => ({
      parts,
      // A single letter would match much of the library, slowly.
      isPrefix: position === words.length - 1 && parts.at(-1)?.length !== 1,
    })),
  };
}

const quote = (words: string[], isPrefix: boolean) =>
  `"${words.join(" ")}"${isPrefix ? "*" : ""}`;

const either = (expressions: string[]) =>
  `(${[...new Set(expressions)].join(" OR ")})`;

const every = (terms: Term[]) =>
  [
    ...new Set(
      terms.map(({ parts, isPrefix }) =>
        either([quote(parts, isPrefix), quote([parts.join("")], isPrefix)])
      )
    ),
  ].join(" AND ");

/** The words side by side, in order. */
export const phraseMatch = ({ terms }: Query, isPrefix: boolean): string =>
  either([
    quote(
      terms.flatMap(({ parts }) => parts),
      isPrefix
    ),
    quote(
      terms.map(({ parts }) => parts.join("")),
      isPrefix
    ),
  ]);

/** Every word, anywhere in a paragraph. */
export const everyWordMatch = ({ terms }: Query): string => every(terms);

/** Every word but one, whichever that is. */
export const allButOneMatch = ({ terms }: Query): string =>
  either(
    terms.map((left) => `(${every(terms.filter((term) => term !== left))})`)
  );
