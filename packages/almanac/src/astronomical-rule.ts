import { SearchMoonPhase, Seasons } from "astronomy-engine";
import { addDays, type CivilDate, MS_PER_DAY } from "./civil-date";
import { sunTimes, TEHRAN } from "./sun";
import { clockIn } from "./zone";

/** Iran's summer time, which began around Naw-Rúz, plays no part in the rule. */
const TEHRAN_STANDARD = { ...TEHRAN, zone: "+03:30" };
const NEW_MOONS_TO_THE_BIRTHDAYS = 8;
const LONGER_THAN_A_LUNATION = 31;

function found<T>(event: T | null): T {
  if (event === null) {
    throw new Error("An astronomical search found nothing");
  }
  return event;
}

const sunsetInTehran = (date: CivilDate) =>
  found(sunTimes({ ...TEHRAN_STANDARD, date }).sunset);

/** The sunset-to-sunset day that holds an instant, named by its daylight. */
function dayInTehran(instant: Date): CivilDate {
  const { date } = clockIn({ instant, zone: TEHRAN_STANDARD.zone });
  return instant < sunsetInTehran(date) ? date : addDays(date, 1);
}

/** The day in Ṭihrán that holds the March equinox. */
export const nawRuzByRule = (gregorianYear: number): CivilDate =>
  dayInTehran(Seasons(gregorianYear).mar_equinox.date);

/** The day after the one that holds the eighth new moon since Naw-Rúz ended. */
export function birthOfTheBabByRule(nawRuz: CivilDate): CivilDate {
  const newMoonAfter = (instant: Date) =>
    found(SearchMoonPhase(0, instant, LONGER_THAN_A_LUNATION)).date;
  let newMoon = newMoonAfter(sunsetInTehran(nawRuz));
  for (let count = 1; count < NEW_MOONS_TO_THE_BIRTHDAYS; count += 1) {
    newMoon = newMoonAfter(new Date(newMoon.getTime() + MS_PER_DAY));
  }
  return addDays(dayInTehran(newMoon), 1);
}
