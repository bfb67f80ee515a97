import type { Edition } from "@devotional/library";
import { belongTogether, MONTH_LEAN, MONTHS } from "../rules";
import { devotionsOf } from "./day-rules";
import type { ShownDay } from "./shown-days";

/** A season's texts are bound by the season, so only ordinary days are judged. */
export function faultsOfTheme(days: ShownDay[], edition: Edition): string[] {
  const ordinary = days.filter(({ seasons }) => seasons.length === 0);
  const strangers = ordinary.flatMap((day) =>
    devotionsOf(day)
      .filter(
        ({ quote, reading, prayer }) =>
          !belongTogether([quote, reading, prayer])
      )
      .map(({ occasion }) => `${day.date}: the ${occasion} lacks a theme`)
  );
  const strayMonths = MONTHS.flatMap(({ themes: leaning }, index) => {
    const month = index + 1;
    const texts = ordinary
      .filter((day) => day.month === month)
      .flatMap(({ pieces }) => [...pieces.values()]);
    const leaningTexts = texts.filter(({ themes }) =>
      themes.some((theme) => leaning.includes(theme))
    );
    return leaningTexts.length < texts.length * MONTH_LEAN[edition]
      ? [
          `month ${month}: only ${leaningTexts.length} of ${texts.length} texts are on ${leaning.join(" or ")}`,
        ]
      : [];
  });
  return [...strangers, ...strayMonths];
}
