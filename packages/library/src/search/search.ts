import type { ContentDatabase } from "../content-database";
import {
  allButOneMatch,
  archaicPhraseMatch,
  everyWordMatch,
  phraseMatch,
  relatedPhraseMatch,
  type WordForm,
} from "./expressions";
import { CLOSEST_FIRST, Findings, IN_BOOK_ORDER, MAX_HITS } from "./findings";
import { type Hit, readHits } from "./hits";
import { holdsPhrase } from "./matches";
import { finished, type Query, withoutLoneLetter } from "./query";
import { findReference } from "./references";
import { respell } from "./spelling";
import { type Correction, correctTypos } from "./typos";
import { addWordForms } from "./word-forms";

export interface SearchResult {
  /** The slips that were put right. */
  corrections: Correction[];
  hits: Hit[];
  /** Nothing holds the words as typed, so the first hits only come close. */
  isApproximate: boolean;
  /** More than MAX_HITS paragraphs match. */
  isCapped: boolean;
  /** The query as it was understood, for marking its words. */
  query: Query;
}

/** A reading of what was typed, and what it has found so far. */
interface Attempt {
  corrections: Correction[];
  found: Findings;
  /** Its last word is whole, since it names a passage or is an exact phrase. */
  isFinished: boolean;
  namedCount: number;
  query: Query;
}

const MAX_RELATED_PHRASE_TERMS = 3;
const ALL_BUT_ONE_TERMS = { min: 3, max: 16 };

/** What the query names, then its phrase: exact, with the last word unfinished, and in older English. */
async function findPhrase(
  db: ContentDatabase,
  typed: Query,
  corrections: Correction[] = []
): Promise<Attempt> {
  const [named, respelt] = await Promise.all([
    findReference(db, typed),
    respell(db, typed),
  ]);
  const { terms } = respelt;
  const found = new Findings(db, named);
  await found.addMatching(phraseMatch(terms.map(finished)), IN_BOOK_ORDER);
  const isFinished = !found.isEmpty;
  await found.addMatching(phraseMatch(terms), IN_BOOK_ORDER);
  const query = found.isFull ? respelt : await addWordForms(db, respelt);
  await found.addMatching(archaicPhraseMatch(query.terms), IN_BOOK_ORDER);
  return { query, found, corrections, isFinished, namedCount: named.length };
}

/** The query as typed; failing that, without a last lone letter; failing that, with its slips put right. */
async function understand(db: ContentDatabase, typed: Query): Promise<Attempt> {
  const asTyped = await findPhrase(db, typed);
  const shorter = asTyped.found.isEmpty && withoutLoneLetter(typed);
  const attempt = shorter ? await findPhrase(db, shorter) : asTyped;
  const meant =
    attempt.found.isEmpty && (await correctTypos(db, attempt.query));
  return meant ? findPhrase(db, meant.query, meant.corrections) : attempt;
}

/** Adds ever looser matches, and resolves to whether the list opens with one that lacks a word. */
async function addLooserMatches({
  query,
  found,
  isFinished,
  namedCount,
}: Attempt): Promise<boolean> {
  const terms = isFinished ? query.terms.map(finished) : query.terms;
  if (terms.length <= MAX_RELATED_PHRASE_TERMS) {
    await found.addMatching(relatedPhraseMatch(terms), IN_BOOK_ORDER);
  }
  // A citation's words, scattered through some other paragraph, are only noise.
  if (terms.length === 1 || (namedCount > 0 && terms.length > 2)) {
    return false;
  }

  let isApproximate = false;
  if (found.isEmpty) {
    await found.addOneWordOff(query);
    await found.addResembling(query);
    isApproximate = !found.isEmpty;
  }
  const addScattered = (forms: WordForm[]) =>
    found.addMatching(everyWordMatch(terms, forms), CLOSEST_FIRST);
  await addScattered([]);
  await addScattered(["archaic"]);
  await addScattered(["archaic", "related"]);
  if (
    found.isEmpty &&
    terms.length >= ALL_BUT_ONE_TERMS.min &&
    terms.length <= ALL_BUT_ONE_TERMS.max
  ) {
    await found.addMatching(allButOneMatch(terms), CLOSEST_FIRST);
    isApproximate = !found.isEmpty;
  }
  return isApproximate;
}

async function findSource(
  db: ContentDatabase,
  query: Query
): Promise<SearchResult> {
  const found = new Findings(db);
  await found.addResembling(query);
  const hits = await readHits(db, found.rows, 0);
  const isApproximate = hits[0] ? !holdsPhrase(hits[0].text, query) : false;
  return { query, corrections: [], hits, isApproximate, isCapped: false };
}

/** What the query names, then from the most exact match to the least; scripture before commentary in each. */
export async function searchLibrary(
  db: ContentDatabase,
  typed: Query
): Promise<SearchResult> {
  if (typed.pasted) {
    return findSource(db, typed);
  }
  const attempt = await understand(db, typed);
  const isApproximate = await addLooserMatches(attempt);
  const { query, corrections, found, namedCount } = attempt;
  return {
    query,
    corrections,
    hits: await readHits(db, found.rows.slice(0, MAX_HITS), namedCount),
    isApproximate,
    isCapped: found.isFull,
  };
}
