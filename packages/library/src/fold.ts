import { EASTERN_DIGIT, toWesternDigit } from "./eastern-digits";

export const APOSTROPHES = "'’‘ʼʻ`´\u1ffd";
const APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, "g");
/** Every apostrophe but a possessive's. */
const SILENT_APOSTROPHE = /'(?!s(?<=[\p{L}\p{N}]'s)(?![\p{L}\p{N}]))/gu;

// Accents of the Latin, Greek, Cyrillic, Hebrew and Arabic scripts. The vowel
// signs of Indic scripts and the voicing marks of kana change a word, and stay.
const ACCENT =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06dc\u06df-\u06e4]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]/g;
/** Soft hyphens, joiners, direction marks, the kashida and emoji selectors. */
const INVISIBLE = /[\p{Cf}\u0640]|\ufe0e|\ufe0f/gu;
/** Persian's half space, which people also type as a space or leave out. */
const HALF_SPACE = /([\u0600-\u06ff])\u200c+/g;

/** Forms that keyboards use for one another, and that Unicode keeps apart. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  ð: "d",
  ø: "o",
  þ: "th",
  đ: "d",
  ħ: "h",
  ł: "l",
  œ: "oe",
  ə: "a",
  ς: "σ",
  ٱ: "ا",
  ك: "ک",
  ى: "ی",
  ي: "ی",
  ة: "ه",
  ە: "ه",
  "`": "'",
  "\u02bc": "'",
  "\u2010": "-",
};
const VARIANT = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

// Normalising takes quadratic time over a run of combining marks, so runs are
// cut to the 30 that Unicode's stream-safe format allows.
const LONG_MARK_RUN = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;
const normalize = (text: string, form: "NFC" | "NFKD") =>
  text.replace(LONG_MARK_RUN, "$1").normalize(form);

/**
 * The form in which every search compares text: lower case, with plain letters
 * and digits, and no accents. Only a possessive keeps its apostrophe, so that
 * the name stays a word. Journal entries store it, so a change needs a migration.
 */
export const fold = (text: string): string =>
  // NFC puts Hangul and kana back together.
  normalize(
    normalize(text.replace(APOSTROPHE, "'"), "NFKD")
      .replace(ACCENT, "")
      // Going through capitals makes a dotless ı an i.
      .toUpperCase()
      .toLowerCase()
      .replace(HALF_SPACE, "$1-")
      .replace(INVISIBLE, "")
      .replace(VARIANT, (letter) => PLAIN[letter] ?? letter)
      .replace(EASTERN_DIGIT, toWesternDigit)
      .replace(SILENT_APOSTROPHE, ""),
    "NFC"
  );

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** The runs of letters and digits in a text, folded. */
export const foldedWords = (text: string): string[] =>
  fold(text).match(WORD) ?? [];

const JOINER = /['-]/g;
const SUBSTRING = /[^\s\p{P}]+/gu;

/** A text in which to look for `substringsOf` a query. "Naw-Rúz" becomes "nawruz". */
export const foldJoined = (text: string): string =>
  fold(text).replace(JOINER, "");

/** A query's folded words and emoji, divided at spaces and punctuation. */
export const substringsOf = (query: string): string[] =>
  fold(query).replaceAll("'", "").match(SUBSTRING) ?? [];
