import type { CivilDate } from "@devotional/almanac";
import { type Piece, planKeyOf, readDayPlan } from "@devotional/library";
import { devotionDayOf } from "@devotional/practice";
import { queryOptions } from "@tanstack/react-query";
// `npm run library` writes this file.
import passages from "../../../assets/library/passages.json";
import { content } from "./content";

export const dayPlanQuery = (date: CivilDate) =>
  queryOptions({
    queryKey: ["day-plan", date],
    queryFn: () => readDayPlan(content, devotionDayOf(date)),
  });

/** The passage of the day. It is in the bundle, so it never waits for the library. */
export function passageOn(date: CivilDate): Piece {
  const key = planKeyOf(devotionDayOf(date));
  const passage = (passages as Record<string, Piece>)[key];
  if (!passage) {
    throw new Error(`The library has no passage for day "${key}".`);
  }
  return passage;
}
