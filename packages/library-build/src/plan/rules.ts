import type { Edition } from "@devotional/library";
import type { Role, Theme } from "./tags";

export const MAX_WORDS = { passage: 60, quote: 80 };
export const DEVOTION_WORDS = { min: 250, max: 900 };

/** Every devotion holds words of one of Them. */
export const MANIFESTATIONS = new Set(["Bahá’u’lláh", "The Báb"]);

/** The fewest days from one appearance of a text to its next; 365 means once a year. */
export type Gaps = Record<Role, number>;

export const GAPS: Record<Edition, Gaps> = {
  full: { passage: 365, quote: 91, reading: 91, prayer: 46 },
  starter: { passage: 150, quote: 76, reading: 46, prayer: 27 },
};

const isQuoteOrReading = (role: Role) => role === "quote" || role === "reading";

/** Quotes and readings are kept apart from each other; other roles only by a day. */
export function requiredGap(gaps: Gaps, one: Role, other: Role): number {
  return one === other || (isQuoteOrReading(one) && isQuoteOrReading(other))
    ? Math.min(gaps[one], gaps[other])
    : 1;
}

/** The roles for which a season, never a Holy Day, may use an ordinary day's text. */
export const MAY_BORROW: Record<Edition, Role[]> = {
  full: ["prayer"],
  starter: ["prayer", "quote"],
};

/** A season has few prayers of its own, so each may come every other day. */
export const SEASONAL_PRAYER_GAP = 2;

/** What each month leans toward, nearest its name first. Month 0 is Ayyám-i-Há. */
export const MONTH_THEMES: Theme[][] = [
  ["service", "unity", "praise"],
  ["revelation", "light"], // Splendour
  ["praise", "revelation"], // Glory
  ["beauty", "love"], // Beauty
  ["praise", "power"], // Grandeur
  ["light"], // Light
  ["mercy", "forgiveness"], // Mercy
  ["word", "remembrance"], // Words
  ["virtue", "nobility"], // Perfection
  ["names", "praise"], // Names
  ["power", "steadfastness"], // Might
  ["trust", "obedience", "tests"], // Will
  ["knowledge"], // Knowledge
  ["power", "protection"], // Power
  ["speech", "word"], // Speech
  ["search", "knowledge"], // Questions
  ["nobility", "service"], // Honour
  ["power", "justice"], // Sovereignty
  ["eternity", "unity"], // Dominion
  ["detachment", "remembrance"], // Loftiness
];

/** The least share of a month's ordinary texts that touch its themes. */
export const MONTH_LEAN: Record<Edition, number> = { full: 0.4, starter: 0.2 };

/** One of a devotion's pieces must share a theme with each of the others. */
export const belongTogether = (pieces: { themes: Theme[] }[]): boolean =>
  pieces.some((centre) =>
    pieces.every(({ themes }) =>
      themes.some((theme) => centre.themes.includes(theme))
    )
  );
