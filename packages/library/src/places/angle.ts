import { EASTERN_DIGIT, toWesternDigit } from "../eastern-digits";

export type Hemisphere = "n" | "s" | "e" | "w";

/** One coordinate as it was written, not yet checked. */
export interface Angle {
  degrees: number;
  hemisphere: Hemisphere | null;
  minutes: number;
  seconds: number;
  sign: string;
}

const REPLACEMENTS: [RegExp, string][] = [
  [/[\p{Cf}()[\]]/gu, ""],
  [/[−–—‐‑]/g, "-"],
  [/[º˚]|deg(?:rees?)?/g, "°"],
  [/[′’‘‛ʹʼ`´]/g, "'"],
  [/[″”“„ʺ]|''/g, '"'],
  [/[،，]/g, ","],
  [/٫/g, "."],
  [/(n)orth|(s)outh|(e)ast|(w)est/g, "$1$2$3$4"],
  [/\s+/g, " "],
];

/** Reduces the many ways of typing signs, quotes and digits to one each. */
export const tidyAngles = (text: string): string =>
  REPLACEMENTS.reduce(
    (tidied, [pattern, plain]) => tidied.replace(pattern, plain),
    text.toLowerCase().replace(EASTERN_DIGIT, toWesternDigit)
  ).trim();

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ENDS = /^([nsew]?) ?([+-]?)(.*?) ?([nsew]?)$/;
const DECIMAL = new RegExp(`^${NUMBER} ?°?$`);
const MARKED = new RegExp(
  `^(\\d+) ?[°:] ?(?:${NUMBER} ?'?|(\\d+) ?[':] ?${NUMBER} ?"?)$`
);
const SPACED = new RegExp(`^(\\d+) (?:${NUMBER}|(\\d+) ${NUMBER})$`);

const toNumber = (digits = "0") => Number(digits.replace(",", "."));

/** Reads tidied text as exactly one coordinate. */
export function readAngle(text: string): Angle | null {
  const [, before = "", sign = "", body = "", after = ""] =
    ENDS.exec(text) ?? [];
  if (before && after) {
    return null;
  }
  const hemisphere = (before || after || null) as Hemisphere | null;
  // Without marks, only a letter shows that "51 30" is degrees and minutes.
  const parts =
    DECIMAL.exec(body) ??
    MARKED.exec(body) ??
    (hemisphere ? SPACED.exec(body) : null);
  if (!parts) {
    return null;
  }
  const [, degrees, minutesAlone, minutes, seconds] = parts;
  return {
    degrees: toNumber(degrees),
    minutes: toNumber(minutesAlone ?? minutes),
    seconds: toNumber(seconds),
    sign,
    hemisphere,
  };
}
