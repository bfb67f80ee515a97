import type { ContentDatabase } from "../content-database";
import {
  ALPHABET,
  likelyEditsOf,
  splitsOf,
  strayEditsOf,
} from "../single-edits";
import { everyWordMatch, phraseMatch } from "./expressions";
import { isListed, type Query, type Term, termOf } from "./query";
import { areReferences } from "./references";
import { soundOf } from "./sound";

export interface Correction {
  meant: string;
  typed: string;
}

interface CorrectedQuery {
  corrections: Correction[];
  query: Query;
}

interface Word {
  id: number;
  parts: string | null;
  text: string;
}

const CORRECTABLE = /^[a-z]{2,24}$/;
/** A short word is one letter away from many others. */
const MIN_SUSPECT_LETTERS = 4;
const MIN_SOUNDS = 5;
const MAX_SUSPECT_WORDS = 4;
const MAX_REWRITES = 12;

const wordOf = ({ parts }: Term) => parts.join("");

/** Finds what a typed word may have been meant as, likeliest first. */
type Suggest = (db: ContentDatabase, typed: string) => Promise<Term[]>;

const termOfWord = ({ text, parts }: Word): Term => ({
  ...termOf([text]),
  ...(parts && { spelling: parts.split(" ") }),
});

/** The library's words one typo away, then two of them run together. */
const suggestByEdit: Suggest = async (db, typed) => {
  const likely = likelyEditsOf(typed);
  const edits = [...likely, ...strayEditsOf(typed)];
  const splits = splitsOf(typed).slice(2, -2);
  const words = await db.all<Word>(
    `select distinct word.id, text, parts from json_each(?) edit
     cross join word on text = edit.value left join spelling on joined = text`,
    [JSON.stringify([...edits, ...splits.flat()])]
  );
  // Ids rise with rarity, and a stray letter is only one of an alphabet's worth.
  const oddsAgainst = ({ id, text }: Word) =>
    likely.includes(text) ? id : id * ALPHABET.length;
  const known = new Set(words.map(({ text }) => text));
  return [
    ...words
      .filter(({ text }) => text !== typed && edits.includes(text))
      .sort((a, b) => oddsAgainst(a) - oddsAgainst(b))
      .map(termOfWord),
    ...splits
      .filter((halves) => halves.every((half) => known.has(half)))
      .map((halves) => termOf(halves)),
  ];
};

const suggestBySound: Suggest = async (db, typed) => {
  const sound = soundOf(typed);
  if (sound.length < MIN_SOUNDS) {
    return [];
  }
  const words = await db.all<Word>(
    `select word.id, word.text, parts from word_sound
     cross join word on word.id = word_sound.rowid
     left join spelling on joined = word.text where word_sound match ?`,
    [`"${sound}"`]
  );
  return words.filter(({ text }) => text !== typed).map(termOfWord);
};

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

/** The query with every one of the wrong words replaced. */
async function replaceAll(
  db: ContentDatabase,
  terms: Term[],
  wrongTerms: Term[],
  suggest: Suggest
) {
  const candidates = await Promise.all(
    wrongTerms
      .map(wordOf)
      .map((typed) => (CORRECTABLE.test(typed) ? suggest(db, typed) : []))
  );
  return wrongTerms.reduce(
    (rewrites, wrong, i) =>
      (candidates[i] ?? [])
        .flatMap((right) =>
          rewrites.map((each) => replacing(each, wrong, right))
        )
        .slice(0, MAX_REWRITES),
    [terms]
  );
}

/** The rewrites that name a passage, then those that are a phrase, then those that share a paragraph. */
async function rankRewrites(db: ContentDatabase, rewrites: Term[][]) {
  const tests = await Promise.all([
    areReferences(db, rewrites),
    testMatches(db, [
      ...rewrites.map(phraseMatch),
      ...rewrites.map((terms) => everyWordMatch(terms, ["archaic"])),
    ]),
  ]);
  const passes = tests.flat();
  const tested = [...rewrites, ...rewrites, ...rewrites];
  return [...new Set(tested.filter((_, i) => passes[i]))];
}

/** The likeliest of the rewrites that find something, if any does. */
async function chooseRewrite(
  db: ContentDatabase,
  terms: Term[],
  rewrites: Term[][]
): Promise<CorrectedQuery | null> {
  const ranked = rewrites.length > 0 ? await rankRewrites(db, rewrites) : [];
  if (ranked.length === 0) {
    return null;
  }
  const corrections: Correction[] = [];
  const corrected = terms.map((typed, i) => {
    const [meant = typed, ...others] = ranked.map((rewrite) => rewrite[i]);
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

/** Replaces each group of suspect words in turn: by one edit or, failing that, by their sound. */
async function correct(db: ContentDatabase, terms: Term[], suspects: Term[][]) {
  async function correctBy(suggest: Suggest) {
    const rewrites = await Promise.all(
      suspects.map((wrong) => replaceAll(db, terms, wrong, suggest))
    );
    return chooseRewrite(db, terms, rewrites.flat());
  }
  return (await correctBy(suggestByEdit)) ?? correctBy(suggestBySound);
}

/** Corrects the words that the library lacks. */
export async function correctUnknownWords(
  db: ContentDatabase,
  { terms }: Query
): Promise<CorrectedQuery | null> {
  // Numbers and unfinished words are in the index, but not in its vocabulary.
  const unlisted = terms.filter((term) => !isListed(term));
  const isFound = await testMatches(
    db,
    unlisted.map((term) => everyWordMatch([term]))
  );
  const unknown = unlisted.filter((_, i) => !isFound[i]);
  return unknown.length > 0 && unknown.length <= MAX_SUSPECT_WORDS
    ? correct(db, terms, [unknown])
    : null;
}

/** A typo may make another real word, so each word of a short query is tried in turn. */
export function correctAnyWord(
  db: ContentDatabase,
  { terms }: Query
): Promise<CorrectedQuery | null> {
  const suspects = (terms.length > MAX_SUSPECT_WORDS ? [] : terms)
    .filter((term) => wordOf(term).length >= MIN_SUSPECT_LETTERS)
    .map((term) => [term]);
  return correct(db, terms, suspects);
}
