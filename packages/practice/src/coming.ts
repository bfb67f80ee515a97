import {
  addDays,
  type CivilDate,
  type Observance,
  observancesFrom,
} from "@devotional/almanac";

const WEEK = 7;

export interface ComingObservance extends Observance {
  /** Every day of the coming week on which work is suspended, so that a nearer day hides none. */
  daysOff: CivilDate[];
}

/** The first Feast or Holy Day of the coming week, leaving tomorrow's to its eve's banner. */
export function comingObservance(today: CivilDate): ComingObservance | null {
  const tomorrow = addDays(today, 1);
  const last = addDays(today, WEEK);
  const week = observancesFrom(tomorrow).filter(({ date }) => date <= last);
  const [next] = week;
  const daysOff = week.flatMap((day) => (day.workSuspended ? day.date : []));
  return next && next.date > tomorrow ? { ...next, daysOff } : null;
}
