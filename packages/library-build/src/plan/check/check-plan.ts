import type { Corpus } from "../../corpus";
import { GAPS } from "../rules";
import { findSameTexts } from "../same-text";
import type { Plan } from "../schedule";
import type { Selection } from "../selections";
import { faultsOfDay } from "./day-rules";
import { findRepeats } from "./repeats";
import { restrictedPrayers } from "./restricted-prayers";
import { showYears } from "./shown-days";
import { faultsOfTheme } from "./themes";

/** The year table: both lengths of Ayyám-i-Há, and the Birthdays' whole range. */
const TABLE_YEARS = Array.from({ length: 85 }, (_, index) => 172 + index);

function restrictionsIn(corpus: Corpus, plan: Plan) {
  const prayers = [...plan.values()]
    .flatMap((pieces) => [...pieces.values()])
    .filter(({ roles }) => roles.includes("prayer"));
  const restricted = restrictedPrayers(corpus);
  const sameTexts = findSameTexts([...new Set(prayers), ...restricted]);
  return (prayer: Selection) =>
    restricted.filter((other) => sameTexts.get(prayer)?.has(other));
}

/** Every broken rule, judged on real years as the app will show them. */
export function checkPlan(
  plan: Plan,
  corpus: Corpus,
  years = TABLE_YEARS
): string[] {
  const days = showYears(plan, years);
  const distinctDays = [
    ...new Map(
      days.toReversed().map((day) => [`${day.key} ${day.seasons}`, day])
    ).values(),
  ].reverse();
  const context = { corpus, restrictionsOn: restrictionsIn(corpus, plan) };
  return [
    ...distinctDays.flatMap((day) => faultsOfDay(day, context)),
    ...findRepeats(days, GAPS[corpus.edition]),
    ...faultsOfTheme(distinctDays, corpus.edition),
  ];
}
