import type { ContentDatabase } from "../content-database";
import { APOSTROPHES, foldedWords } from "../fold";
import type { Query, Term } from "./query";
import { COMPOUND } from "./tokens";

/** As in "abdu l baha s". */
const MAX_PIECES = 4;
const INNER_MARK = new RegExp(`[${APOSTROPHES}\\u2010\\u2011-]`);

/** The rows of the `spelling` table that a text calls for. */
export const spellingsIn = (text: string): [joined: string, parts: string][] =>
  (text.match(COMPOUND) ?? [])
    .filter((word) => INNER_MARK.test(word))
    .map(foldedWords)
    .map((parts) => [parts.join(""), parts.join(" ")]);

/** The ways to read the next word, longest first: each as so many typed terms. */
const readingsAt = (terms: Term[], from: number) =>
  terms
    .slice(from, from + MAX_PIECES)
    .map(({ isPrefix }, i) => ({
      count: i + 1,
      isPrefix,
      parts: terms.slice(from, from + i + 1).flatMap(({ parts }) => parts),
    }))
    .reverse();

/**
 * Gives the index's spelling to words that were typed with their breaks in
 * other places: "gods" for "God’s", or "baha ullah" for "Bahá’u’lláh".
 */
export async function respell(
  db: ContentDatabase,
  { terms }: Query
): Promise<Query> {
  const candidates = terms.flatMap((_, at) =>
    readingsAt(terms, at).map(({ parts }) => parts.join(""))
  );
  const rows = await db.all<{ joined: string; parts: string }>(
    "select joined, parts from json_each(?) cross join spelling on joined = value",
    [JSON.stringify(candidates)]
  );
  const known = new Map(rows.map(({ joined, parts }) => [joined, parts]));

  const respelt: Term[] = [];
  let from = 0;
  while (from < terms.length) {
    const [divided] = readingsAt(terms, from).flatMap(({ count, ...term }) => {
      const indexed = known.get(term.parts.join(""));
      return indexed && indexed !== term.parts.join(" ")
        ? { count, term: { ...term, spelling: indexed.split(" ") } }
        : [];
    });
    respelt.push(...(divided ? [divided.term] : terms.slice(from, from + 1)));
    from += divided?.count ?? 1;
  }
  return { terms: respelt };
}
