import { foldedWords } from "../fold";
import { otherSpelling } from "./other-spelling";
import { COMPOUND } from "./tokens";

/** One typed word, folded. It has several parts if it was hyphenated or possessive. */
export interface Term {
  /** The last word may be unfinished. */
  isPrefix: boolean;
  parts: string[];
  /** How else the books divide or spell it. */
  spelling?: string[];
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
    terms: words.map((parts, position) => {
      const spelling = parts.map(otherSpelling);
      return {
        parts,
        // A single letter would match much of the library, slowly.
        isPrefix: position === words.length - 1 && parts.at(-1)?.length !== 1,
        ...(spelling.join("") !== parts.join("") && { spelling }),
      };
    }),
  };
}

/** The query as text that `parseQuery` reads back. */
export const formatQuery = ({ terms }: Query): string =>
  terms.map(({ parts }) => parts.join("-")).join(" ");

const LETTER = /^\p{L}$/u;

/** The query as it stood before a last, lone letter began another word; null if none did. */
export function withoutLoneLetter({ terms }: Query): Query | null {
  const parts = terms.at(-1)?.parts ?? [];
  if (!LETTER.test(parts.at(-1) ?? "")) {
    return null;
  }
  const shorter = parseQuery(formatQuery({ terms }).slice(0, -1));
  return typeof shorter === "string" ? null : shorter;
}

const LINE_WORDS = { min: 5, max: 24 };
const MIN_SHARED_PAIRS = 3;

/**
 * Each two neighbouring words of a query long enough to be a line, and how many
 * such pairs a text must share to resemble it. A wrong word spoils only two.
 */
export function pairsOf({ terms }: Query): { pairs: Term[][]; needed: number } {
  const line =
    terms.length < LINE_WORDS.min ? [] : terms.slice(0, LINE_WORDS.max);
  const pairs = new Map(
    line
      .slice(1)
      .map((_, i) => line.slice(i, i + 2))
      .map((pair) => [formatQuery({ terms: pair }), pair])
  );
  return {
    pairs: [...pairs.values()],
    needed: Math.max(MIN_SHARED_PAIRS, Math.ceil(pairs.size / 2)),
  };
}
