import { feastName } from "@devotional/almanac";
import {
  type DayOutline,
  type DevotionPreview,
  type PlanSlot,
  readingMinutes,
} from "@devotional/library";
import { MONTHS } from "./rules";
import type { Selection } from "./selections";
import { HOLY_DAYS, type Occasion, THEME_TITLES, type Theme } from "./tags";

/** The theme that most of the pieces share; among equals, the main theme of most. */
function sharedTheme(devotion: Selection[]): Theme {
  const weight = (theme: Theme) =>
    devotion.filter(({ themes }) => themes.includes(theme)).length * 4 +
    devotion.filter(({ themes }) => themes[0] === theme).length;
  return devotion
    .flatMap(({ themes }) => themes)
    .reduce((best, theme) => (weight(theme) > weight(best) ? theme : best));
}

function subjectOf(key: string, devotion: Selection[]): string {
  const feast = MONTHS.findIndex((_, index) =>
    devotion.every(({ seasons }) => seasons.includes(`feast-${index + 1}`))
  );
  return (
    HOLY_DAYS.find(({ id }) => id === key)?.name ??
    (feast === -1 ? THEME_TITLES[sharedTheme(devotion)] : feastName(feast + 1))
  );
}

export function outlineOf(
  key: string,
  pieces: Map<PlanSlot, Selection>
): DayOutline {
  const previewOf = (occasion: Occasion): DevotionPreview => {
    const devotion = [...pieces].flatMap(([slot, text]) =>
      slot.startsWith(occasion) ? text : []
    );
    const words = devotion.reduce((sum, text) => sum + text.words, 0);
    return {
      minutes: readingMinutes(words),
      subject: subjectOf(key, devotion),
    };
  };
  const passage = pieces.get("passage")?.piece;
  if (!passage) {
    throw new Error(`Day "${key}" has no passage.`);
  }
  return {
    passage,
    morning: previewOf("morning"),
    evening: previewOf("evening"),
  };
}
