import type { BookName, SectionName } from "../assemble";
import { BAHAULLAH } from "../authors";
import type { BookFacts } from "../xhtml/facts";

// Both editions hold these three books, and name their sections alike.

const ROMAN_DIGITS = Object.entries({
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});

function roman(number: number): string {
  const digit = ROMAN_DIGITS.find(([, value]) => value <= number);
  return digit ? digit[0] + roman(number - digit[1]) : "";
}

export interface RomanBook extends BookName {
  nameSection: (number: number) => SectionName;
}

function romanBook(id: string, title: string, cited: string): RomanBook {
  return {
    id,
    title,
    author: BAHAULLAH,
    nameSection: (number) => ({
      key: String(number),
      title: roman(number),
      citation: `${cited}, ${roman(number)}`,
    }),
  };
}

export const GLEANINGS_NAME = romanBook(
  "gleanings",
  "Gleanings from the Writings of Bahá’u’lláh",
  "Gleanings"
);

export const MEDITATIONS_NAME = romanBook(
  "prayers-meditations",
  "Prayers and Meditations",
  "Prayers and Meditations"
);

export const HIDDEN_WORDS_NAME: BookName = {
  id: "hidden-words",
  title: "The Hidden Words",
  author: BAHAULLAH,
};

const EPILOGUE = 83;

/** Number 0 is a part's preamble, and Persian 83 the epilogue. */
export function nameHiddenWord(language: string, number: number): SectionName {
  const label =
    number === EPILOGUE ? "Epilogue" : `${language} ${number || "preamble"}`;
  return {
    key: label.toLowerCase().replace(" ", "-"),
    part: `From the ${language}`,
    title: label,
    citation: `${HIDDEN_WORDS_NAME.title}, ${label}`,
  };
}

export const HIDDEN_WORDS: BookFacts = {
  ...HIDDEN_WORDS_NAME,
  file: "hidden-words.xhtml",
  sectionCount: 71 + 82 + 3,
  roles: [
    [".ic > *", "part"],
    ["p.db.if", "number"],
  ],
  leadIn: "p.dd.hb:contains('Tablet')",
  opens: "p.hb:not(.dd, .w + p)",
  name: ({ parts }, { inPart }) =>
    nameHiddenWord(parts[0] === "Part One" ? "Arabic" : "Persian", inPart - 1),
};

export const GLEANINGS: BookFacts = {
  ...GLEANINGS_NAME,
  file: "gleanings-writings-bahaullah.xhtml",
  sectionCount: 166,
  name: (_, { inBook }) => GLEANINGS_NAME.nameSection(inBook),
};

/** Prayers that end with the translator's line saying which prayer they are. */
export const LABELLED_MEDITATIONS = [167, 180, 181, 182, 183];

const MEDITATION_LABELS = LABELLED_MEDITATIONS.map(
  (number) => `div:has(> .q:contains(' ${roman(number)} ')) > p:last-child`
);

export const MEDITATIONS: BookFacts = {
  ...MEDITATIONS_NAME,
  file: "prayers-meditations.xhtml",
  sectionCount: 184,
  roles: [
    [MEDITATION_LABELS.join(", "), "note"],
    ["p.kd", "rubric"],
  ],
  name: (_, { inBook }) => MEDITATIONS_NAME.nameSection(inBook),
};
