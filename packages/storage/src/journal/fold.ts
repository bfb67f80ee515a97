// Accents of the Latin, Greek, Cyrillic, Hebrew and Arabic scripts. The vowel
// signs of Indic scripts and the voicing marks of kana are letters, and stay.
const ACCENTS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf\u05c1\u05c2\u05c7]|[\u064b-\u065f]|\u0670|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]/g;
// Soft hyphens, joiners, direction marks, the kashida and emoji selectors.
const UNSEEN =
  /[\u00ad\u0640\u200e\u200f\u2060\ufeff]|\u200c|\u200d|\ufe0e|\ufe0f/g;
const APOSTROPHES = /['‘’ʻʼ]/g;
const ARABIC_DIGITS = /[٠-٩۰-۹]/g;
const WHITE_SPACE = /\s+/;

/** Forms that keyboards use for one another, and that Unicode keeps apart. */
const SAME_AS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  ς: "σ",
  ك: "ک",
  ى: "ی",
  ي: "ی",
  ة: "ه",
  ە: "ه",
  "“": '"',
  "”": '"',
  "\u2010": "-",
};
const VARIANTS = new RegExp(`[${Object.keys(SAME_AS).join("")}]`, "g");

/** Text with case and accents taken out. Entries store it, so a change needs a migration. */
export const foldForSearch = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(ACCENTS, "")
    // Going through capitals makes a dotless ı an i.
    .toUpperCase()
    .toLowerCase()
    .replace(UNSEEN, "")
    .replace(APOSTROPHES, "")
    .replace(VARIANTS, (letter) => SAME_AS[letter] ?? letter)
    // Both sets of digits start at a multiple of sixteen.
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    // Puts Hangul and kana back together.
    .normalize("NFC");

export const wordsOf = (text: string): string[] =>
  text.split(WHITE_SPACE).filter((word) => word !== "");
