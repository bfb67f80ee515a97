import type { ContentDatabase } from "../content-database";
import { everyWordMatch, phraseMatch } from "./expressions";
import { type Query, type Term, termOf } from "./query";
import { findReference } from "./references";

export interface Correction {
  meant: string;
  typed: string;
}

interface Word {
  id: number;
  parts: string | null;
  text: string;
}

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];
const CORRECTABLE = /^[a-z]{2,24}$/;
/** A short word is one letter away from many others. */
const MIN_LETTERS_TO_DOUBT = 4;
const MAX_DOUBTED_WORDS = 4;
const MAX_READINGS = 12;

const wordOf = ({ parts }: Term) => parts.join("");

const splitsOf = (word: string) =>
  Array.from({ length: word.length + 1 }, (_, at): [string, string] => [
    word.slice(0, at),
    word.slice(at),
  ]);

/** The word with two letters swapped, one put back, or a doubled one made single. */
const likelyEditsOf = (word: string): string[] =>
  splitsOf(word).flatMap(([head, tail]) => [
    head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    ...ALPHABET.map((letter) => head + letter + tail),
    ...(head.at(-1) === tail[0] ? [head + tail.slice(1)] : []),
  ]);

/** The word with a stray letter taken out or changed. */
const strayEditsOf = (word: string): string[] =>
  splitsOf(word).flatMap(([head, tail]) =>
    ["", ...ALPHABET].map((letter) => head + letter + tail.slice(1))
  );

/** The library's words one slip away, likeliest first, then two of them run together. */
async function findCandidates(db: ContentDatabase, term: Term) {
  const typed = wordOf(term);
  if (!CORRECTABLE.test(typed)) {
    return [];
  }
  const likely = new Set(likelyEditsOf(typed));
  const edits = new Set([...likely, ...strayEditsOf(typed)]);
  const splits = splitsOf(typed).slice(2, -2);
  const words = await db.all<Word>(
    `select word.id, text, parts from json_each(?) edit
     cross join word on text = edit.value left join spelling on joined = text`,
    [JSON.stringify([...edits, ...splits.flat()])]
  );
  // Ids rise with rarity, and a stray letter is only one of an alphabet's worth.
  const oddsAgainst = ({ id, text }: Word) =>
    likely.has(text) ? id : id * ALPHABET.length;
  const known = new Set(words.map(({ text }) => text));
  return [
    ...words
      .filter(({ text }) => text !== typed && edits.has(text))
      .sort((a, b) => oddsAgainst(a) - oddsAgainst(b))
      .map(({ text, parts }) => ({
        ...termOf([text]),
        ...(parts && { spelling: parts.split(" ") }),
      })),
    ...splits
      .filter((halves) => halves.every((half) => known.has(half)))
      .map((halves) => termOf(halves)),
  ];
}

/** For each expression, whether any paragraph matches it. */
async function testMatches(db: ContentDatabase, expressions: string[]) {
  if (expressions.length === 0) {
    return [];
  }
  const rows = await db.all<{ isFound: number }>(
    `select exists (select 1 from search where search match expression.value) as isFound
     from json_each(?) expression`,
    [JSON.stringify(expressions)]
  );
  return rows.map(({ isFound }) => isFound === 1);
}

const replacing = (terms: Term[], wrong: Term, right: Term) =>
  terms.map((term) => (term === wrong ? right : term));

/** The query with every one of the unknown words replaced. */
async function replaceAll(db: ContentDatabase, terms: Term[], unknown: Term[]) {
  const candidates = await Promise.all(
    unknown.map((wrong) => findCandidates(db, wrong))
  );
  return unknown.reduce(
    (readings, wrong, i) =>
      (candidates[i] ?? [])
        .flatMap((right) =>
          readings.map((each) => replacing(each, wrong, right))
        )
        .slice(0, MAX_READINGS),
    [terms]
  );
}

/** A slip may make another real word, so each word is doubted in turn. */
async function replaceAny(db: ContentDatabase, terms: Term[]) {
  const readings = await Promise.all(
    terms
      .filter((term) => wordOf(term).length >= MIN_LETTERS_TO_DOUBT)
      .map((wrong) => replaceAll(db, terms, [wrong]))
  );
  return readings.flat();
}

/** What else the query may have been meant as; nothing if the library holds it as it is. */
async function findReadings(db: ContentDatabase, terms: Term[]) {
  const [holdsAll, ...holds] = await testMatches(db, [
    everyWordMatch(terms, ["archaic", "related"]),
    ...terms.map((term) => everyWordMatch([term], ["archaic"])),
  ]);
  const unknown = terms.filter((_, i) => !holds[i]);
  if (unknown.length > 0) {
    return unknown.length > MAX_DOUBTED_WORDS
      ? []
      : replaceAll(db, terms, unknown);
  }
  return holdsAll || terms.length > MAX_DOUBTED_WORDS
    ? []
    : replaceAny(db, terms);
}

/** The readings that name a passage, then those that are a phrase, then those that share a paragraph. */
async function rankReadings(db: ContentDatabase, readings: Term[][]) {
  const tests = await Promise.all([
    Promise.all(
      readings.map(
        async (terms) => (await findReference(db, { terms })).length > 0
      )
    ),
    testMatches(db, readings.map(phraseMatch)),
    testMatches(
      db,
      readings.map((terms) => everyWordMatch(terms, ["archaic"]))
    ),
  ]);
  const passed = tests.flatMap((passes) =>
    readings.filter((_, i) => passes[i])
  );
  return [...new Set(passed)];
}

/** The query that was meant, if it has slips and putting them right finds something. */
export async function correctTypos(
  db: ContentDatabase,
  { terms }: Query
): Promise<{ query: Query; corrections: Correction[] } | null> {
  const ranked = await rankReadings(db, await findReadings(db, terms));
  if (ranked.length === 0) {
    return null;
  }
  const corrections: Correction[] = [];
  const corrected = terms.map((typed, i) => {
    const [meant = typed, ...others] = ranked.map((reading) => reading[i]);
    if (meant === typed) {
      return typed;
    }
    corrections.push({ typed: wordOf(typed), meant: meant.parts.join(" ") });
    // The runners-up are found after the word chosen, as its other forms are.
    const related = others.flatMap((other) =>
      other !== typed && other?.parts.length === 1 ? other.parts : []
    );
    return related.length > 0 ? { ...meant, related } : meant;
  });
  return { query: { terms: corrected }, corrections };
}
