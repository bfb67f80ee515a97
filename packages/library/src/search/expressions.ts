// FTS5 expressions. One that is null has nothing to look for.
import type { Term } from "./query";

/** Each choice of spelling or form multiplies the phrases to try. */
const MAX_PHRASES = 8;
const MAX_RELATED_PHRASE_TERMS = 3;

/** A possessive's "s" is never a prefix: it would match much of the library, slowly. */
const quote = (words: string[], isPrefix = false) =>
  `"${words.join(" ")}"${isPrefix && words.at(-1) !== "s" ? "*" : ""}`;

const either = (expressions: string[]) =>
  `(${[...new Set(expressions)].join(" OR ")})`;

const asTyped = ({ parts, isPrefix }: Term) => quote(parts, isPrefix);

const spellingsOf = (term: Term) => [
  asTyped(term),
  ...(term.spelling ? [quote(term.spelling, term.isPrefix)] : []),
];

const joined = ({ parts, isPrefix }: Term) => quote([parts.join("")], isPrefix);

const quoteEach = (words: string[] = []) => words.map((word) => quote([word]));

/** Every phrase that takes one choice from each list, until there are too many. */
function phrasesOf(choices: string[][]): string[] {
  let phrases: string[][] = [[]];
  for (const all of choices) {
    const taken = phrases.length < MAX_PHRASES ? all : all.slice(0, 1);
    phrases = phrases.flatMap((start) => taken.map((next) => [...start, next]));
  }
  return phrases.map((phrase) => phrase.join(" + "));
}

/** The words side by side, in order. */
export const phraseMatch = (terms: Term[]): string =>
  either([...phrasesOf(terms.map(spellingsOf)), terms.map(joined).join(" + ")]);

/** The phrase with any of its words in older or newer English. */
export function archaicPhraseMatch(terms: Term[]): string | null {
  const choices = terms.map((term) => [
    ...spellingsOf(term),
    ...quoteEach(term.archaic),
  ]);
  return terms.some(({ archaic }) => archaic)
    ? either(phrasesOf(choices).slice(1))
    : null;
}

/** A short phrase with one of its words in another form. */
export function relatedPhraseMatch(terms: Term[]): string | null {
  if (terms.length > MAX_RELATED_PHRASE_TERMS) {
    return null;
  }
  const phrases = terms.flatMap((changed) =>
    phrasesOf(
      terms.map((term) =>
        term === changed ? quoteEach(term.related) : spellingsOf(term)
      )
    )
  );
  return phrases.length > 0 ? either(phrases) : null;
}

type WordForm = "archaic" | "related";

/** Every word, anywhere in a paragraph, as typed or in one of the given forms. */
export function everyWordMatch(terms: Term[], forms: WordForm[] = []): string {
  const words = terms.map((term) =>
    either([
      ...spellingsOf(term),
      joined(term),
      ...forms.flatMap((form) => quoteEach(term[form])),
    ])
  );
  return [...new Set(words)].join(" AND ");
}

/** Every word but one, whichever that is. */
export const allButOneMatch = (terms: Term[]): string =>
  either(
    terms.map(
      (left) => `(${everyWordMatch(terms.filter((term) => term !== left))})`
    )
  );

/** The phrase with nothing, or up to two other words, in place of the word at `gap`. */
export function gappedPhraseMatch(terms: Term[], gap: number): string {
  const sides = [terms.slice(0, gap), terms.slice(gap + 1)]
    .filter((side) => side.length > 0)
    .map((side) => side.map(asTyped).join(" + "));
  return `NEAR(${sides.join(" ")}, 2)`;
}
