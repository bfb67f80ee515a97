import { foldedWords } from "../fold";
import { otherSpelling } from "./other-spelling";
import { COMPOUND } from "./tokens";

/** One typed word, folded. It has several parts if it was hyphenated or possessive. */
export interface Term {
  /** The same word in older or newer English: "bestoweth" for "bestows". */
  archaic?: string[];
  /** The last word may be unfinished. */
  isPrefix: boolean;
  /** The library has it as a whole word. */
  isWord?: boolean;
  parts: string[];
  /** Its other forms: "bestowed" for "bestows". */
  related?: string[];
  /** How else the books divide or spell it. */
  spelling?: string[];
}

export interface Query {
  /** The text as it was given, if it is too long to have been typed. */
  pasted?: string;
  /** The two parts of a text that ends with its credit, as Copy and Share write it. */
  shared?: { credit: string; text: string };
  terms: Term[];
}

export type QueryProblem = "too-short" | "too-long";

const MIN_LETTERS = 2;
/** Room for the longest prayer. */
export const MAX_QUERY_LENGTH = 40_000;
const MAX_TYPED_WORDS = 40;
/** A pasted text is known by its opening words. */
const MAX_WORDS = 120;
/** A search field turns the line break before it into a space. */
const CREDIT = /\s—([^\s—][^—]{0,200})$/;

function wordsOf(typed: string): string[][] {
  const words: string[][] = [];
  let room = MAX_WORDS;
  for (const [compound] of typed.matchAll(COMPOUND)) {
    const parts = foldedWords(compound).slice(0, room);
    words.push(parts);
    room -= parts.length || 1;
    if (room === 0) {
      break;
    }
  }
  return words.filter((parts) => parts.length > 0);
}

export function termOf(parts: string[], isPrefix = false): Term {
  const spelling = parts.map(otherSpelling);
  return {
    parts,
    isPrefix,
    ...(spelling.join("") !== parts.join("") && { spelling }),
  };
}

export const finished = (term: Term): Term => ({ ...term, isPrefix: false });

/** Whether the vocabulary has it, in today's English or an older one. */
export const isListed = ({ isWord, archaic }: Term): boolean =>
  Boolean(isWord || archaic);

/** Keeps only letters and digits, so nothing typed can reach FTS5 as syntax. */
export function parseQuery(typed: string): Query | QueryProblem {
  if (typed.length > MAX_QUERY_LENGTH) {
    return "too-long";
  }
  const trimmed = typed.trim();
  const ending = CREDIT.exec(trimmed);
  const credit = ending?.[1];
  const text = trimmed.slice(0, ending?.index).trimEnd();
  const words = wordsOf(text);
  if (words.flat().join("").length < MIN_LETTERS) {
    return "too-short";
  }
  return {
    terms: words.map((parts, position) =>
      // A single letter would match much of the library, slowly.
      termOf(parts, position === words.length - 1 && parts.at(-1)?.length !== 1)
    ),
    ...(words.length > MAX_TYPED_WORDS && { pasted: text }),
    ...(credit && { shared: { text, credit } }),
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

export const LINE_WORDS = { min: 5, max: 24 };
const MIN_SHARED_PAIRS = 3;
const PASTED = { fragmentWords: 6, needed: 2 };

const distinct = (fragments: Term[][]) => [
  ...new Map(
    fragments.map((terms) => [formatQuery({ terms }), terms])
  ).values(),
];

/**
 * Short runs of a long query's words, and how many of them a text must hold to
 * resemble it. A typed line is cut into every pair of neighbours, so that a
 * wrong word spoils only two. A pasted text has fewer faults, and longer runs.
 */
export function fragmentsOf({ terms, pasted }: Query): {
  fragments: Term[][];
  needed: number;
} {
  if (pasted) {
    const size = PASTED.fragmentWords;
    const runs = Array.from({ length: terms.length / size }, (_, i) =>
      terms.slice(i * size, (i + 1) * size)
    );
    return { fragments: distinct(runs), needed: PASTED.needed };
  }
  const line =
    terms.length < LINE_WORDS.min ? [] : terms.slice(0, LINE_WORDS.max);
  const fragments = distinct(line.slice(1).map((_, i) => line.slice(i, i + 2)));
  return {
    fragments,
    needed: Math.max(MIN_SHARED_PAIRS, Math.ceil(fragments.length / 2)),
  };
}
