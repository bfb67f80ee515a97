import type { Corpus } from "../../corpus";
import { requiredTexts } from "../required";
import { GAPS } from "../rules";
import { findSameTexts } from "../same-text";
import type { Plan } from "../schedule";
import type { Selection } from "../selections";
import { faultsOfDay } from "./day-rules";
import { findRepeats } from "./repeats";
import { restrictedPrayers } from "./restricted-prayers";
import { showYear } from "./shown-days";
import { faultsOfTheme } from "./themes";
import { faultsOfYears } from "./year-rules";

/** The year table: both lengths of Ayyám-i-Há, and the Birthdays' whole range. */
const TABLE_YEARS = Array.from({ length: 85 }, (_, index) => 172 + index);

const textsIn = (plan: Plan) => [
  ...new Set([...plan.values()].flatMap((pieces) => [...pieces.values()])),
];

function restrictionsIn(corpus: Corpus, plan: Plan) {
  const prayers = textsIn(plan).filter(({ roles }) => roles.includes("prayer"));
  const restricted = restrictedPrayers(corpus);
  const sameTexts = findSameTexts([...prayers, ...restricted]);
  return (prayer: Selection) =>
    restricted.filter((other) => sameTexts.get(prayer)?.has(other));
}

/** Every broken rule, judged on real years as the app will show them. */
export function checkPlan(
  plan: Plan,
  corpus: Corpus,
  years = TABLE_YEARS
): string[] {
  const shownYears = years.map((year) => showYear(plan, year));
  const days = shownYears.flat();
  const distinctDays = [
    ...new Map(
      days.toReversed().map((day) => [`${day.key} ${day.seasons}`, day])
    ).values(),
  ].reverse();
  const context = { corpus, restrictionsOn: restrictionsIn(corpus, plan) };
  return [
    ...distinctDays.flatMap((day) => faultsOfDay(day, context)),
    ...findRepeats(days, GAPS[corpus.edition]),
    ...faultsOfYears(shownYears, requiredTexts(corpus, textsIn(plan))),
    ...faultsOfTheme(distinctDays, corpus.edition),
  ];
}
