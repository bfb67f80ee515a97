import { gapBetween } from "./days";
import {
  belongTogether,
  DEVOTION_WORDS,
  type Gaps,
  MANIFESTATIONS,
  requiredGap,
} from "./rules";
import type { Selection } from "./selections";
import type { Similarities } from "./similarity";
import type { Slot } from "./slots";
import type { Theme } from "./tags";

/** Outweighs every preference together, so a rule gives way only to a rule. */
export const BROKEN_RULE = 10_000;

const COST = {
  /** Outweighs the many returns of a seasonal prayer, so that it still comes first. */
  borrowedInSeason: 650,
  unrelatedPair: 20,
  dissimilarPair: 14,
  noCommonTheme: 30,
  mainThemeNotShared: 6,
  offMonthTheme: 20,
  offMonthName: 8,
  /** The passage is what Today shows, so its theme counts most. */
  passageThemeWeight: 3,
  eachAppearance: 9,
  closeReturn: 80,
  sameCompanion: 20,
  /** Outweighs the many returns of a morning or evening prayer. */
  notOfTheHour: 600,
  /** A short passage leaves Today room for the devotion that is due. */
  eachWordOverLongPassage: 2,
  eachHundredWordsOverLong: 4,
};
const COMFORTABLE_WORDS = 600;
const COMFORTABLE_PASSAGE_WORDS = 45;
const COMFORTABLE_GAP = 75;

const shareCompanion = (one: Slot, other: Slot) =>
  one.companions.some(
    ({ chosen }) =>
      chosen && other.companions.some((slot) => slot.chosen === chosen)
  );

/** What it costs to put `selection` in `slot` when `other` shows the same text. */
export function repeatCost(
  selection: Selection,
  slot: Slot,
  other: Slot,
  gaps: Gaps
): number {
  const gap = gapBetween(slot, other);
  const required = requiredGap(
    gaps,
    { role: slot.role, text: selection },
    { role: other.role, text: other.chosen ?? selection }
  );
  if (gap < required) {
    return BROKEN_RULE * (2 - gap / required);
  }
  const closeness = Math.max(0, 1 - gap / COMFORTABLE_GAP);
  return (
    (slot.role === other.role ? COST.eachAppearance : 0) +
    (shareCompanion(slot, other) ? COST.sameCompanion : 0) +
    COST.closeReturn * closeness ** 2
  );
}

function monthThemeCost(themes: Theme[], monthThemes: Theme[]): number {
  const [name] = monthThemes;
  if (!name || themes[0] === name) {
    return 0;
  }
  return monthThemes.some((theme) => themes.includes(theme))
    ? COST.offMonthName
    : COST.offMonthName + COST.offMonthTheme;
}

/** How ill a text suits the day and hour, whatever else is chosen. */
export function dayCost(selection: Selection, slot: Slot): number {
  const themeCost = monthThemeCost(selection.themes, slot.day.monthThemes);
  if (slot.role === "passage") {
    const wordsOver = Math.max(0, selection.words - COMFORTABLE_PASSAGE_WORDS);
    return (
      themeCost * COST.passageThemeWeight +
      wordsOver * COST.eachWordOverLongPassage
    );
  }
  if (selection.seasons.length > 0) {
    return themeCost;
  }
  return (
    themeCost +
    (slot.day.seasons.length > 0 ? COST.borrowedInSeason : 0) +
    (slot.isForHourPrayer && !selection.isHourPrayer ? COST.notOfTheHour : 0)
  );
}

const lacksMain = (text: Theme[], other: Theme[]) =>
  text[0] && other.includes(text[0]) ? 0 : COST.mainThemeNotShared;

function pairCost(one: Theme[], other: Theme[]): number {
  if (!one.some((theme) => other.includes(theme))) {
    return COST.unrelatedPair + 2 * COST.mainThemeNotShared;
  }
  return lacksMain(one, other) + lacksMain(other, one);
}

function wholeCost(devotion: Selection[], { day }: Slot): number {
  const words = devotion.reduce((sum, piece) => sum + piece.words, 0);
  const wordsOutOfRange = Math.max(
    DEVOTION_WORDS.min - words,
    words - DEVOTION_WORDS.max
  );
  const hasManifestation = devotion.some(({ piece }) =>
    MANIFESTATIONS.has(piece.author)
  );
  const hasCommonTheme = devotion[0]?.themes.some((theme) =>
    devotion.every(({ themes }) => themes.includes(theme))
  );
  return (
    (wordsOutOfRange > 0 ? BROKEN_RULE + wordsOutOfRange : 0) +
    (hasManifestation ? 0 : BROKEN_RULE) +
    (day.seasons.length > 0 || belongTogether(devotion) ? 0 : BROKEN_RULE) +
    (hasCommonTheme ? 0 : COST.noCommonTheme) +
    (Math.max(0, words - COMFORTABLE_WORDS) / 100) *
      COST.eachHundredWordsOverLong
  );
}

/** How ill a text suits the other pieces of its devotion. */
export function devotionCost(
  selection: Selection,
  slot: Slot,
  similarities: Similarities
): number {
  const devotion = [selection];
  let cost = 0;
  for (const { chosen, role } of slot.companions) {
    if (!chosen) {
      continue;
    }
    devotion.push(chosen);
    cost += pairCost(selection.themes, chosen.themes);
    cost +=
      COST.dissimilarPair *
      (1 - (similarities.get(chosen)?.get(selection) ?? 0));
    const longerBy = selection.words - chosen.words;
    if (
      (slot.role === "quote" && role === "reading" && longerBy >= 0) ||
      (slot.role === "reading" && role === "quote" && longerBy <= 0)
    ) {
      cost += BROKEN_RULE;
    }
  }
  return devotion.length > 2 ? cost + wholeCost(devotion, slot) : cost;
}
