import type { ContentDatabase } from "../content-database";
import {
  allButOneMatch,
  archaicPhraseMatch,
  everyWordMatch,
  phraseMatch,
  relatedPhraseMatch,
} from "./expressions";
import { type Hit, readHits } from "./hits";
import { holdsPhrase } from "./matches";
import {
  finished,
  isListed,
  LINE_WORDS,
  type Query,
  withoutLoneLetter,
} from "./query";
import { findMentionedTopic, findReference } from "./references";
import { MAX_HITS, ResultRows } from "./result-rows";
import { findSharedText } from "./shared-text";
import { respell } from "./spelling";
import { type Correction, correctAnyWord, correctUnknownWords } from "./typos";
import { addWordForms } from "./word-forms";

export interface SearchResult {
  /** The typos that were corrected. */
  corrections: Correction[];
  hits: Hit[];
  /** Nothing holds the words as typed, so the first hits only come close. */
  isApproximate: boolean;
  /** More than MAX_HITS paragraphs match. */
  isCapped: boolean;
  /** The query as it was understood, for marking its words. */
  query: Query;
}

/** One interpretation of what was typed, and what it has found so far. */
interface Attempt {
  corrections: Correction[];
  found: ResultRows;
  /** The whole query is a reference or a topic. */
  isReference: boolean;
  query: Query;
}

const ALL_BUT_ONE_TERMS = { min: 3, max: 16 };

/** A prefix costs up to ten times a word, so most steps take a last word that is already whole as finished. */
const settledTerms = ({ terms }: Query) =>
  terms.map((term) => (term.isWord ? finished(term) : term));

/** What the query names, then its phrase: exact, with the last word unfinished, in older English, and in other forms. */
async function findPhrase(
  db: ContentDatabase,
  typed: Query,
  corrections: Correction[] = []
): Promise<Attempt> {
  const [named, query] = await Promise.all([
    findReference(db, typed),
    respell(db, typed).then((respelt) => addWordForms(db, respelt)),
  ]);
  const terms = settledTerms(query);
  const found = new ResultRows(db);
  found.addNamed(named);
  await found.addInBookOrder([
    phraseMatch(terms.map(finished)),
    phraseMatch(query.terms),
    archaicPhraseMatch(terms),
    // "Forgivness" has the stem of a real word, but must be corrected as a typo.
    terms.every(isListed) ? relatedPhraseMatch(terms) : null,
  ]);
  return { query, found, corrections, isReference: named.length > 0 };
}

/** If an attempt has found nothing, a new one with its typos corrected. */
async function retryCorrected(
  db: ContentDatabase,
  attempt: Attempt,
  correct: typeof correctAnyWord
): Promise<Attempt | null> {
  const meant = attempt.found.isEmpty && (await correct(db, attempt.query));
  return meant ? findPhrase(db, meant.query, meant.corrections) : null;
}

/** The query as typed; failing that, without a last lone letter; failing that, with its unknown words corrected. */
async function interpret(db: ContentDatabase, typed: Query): Promise<Attempt> {
  const asTyped = await findPhrase(db, typed);
  const shorter = asTyped.found.isEmpty && withoutLoneLetter(typed);
  const attempt = shorter ? await findPhrase(db, shorter) : asTyped;
  return (await retryCorrected(db, attempt, correctUnknownWords)) ?? attempt;
}

/** Failing the phrase, a topic that it mentions or a line like it; then its words anywhere in a paragraph. */
async function addLooserMatches(
  db: ContentDatabase,
  { query, found, isReference }: Attempt
) {
  const terms = settledTerms(query);
  await found.addInBookOrder([relatedPhraseMatch(terms)]);
  // A citation's words, scattered through some other paragraph, are only noise.
  if (terms.length === 1 || (isReference && terms.length > 2)) {
    return;
  }
  const widest = found.isEmpty ? query.terms : terms;
  if (found.isEmpty) {
    found.addNamed(await findMentionedTopic(db, query));
  }
  if (found.isEmpty && terms.length >= LINE_WORDS.min) {
    await found.addOneWordOff(query);
    await found.addResembling(query);
    found.isApproximate = !found.isEmpty;
  }
  await found.addRanked(everyWordMatch(widest, ["archaic", "related"]), [
    everyWordMatch(terms),
    everyWordMatch(terms, ["archaic"]),
  ]);
}

async function addAllButOne({ query: { terms }, found }: Attempt) {
  const { min, max } = ALL_BUT_ONE_TERMS;
  if (found.isEmpty && terms.length >= min && terms.length <= max) {
    await found.addRanked(allButOneMatch(terms));
    found.isApproximate = !found.isEmpty;
  }
}

async function searchTyped(
  db: ContentDatabase,
  typed: Query
): Promise<SearchResult> {
  const first = await interpret(db, typed);
  await addLooserMatches(db, first);
  const second = await retryCorrected(db, first, correctAnyWord);
  await (second ? addLooserMatches(db, second) : addAllButOne(first));
  const { query, corrections, found } = second ?? first;
  return {
    query,
    corrections,
    hits: await readHits(db, found.rows.slice(0, MAX_HITS), found.namedCount),
    isApproximate: found.isApproximate,
    isCapped: found.isFull,
  };
}

const resultOf = (
  query: Query,
  hits: Hit[],
  isApproximate = false
): SearchResult => ({
  query,
  hits,
  isApproximate,
  corrections: [],
  isCapped: false,
});

async function searchPasted(db: ContentDatabase, query: Query) {
  const found = new ResultRows(db);
  await found.addResembling(query);
  const hits = await readHits(db, found.rows, 0);
  return resultOf(query, hits, hits[0] && !holdsPhrase(hits[0].text, query));
}

/** What the query names, then from the most exact match to the least; scripture before commentary in each. */
export async function searchLibrary(
  db: ContentDatabase,
  typed: Query
): Promise<SearchResult> {
  const shared = await findSharedText(db, typed);
  if (shared.length > 0) {
    return resultOf(typed, await readHits(db, shared, shared.length));
  }
  return typed.pasted ? searchPasted(db, typed) : searchTyped(db, typed);
}
