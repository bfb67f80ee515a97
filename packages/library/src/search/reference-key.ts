/**
 * Patterns for each book's names, folded and without filler words. The second
 * holds the short forms that are also everyday words or their first letters,
 * and so name the book only when more follows.
 */
const BOOK_NAMES: Record<string, [always: string, beforeMore: string]> = {
  administration: ["bahai administration", "administration|ba"],
  advent: ["advent divine justice", "advent|adj"],
  aqdas: ["(?:kitab ?[ie]? ?)?aqdas", "most holy book|ka|k"],
  citadel: ["citadel faith", "citadel|cof|cf"],
  "days-remembrance": ["days remembrance", "dor"],
  "decisive-hour": ["this decisive hour|tdh", "decisive hour"],
  "divine-plan": ["tablets divine plan|tdp", "divine plan"],
  epistle: ["epistle son wolf|esw", "epistle"],
  gleanings: ["gleanings(?: writings)?|gwb", "gleaning|glean|gl"],
  "god-passes-by": ["god passes|gpb", "gp"],
  "hidden-words": ["hidden ?words|hw", "hidden word"],
  iqan: ["(?:kitab ?[ie]? ?)?i(?:q|gh)an|book certitude", "ki"],
  memorials: ["memorials faithful", "memorials|mof|mf"],
  "paris-talks": ["paris talks", "paris|pt"],
  "prayers-meditations": ["prayers? meditations", "meditations|p ?m|pmb"],
  "promised-day": ["promised day come|pdi?c", "promised day"],
  "selections-bab": ["selections(?: writings)? bab|swb", "writings bab"],
  "selections-abdul-baha": [
    "selections(?: writings)? abdul ?baha|swab",
    "selections|swa",
  ],
  "some-answered-questions": ["(?:some )?answered questions|saq", "sq"],
  summons: ["summons lord hosts|slh", "summons"],
  tablets: ["tablets bahaullah", "(?<!special )tablets|tob|tb"],
  "will-testament": ["will testament|w t", "wt"],
  "world-order": ["world order bahaullah|wob", "world order"],
};

/** Words that a reference may have in several forms, under the one that keys hold. */
const SAME_WORDS: [word: string, pattern: string][] = [
  ...Object.entries(BOOK_NAMES).map(
    ([id, [always, beforeMore]]): [string, string] => [
      `@${id}`,
      `${always}|(?:${beforeMore})(?= )`,
    ]
  ),
  ["@hidden-words arabic", "ahw|hwa"],
  ["@hidden-words persian", "phw|hwp"],
  ["arabic", String.raw`(?:a|ar|arab)(?= \d)`],
  ["persian", String.raw`(?:p|per|pers|farsi)(?= \d)`],
  ["note", String.raw`notes|n(?= \d)`],
  ["question", String.raw`questions(?: answers)?|q ?a?(?= \d)`],
  ["prayer", "(?:bahai )?pray(?:er?s?)?"],
  ["message", "messages"],
  ["children", "childrens"],
  ["women", "womens"],
  ["surih", "sura[ht]?|suriy"],
  ["tablet", "lawh"],
  ["naw ruz", "nawruz|now ?ruz|noruz"],
  ["ridvan", "ridwan|rezvan|rizvan"],
  ["part 1", "part one"],
  ["part 2", "part two"],
  ["part 3", "part three"],
];
const SAME_WORD = new RegExp(
  String.raw`\b(?:${SAME_WORDS.map(([, pattern]) => `(${pattern})`).join("|")})\b`,
  "g"
);

const FILLER =
  /\b(?:a(?! \d)|about|an|and|at|by|ch|chap|chapter|during|for|from|in|is|my|no|number|of|on|our|para?|paragraph|s|sec|section|selection|talk|the|to|verse|when) /g;
/** What the app prints after a citation, and the era after a Badí‘ year. */
const SUFFIX = /(?: recorded talk| excerpt|(?<=\d) b ?e)+$/;
/** "Of the fast" and "unity of" are pieces of sentences. */
const MID_SENTENCE =
  /^(?:and|at|by|in|is|no|of|to) | (?:a|and|for|in|is|of|the|to)$/;
const AUTHOR =
  /\b(?:baha ?u? ?llah|bab|abdul ?baha|shoghi effendi|(?:behalf )?(?:universal )?house justice|uhj|editors|laura clifford barney)(?= |$)(?<!@\S*)/g;
/** Without one of these, "teachings of Bahá’u’lláh" is about Him and not by Him. */
const NAMES_A_TEXT = /[@\d]|\b(?:prayer|tablet)\b/;

/** After a section's number, as in "Gleanings, CXXX, p. 285". */
const PAGE = /(?<=\d) (?:pp?|pages?)(?: \d+)+$/;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b/g;
const LETTER_MEETS_DIGIT = /[a-z](?=\d)|\d(?=[a-z])/g;
const MONTH =
  /\b(jan|feb|mar|apr|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)\b/g;
/** The Persian link in "Lawḥ-i-Karmil" is not the numeral. */
const PERSIAN_LINK = /\b(lawh|kitab|suriy|ayyam) [ie]\b/g;
const ROMAN = /\b(?=[clxvi])c{0,3}(?:x[cl]|l?x{0,3})(?:i[xv]|v?i{0,3})(?= |$)/g;
const ROMAN_DIGITS: Record<string, number> = {
  i: 1,
  v: 5,
  x: 10,
  l: 50,
  c: 100,
};
const NUMBER = /^\d+$/;

const fromRoman = (numeral: string): number =>
  [...numeral]
    .map((digit) => ROMAN_DIGITS[digit] ?? 0)
    .reduce(
      (sum, value, i, all) =>
        sum + (value < (all[i + 1] ?? 0) ? -value : value),
      0
    );

export interface ReferenceName {
  /** Folded, without spaces. */
  author: string | null;
  numbers: number[];
  words: string[];
}

/**
 * Reduces folded words to what tells one passage from another, so that
 * "HW A12" and "Bahá’u’lláh, The Hidden Words, Arabic 12" come out alike.
 * The build names each passage through this, and so does a search.
 */
export function parseReferenceName(folded: string[]): ReferenceName | null {
  const typed = folded.join(" ");
  const name = `${typed.replace(SUFFIX, "")} `
    .replace(ORDINAL, "$1")
    .replace(LETTER_MEETS_DIGIT, "$& ")
    .replace(PERSIAN_LINK, "$1")
    .replace(ROMAN, (numeral) => String(fromRoman(numeral)))
    .replace(FILLER, "")
    .trim()
    .replace(PAGE, "")
    .replace(MONTH, "$1")
    .replace(
      SAME_WORD,
      (word, ...groups) => SAME_WORDS[groups.indexOf(word)]?.[0] ?? word
    );
  const namesAText = NAMES_A_TEXT.test(name);
  if (!namesAText && MID_SENTENCE.test(typed)) {
    return null;
  }
  const words = (namesAText ? name.replace(AUTHOR, "") : name)
    .split(" ")
    .filter(Boolean);
  return {
    author: name.match(AUTHOR)?.[0].replaceAll(" ", "") ?? null,
    numbers: words.filter((word) => NUMBER.test(word)).map(Number),
    words: [...new Set(words.filter((word) => !NUMBER.test(word)))].sort(),
  };
}

/** A row's key in the `reference` table. */
export const referenceKey = ({
  words,
  numbers,
}: Pick<ReferenceName, "words" | "numbers">): string =>
  [...words, ...numbers].join(" ");
