import type { ContentDatabase } from "../content-database";
import { modernForms } from "./archaic";
import type { Query, Term } from "./query";

const MAX_RELATED = 8;
const MIN_RELATED_LETTERS = 3;
/** Porter also gives "generous" and "general" one stem, so only these endings count. */
const ENDING = /^.?(?:e?[ds]|e?st|e?th|ful|ings?|ly|ments?|ness)?$/;

function differByEnding(a: string, b: string): boolean {
  let shared = 0;
  while (shared < a.length && a[shared] === b[shared]) {
    shared += 1;
  }
  return [a, b].every(
    (word) =>
      word.length >= MIN_RELATED_LETTERS && ENDING.test(word.slice(shared))
  );
}

const differByAge = (a: string, b: string) =>
  modernForms(a).includes(b) || modernForms(b).includes(a);

const spellingsOf = ({ parts, spelling = parts }: Term): string[] => [
  parts.join(""),
  spelling.join(""),
];

/** Adds to each term the other forms of it that the library holds. */
export async function addWordForms(
  db: ContentDatabase,
  { terms }: Query
): Promise<Query> {
  const rows = await db.all<{ typed: string; word: string }>(
    `select typed.value as typed, word.text as word from json_each(?) typed
     cross join word_stem on word_stem match '"' || typed.value || '"'
     cross join word on word.id = word_stem.rowid`,
    [JSON.stringify([...new Set(terms.flatMap(spellingsOf))])]
  );
  return {
    terms: terms.map((term) => {
      const own = spellingsOf(term);
      const formsThat = (differ: (a: string, b: string) => boolean) =>
        rows
          .filter(
            ({ typed, word }) =>
              own.includes(typed) && !own.includes(word) && differ(typed, word)
          )
          .map(({ word }) => word);
      const archaic = formsThat(differByAge);
      const related = [
        ...new Set([...(term.related ?? []), ...formsThat(differByEnding)]),
      ]
        .filter((word) => !archaic.includes(word))
        .slice(0, MAX_RELATED);
      return {
        ...term,
        isWord: rows.some(({ word }) => own.includes(word)),
        ...(archaic.length > 0 && { archaic }),
        ...(related.length > 0 && { related }),
      };
    }),
  };
}
