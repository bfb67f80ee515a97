import type { ContentDatabase } from "../content-database";
import { foldedWords } from "../fold";
import { type City, nameToken, readCities } from "./cities";

const MAX_CITIES = 20;
const MAX_QUERY_LENGTH = 120;
const MAX_QUERY_WORDS = 14;
/** A shorter word begins too many others, so it is a prefix only while it is being typed. */
const MIN_PREFIX_LENGTH = 3;
const TYPO_LIMITS = { minLetters: 4, maxLetters: 20, maxWords: 3 };
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

const anyOf = (expressions: string[]) => `(${expressions.join(" OR ")})`;
const allOf = (expressions: string[]) => `(${expressions.join(" AND ")})`;
const exactName = (words: string[]) => `"${nameToken(words)}"`;

/** One expression a word, which matches anywhere in a name, region or country. A lone letter says too little. */
const wordExpressions = (words: string[]) =>
  [...new Set(words)]
    .filter((word) => word.length > 1)
    .map((word) => {
      const isPrefix =
        word.length >= MIN_PREFIX_LENGTH || word === words.at(-1);
      const star = isPrefix ? "*" : "";
      return anyOf([`"${word}"${star}`, `${exactName([word])}${star}`]);
    });

/** In "portland maine", any leading run of words may be the whole name. */
const possibleNames = (words: string[]) =>
  words.map((_, index) => words.slice(0, index + 1));

function expressionsAsTyped(words: string[]): string[] {
  const namesWithArea = possibleNames(words).map((name) =>
    allOf([
      exactName(name),
      ...words.slice(name.length).map((word) => `"${word}"`),
    ])
  );
  const everyWord = wordExpressions(words);
  return [
    exactName(words),
    anyOf([`${exactName(words)}*`, ...namesWithArea]),
    ...(everyWord.length > 0 ? [allOf(everyWord)] : []),
  ];
}

/** Every text with one letter added, dropped or changed, or with two swapped. */
function singleEdits(text: string): string[] {
  return Array.from({ length: text.length + 1 }, (_, at) => {
    const [before, after] = [text.slice(0, at), text.slice(at + 1)];
    return [
      before + after,
      before + after.charAt(0) + text.charAt(at) + after.slice(1),
      ...ALPHABET.map((letter) => before + letter + after),
      ...ALPHABET.map((letter) => before + letter + text.slice(at)),
    ];
  }).flat();
}

function mayHoldTypo(name: string[]) {
  const { length } = name.join("");
  return (
    name.length <= TYPO_LIMITS.maxWords &&
    length >= TYPO_LIMITS.minLetters &&
    length <= TYPO_LIMITS.maxLetters
  );
}

const expressionsWithTypo = (words: string[]): string[] =>
  possibleNames(words)
    .filter(mayHoldTypo)
    .reverse()
    .map((name) =>
      allOf([
        anyOf(singleEdits(name.join("")).map((edit) => exactName([edit]))),
        ...wordExpressions(words.slice(name.length)),
      ])
    );

const citiesMatching = (db: ContentDatabase, expression: string) =>
  readCities(
    db,
    `select rowid from city_search where city_search match ?
     order by rowid limit ${MAX_CITIES}`,
    [expression]
  );

/** Adds each expression's matches in turn, until the list is full. */
async function gather(
  db: ContentDatabase,
  [expression, ...weaker]: string[],
  found: City[] = []
): Promise<City[]> {
  if (expression === undefined || found.length >= MAX_CITIES) {
    return found.slice(0, MAX_CITIES);
  }
  const more = (await citiesMatching(db, expression)).filter((city) =>
    found.every(({ id }) => id !== city.id)
  );
  return gather(db, weaker, [...found, ...more]);
}

/**
 * Exact names, then names that the query begins or is begun by, then regions and
 * countries; the biggest first in each. Failing those, names that are one typo away.
 */
export async function searchCities(
  db: ContentDatabase,
  query: string
): Promise<City[]> {
  const words = query.length > MAX_QUERY_LENGTH ? [] : foldedWords(query);
  if (words.length === 0 || words.length > MAX_QUERY_WORDS) {
    return [];
  }
  const found = await gather(db, expressionsAsTyped(words));
  return found.length > 0 ? found : gather(db, expressionsWithTypo(words));
}
