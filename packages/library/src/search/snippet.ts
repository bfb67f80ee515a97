import { findMatches, isFormOf, type Match } from "./matches";
import { formatQuery, type Query, termOf } from "./query";
import { type Token, tokenize } from "./tokens";

/** A stretch of verbatim text. `start` is its offset, and so a stable key. */
export interface Run {
  isMatch: boolean;
  start: number;
  text: string;
}

const WORDS_BEFORE = 6;
const WORDS_SHOWN = 26;

/** The match whose following words hold most of the query, long words counting more. */
function bestMatch(matches: Match[]): Match | undefined {
  let [best] = matches;
  let bestWeight = 0;
  for (const [i, match] of matches.entries()) {
    const reach = match.from + WORDS_SHOWN - WORDS_BEFORE;
    const terms = new Set(
      matches
        .slice(i, i + WORDS_SHOWN)
        .filter(({ to }) => to < reach)
        .map(({ term }) => term.parts.join(""))
    );
    const weight = [...terms].join("").length;
    if (weight > bestWeight) {
      best = match;
      bestWeight = weight;
    }
  }
  return best;
}

function cutIntoRuns({
  text,
  tokens,
  matches,
  from,
  to,
}: {
  text: string;
  tokens: Token[];
  matches: Match[];
  from: number;
  to: number;
}): Run[] {
  const runs: Run[] = [];
  let cursor = from;
  const advance = (offset: number, isMatch: boolean) => {
    const end = Math.min(offset, to);
    if (end > cursor) {
      // Matches that overlap make one run.
      const last = isMatch && runs.at(-1)?.isMatch ? runs.pop() : undefined;
      const start = last?.start ?? cursor;
      runs.push({ start, text: text.slice(start, end), isMatch });
      cursor = end;
    }
  };
  for (const match of matches) {
    advance(tokens[match.from]?.start ?? 0, false);
    advance(tokens[match.to]?.end ?? 0, true);
  }
  advance(to, false);
  return runs;
}

/** A whole text, cut at the query's matches. */
export function markMatches(text: string, query: Query): Run[] {
  const tokens = tokenize(text);
  const matches = findMatches(tokens, query);
  return cutIntoRuns({ text, tokens, matches, from: 0, to: text.length });
}

/** A line or two around the best match, with an ellipsis wherever the text goes on. */
export function snippetOf(verbatim: string, query: Query): Run[] {
  // Verse runs on, or its short lines would fill the screen.
  const text = verbatim.replaceAll("\n", " ");
  const tokens = tokenize(text);
  const matches = findMatches(tokens, query);
  const best = bestMatch(matches) ?? { from: 0, to: 0 };
  const first = Math.min(best.from - WORDS_BEFORE, tokens.length - WORDS_SHOWN);
  const last = Math.max(Math.max(first, 0) + WORDS_SHOWN - 1, best.to);
  // Cutting at spaces keeps hyphenated names and their punctuation whole.
  const from = first > 0 ? text.lastIndexOf(" ", tokens[first]?.start) + 1 : 0;
  const space = text.indexOf(" ", tokens[last]?.end ?? text.length);
  const to = space < 0 ? text.length : space;
  return [
    ...(from > 0 ? [{ start: -1, text: "… ", isMatch: false }] : []),
    ...cutIntoRuns({ text, tokens, matches, from, to }),
    ...(to < text.length ? [{ start: to, text: " …", isMatch: false }] : []),
  ];
}

/** How far through a text its best match begins, from 0 to 1. */
export function matchDepth(text: string, query: Query): number {
  const tokens = tokenize(text);
  const best = bestMatch(findMatches(tokens, query));
  return best ? (tokens[best.from]?.start ?? 0) / text.length : 0;
}

/** The query in the forms that a text uses, so that `parseQuery` alone can mark it there. */
export function queryAsFound(text: string, query: Query): string {
  const tokens = tokenize(text);
  const matched = findMatches(tokens, query).flatMap(({ from, to }) =>
    tokens.slice(from, to + 1).map(({ word }) => word)
  );
  const terms = query.terms.map((term) => {
    const form = matched.find((word) => isFormOf(term, word));
    return form && !matched.includes(term.parts.join(""))
      ? termOf([form])
      : term;
  });
  return formatQuery({ terms });
}
