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

/** Prayers that are few, and meant to be said often, return sooner. */
export const PRAYER_GAPS = { ofTheHour: 19, ofTheSeason: 2 };

interface Showing {
  role: Role;
  text: { prayerGap: number | null };
}

/** Quotes and readings are kept apart from each other; other roles only by a day. */
export function requiredGap(gaps: Gaps, one: Showing, other: Showing): number {
  if (one.role === "prayer" && other.role === "prayer") {
    return Math.max(
      one.text.prayerGap ?? gaps.prayer,
      other.text.prayerGap ?? gaps.prayer
    );
  }
  return one.role === other.role ||
    (isQuoteOrReading(one.role) && isQuoteOrReading(other.role))
    ? Math.min(gaps[one.role], gaps[other.role])
    : 1;
}

/** The roles for which a season, never a Holy Day or a Feast, may use an ordinary day's text. */
export const MAY_BORROW: Record<Edition, Role[]> = {
  full: ["prayer"],
  starter: ["prayer", "quote"],
};

/** The prayers of the Fast in Prayers and Meditations, which has no categories. */
export const FAST_MEDITATIONS = [7, 56, 85, 177, 178];

/** The most slots in a year that recorded talks may fill. */
export const MAX_TALKS = 70;

interface Month {
  /** The themes that its days prefer, the nearest to its name first. */
  themes: Theme[];
  /** Its name, as its Feast's passage, quotes and readings must say it. */
  word: RegExp;
}

/** Months 1 to 19. */
export const MONTHS: Month[] = [
  { word: /splendou?r/i, themes: ["revelation", "light"] },
  { word: /glory/i, themes: ["praise", "revelation"] },
  { word: /beaut/i, themes: ["beauty", "love"] },
  { word: /grandeur|greatness|majesty/i, themes: ["praise", "power"] },
  { word: /\blight/i, themes: ["light"] },
  { word: /\bmerc[yi]/i, themes: ["mercy", "forgiveness"] },
  { word: /\bword/i, themes: ["word", "remembrance"] },
  { word: /\bperfect/i, themes: ["virtue", "nobility"] },
  { word: /\bnames/i, themes: ["names", "praise"] },
  { word: /\bmight/i, themes: ["power", "steadfastness"] },
  {
    word: /\bWill\b|(?:My|Thy) will\b/,
    themes: ["trust", "obedience", "tests"],
  },
  { word: /\bknowledge/i, themes: ["knowledge"] },
  { word: /\bpower\b/i, themes: ["power", "protection"] },
  { word: /speech|tongue|utterance/i, themes: ["speech", "word"] },
  { word: /question|search|seek/i, themes: ["search", "knowledge"] },
  { word: /\bhonou?r|\bnoble/i, themes: ["nobility", "service"] },
  { word: /sovereign/i, themes: ["power", "justice"] },
  { word: /dominion/i, themes: ["eternity", "unity"] },
  { word: /\bloft/i, themes: ["detachment", "remembrance"] },
];

/** The least share of a month's ordinary texts that touch its themes. */
export const MIN_MONTH_THEME_SHARE: Record<Edition, number> = {
  full: 0.4,
  starter: 0.2,
};

/** One of a devotion's pieces must share a theme with each of the others. */
export const belongTogether = (pieces: { themes: Theme[] }[]): boolean =>
  pieces.some((centre) =>
    pieces.every(({ themes }) =>
      themes.some((theme) => centre.themes.includes(theme))
    )
  );
