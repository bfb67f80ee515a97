import type { ContentDatabase } from "../content-database";
import { foldedWords } from "../fold";
import { singleEditsOf } from "../single-edits";
import { type City, nameToken, readCities } from "./cities";

const MAX_CITIES = 20;
const MAX_QUERY_LENGTH = 120;
const MAX_QUERY_WORDS = 14;
const TYPO_LIMITS = { minLetters: 4, maxLetters: 20, maxWords: 3 };
/** Between the letters of "N.S.W." */
const INITIALS_DOT = /(?<=(?:^|[ ,.])[a-z])\.(?=[a-z](?:$|[ ,.]))/gi;

const anyOf = (expressions: string[]) => `(${expressions.join(" OR ")})`;
const allOf = (expressions: string[]) => `(${expressions.join(" AND ")})`;
const exactWord = (word: string) => `"${word}"`;
const exactName = (words: string[]) => `"${nameToken(words)}"`;

/** One expression a word. The last may be unfinished, and a lone letter says too little. */
const wordExpressions = (
  words: string[],
  tokensOf: (word: string) => string[]
) =>
  words
    .filter((word) => word.length > 1)
    .map((word, i, all) =>
      anyOf(
        tokensOf(word).map((token) =>
          i === all.length - 1 ? `${token}*` : token
        )
      )
    );

const areaExpressions = (words: string[]) =>
  wordExpressions(words, (word) => [exactWord(word)]);

/** In "portland maine", any leading run of words may be the whole name. */
const possibleNames = (words: string[]) =>
  words.map((_, index) => words.slice(0, index + 1));

function expressionsAsName(words: string[]): string[] {
  const namesWithArea = possibleNames(words).map((name) =>
    allOf([exactName(name), ...words.slice(name.length).map(exactWord)])
  );
  return [exactName(words), anyOf([`${exactName(words)}*`, ...namesWithArea])];
}

/** Whole words go first: they stop at the limit, where a prefix reads a whole country. */
function expressionsAsWords(words: string[]): string[] {
  const prefixes = wordExpressions(words, (word) => [
    exactWord(word),
    exactName([word]),
  ]);
  return prefixes.length > 0
    ? [allOf(words.map(exactWord)), allOf(prefixes)]
    : [];
}

/** The leading words as a name, whatever follows: a county, a postcode or a misspelt region. */
const expressionsWithoutArea = (words: string[]): string[] =>
  possibleNames(words)
    .slice(0, -1)
    .reverse()
    .flatMap((name) => [
      ...areaExpressions(words.slice(name.length, name.length + 1)).map(
        (region) => allOf([exactName(name), region])
      ),
      exactName(name),
    ]);

function mayHoldTypo(name: string[]) {
  const { length } = name.join("");
  return (
    name.length <= TYPO_LIMITS.maxWords &&
    length >= TYPO_LIMITS.minLetters &&
    length <= TYPO_LIMITS.maxLetters
  );
}

const citiesMatching = (db: ContentDatabase, expression: string) =>
  readCities(
    db,
    `select rowid from city_search where city_search match ?
     order by rowid limit ${MAX_CITIES}`,
    [expression]
  );

/** Each costs hundreds of look-ups, so a name is left out if the words after it are no area. */
async function expressionsWithTypo(db: ContentDatabase, words: string[]) {
  const names = possibleNames(words).filter(mayHoldTypo).reverse();
  const expressions = await Promise.all(
    names.map(async (name) => {
      const area = areaExpressions(words.slice(name.length));
      if (area.length > 0 && !(await citiesMatching(db, allOf(area)))[0]) {
        return [];
      }
      const edits = singleEditsOf(name.join(""));
      return [allOf([anyOf(edits.map((edit) => exactName([edit]))), ...area])];
    })
  );
  return expressions.flat();
}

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
 * countries; the biggest first in each. Failing those, names that are one typo away,
 * then names that are followed by something unknown.
 */
export async function searchCities(
  db: ContentDatabase,
  query: string
): Promise<City[]> {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const words = foldedWords(query.replace(INITIALS_DOT, ""));
  if (words.length === 0 || words.length > MAX_QUERY_WORDS) {
    return [];
  }
  const named = await gather(db, expressionsAsName(words));
  const found = await gather(db, expressionsAsWords(words), named);
  return found.length > 0
    ? found
    : gather(db, [
        ...(await expressionsWithTypo(db, words)),
        ...expressionsWithoutArea(words),
      ]);
}
