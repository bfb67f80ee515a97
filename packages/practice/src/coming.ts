import {
  addDays,
  type CivilDate,
  daysBetween,
  type Observance,
  observancesFrom,
} from "@devotional/almanac";

const WEEK = 7;

/** The first Feast or Holy Day of the coming week, leaving tomorrow's to its eve's banner. */
export function comingObservance(today: CivilDate): Observance | null {
  const [next] = observancesFrom(addDays(today, 1));
  const days = next ? daysBetween(today, next.date) : 0;
  return next && days > 1 && days <= WEEK ? next : null;
}
