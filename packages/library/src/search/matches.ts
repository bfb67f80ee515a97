import { finished, fragmentsOf, type Query, type Term } from "./query";
import { type Token, tokenize } from "./tokens";

/** Tokens `from` to `to` inclusive, and which term they match. */
export interface Match {
  from: number;
  term: Term;
  to: number;
}

const inReadingOrder = (a: Match, b: Match) => a.from - b.from;

const fits = (word: string | undefined, wanted: string, isPrefix: boolean) =>
  isPrefix ? word?.startsWith(wanted) : word === wanted;

export const isFormOf = ({ archaic, related }: Term, word = ""): boolean =>
  Boolean(archaic?.includes(word) || related?.includes(word));

/** The last token of the term if it begins at `from`: in another form, in parts or as one word. */
function endOf(tokens: Token[], from: number, term: Term): number | null {
  const { parts, spelling, isPrefix } = term;
  if (isFormOf(term, tokens[from]?.word)) {
    return from;
  }
  const found = [parts, spelling].find((words) =>
    words?.every((word, i) =>
      fits(tokens[from + i]?.word, word, isPrefix && i === words.length - 1)
    )
  );
  if (found) {
    return from + found.length - 1;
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
    let to = from - 1;
    for (const next of terms) {
      const end = endOf(tokens, to + 1, next);
      if (end === null) {
        return [];
      }
      to = end;
    }
    return term ? [{ from, to, term }] : [];
  });
}

export const holdsPhrase = (text: string, { terms }: Query): boolean =>
  findRuns(tokenize(text), terms).length > 0;

/** A remembered line may lack a few of the text's words. */
const SLACK_WORDS = 6;

/** A long query's fragments in the one stretch that holds most of them, if it holds enough. */
function findResemblance(tokens: Token[], query: Query): Match[] {
  const { fragments, needed } = fragmentsOf(query);
  const found = fragments
    .flatMap((fragment) =>
      findRuns(tokens, fragment).map((run) => ({ ...run, fragment }))
    )
    .sort(inReadingOrder);
  let best: Match[] = [];
  for (const [i, { from }] of found.entries()) {
    const reach = from + query.terms.length + SLACK_WORDS;
    const stretch = found.slice(i).filter(({ to }) => to < reach);
    const distinct = fragments.flatMap(
      (fragment) => stretch.find((run) => run.fragment === fragment) ?? []
    );
    // A later start with as many fragments has shed a stray one.
    if (distinct.length >= Math.max(needed, best.length)) {
      best = distinct.sort(inReadingOrder);
    }
  }
  return best;
}

/** What the search found in a text, by the same order of exactness; in reading order. */
export function findMatches(tokens: Token[], query: Query): Match[] {
  const { terms } = query;
  const exact = terms.map(({ archaic, related, ...term }) => finished(term));
  const finders = [
    () => findRuns(tokens, exact),
    () => findRuns(tokens, terms),
    () => findResemblance(tokens, query),
    () =>
      terms.flatMap((term) => findRuns(tokens, [term])).sort(inReadingOrder),
  ];
  for (const find of finders) {
    const matches = find();
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}
