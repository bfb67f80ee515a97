import { fold } from "../fold";

/**
 * `search` holds folded words only; the verbatim text stays in `paragraph`.
 * `spelling` says how it divides each word that has a hyphen or an apostrophe.
 * `word` is its vocabulary, commonest first, which `word_stem` and `word_sound`
 * search by stem and by `soundOf`. `reference` gives the index rows that a
 * name stands for.
 */
export const SEARCH_SCHEMA = `
create virtual table search using fts5(
  text, joined, content='', tokenize='unicode61 remove_diacritics 2'
);
create table spelling (joined text primary key, parts text not null) without rowid;
create table word (id integer primary key, text text not null unique);
create virtual table word_stem using fts5(
  text, content='', columnsize=0, detail=none, tokenize='porter ascii'
);
create virtual table word_sound using fts5(
  text, content='', columnsize=0, detail=none, tokenize=ascii
);
create table reference (key text primary key, rows text not null) without rowid;
`;

/** Among equal matches, results come in this order. */
export const TIER = {
  scripture: 0,
  bookTitle: 1,
  sectionTitle: 2,
  commentary: 3,
} as const;

/**
 * An index row's id is its tier times this, plus its paragraph's rowid. The
 * index is thus already in result order, and a common word stops at the cap
 * instead of ranking the whole library.
 */
export const TIER_STRIDE = 1_000_000;

const COMPOUND = /[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*('s(?![\p{L}\p{N}]))?/gu;
const GAP = /['-]/g;

/** The two columns for a text. `joined` lets "nawruz" find "Naw-Rúz", and "gods" "God’s". */
export function indexColumns(verbatim: string): [text: string, joined: string] {
  const text = fold(verbatim);
  const joined = new Set<string>();
  for (const [compound, possessive] of text.matchAll(COMPOUND)) {
    const stem = possessive ? compound.slice(0, -possessive.length) : compound;
    if (stem.includes("-")) {
      joined.add(stem.replace(GAP, ""));
    }
    if (possessive) {
      joined.add(compound.replace(GAP, ""));
    }
  }
  return [text, [...joined].join(" ")];
}
