import type { Edition } from "@devotional/library";
import { belongTogether, MIN_MONTH_THEME_SHARE, MONTHS } from "../rules";
import { devotionsOf } from "./day-rules";
import type { ShownDay } from "./shown-days";

/** A season's texts are bound by the season, so only ordinary days are judged. */
export function faultsOfTheme(days: ShownDay[], edition: Edition): string[] {
  const ordinary = days.filter(({ seasons }) => seasons.length === 0);
  const unrelated = ordinary.flatMap((day) =>
    devotionsOf(day)
      .filter(
        ({ quote, reading, prayer }) =>
          !belongTogether([quote, reading, prayer])
      )
      .map(({ occasion }) => `${day.date}: the ${occasion} lacks a theme`)
  );
  const offThemeMonths = MONTHS.flatMap(({ themes: monthThemes }, index) => {
    const month = index + 1;
    const texts = ordinary
      .filter((day) => day.month === month)
      .flatMap(({ pieces }) => [...pieces.values()]);
    const onTheme = texts.filter(({ themes }) =>
      themes.some((theme) => monthThemes.includes(theme))
    );
    return onTheme.length < texts.length * MIN_MONTH_THEME_SHARE[edition]
      ? [
          `month ${month}: only ${onTheme.length} of ${texts.length} texts are on ${monthThemes.join(" or ")}`,
        ]
      : [];
  });
  return [...unrelated, ...offThemeMonths];
}
