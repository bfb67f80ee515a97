import type { Query, Term } from "./query";
import type { Token } from "./tokens";

/** Tokens `from` to `to` inclusive, and which term they match. */
export interface Match {
  from: number;
  term: Term;
  to: number;
}

const fits = (word: string | undefined, wanted: string, isPrefix: boolean) =>
  isPrefix ? word?.startsWith(wanted) : word === wanted;

/** The last token of the term if it begins at `from`, spelt in parts or as one word. */
function endOf(tokens: Token[], from: number, term: Term): number | null {
  const { parts, isPrefix } = term;
  const last = parts.length - 1;
  if (
    parts.every((part, i) =>
      fits(tokens[from + i]?.word, part, isPrefix && i === last)
    )
  ) {
    return from + last;
  }
  const wanted = parts.join("");
  let joined = "";
  for (let to = from; to === from || tokens[to]?.isJoined; to += 1) {
    joined += tokens[to]?.word ?? "";
    if (fits(joined, wanted, isPrefix)) {
      return to;
    }
  }
  return null;
}

/** Every place where the terms stand one after another. */
function findRuns(tokens: Token[], terms: Term[]): Match[] {
  const [term] = terms;
  return tokens.flatMap((_, from) => {
    let to: number | null = from - 1;
    for (const next of terms) {
      to = to === null ? null : endOf(tokens, to + 1, next);
    }
    return term && to !== null ? [{ from, to, term }] : [];
  });
}

/** What the search found in a text, by the same order of exactness; in reading order. */
export function findMatches(tokens: Token[], { terms }: Query): Match[] {
  const whole = findRuns(
    tokens,
    terms.map((term) => ({ ...term, isPrefix: false }))
  );
  const phrases = whole.length > 0 ? whole : findRuns(tokens, terms);
  return phrases.length > 0
    ? phrases
    : terms
        .flatMap((term) => findRuns(tokens, [term]))
        .sort((a, b) => a.from - b.from);
}
