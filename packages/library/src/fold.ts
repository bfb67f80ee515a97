/** Combining marks, soft hyphens, and the invisible joiners and direction marks. */
const INVISIBLE = /[\p{M}\p{Cf}]/gu;
export const APOSTROPHES = "'’‘ʼʻ`´";
const POSSESSIVE = new RegExp(
  `([\\p{L}\\p{N}])[${APOSTROPHES}]s(?![\\p{L}\\p{N}])`,
  "gu"
);
const APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, "g");

/** Characters that Unicode does not decompose into a plain one and a mark. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  ð: "d",
  ø: "o",
  þ: "th",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  œ: "oe",
  ə: "a",
  ς: "σ",
  "\u00a0": " ",
  "\u2010": "-",
  "\u2011": "-",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/**
 * The form in which text is compared: lower case, without accents or
 * apostrophes. A possessive "’s" becomes " s", so that the name stays a word.
 */
export const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(INVISIBLE, "")
    .replace(UNDECOMPOSED, (character) => PLAIN[character] ?? character)
    .replace(POSSESSIVE, "$1 s")
    .replace(APOSTROPHE, "");

const WORD = /[\p{L}\p{N}]+/gu;

/** The runs of letters and digits in a text, folded. */
export const foldedWords = (text: string): string[] =>
  fold(text).match(WORD) ?? [];
