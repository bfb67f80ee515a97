import {
  clockIn,
  fixedZone,
  type HourCycle,
  isKnownZone,
} from "@devotional/almanac";
import type { Moment } from "@devotional/practice";
import { getCalendars } from "expo-localization";

export const now = (): Date => new Date();

/** Asks the system each time: Hermes can keep the old zone after a flight. */
function deviceZone(instant: Date): string {
  const [{ timeZone }] = getCalendars();
  if (timeZone && isKnownZone(timeZone)) {
    return timeZone;
  }
  return fixedZone(-instant.getTimezoneOffset());
}

/** A browser does not say, and gets 24. */
export const readHourCycle = (): HourCycle =>
  getCalendars()[0].uses24hourClock === false ? 12 : 24;

export function readMoment(): Moment {
  const instant = now();
  const zone = deviceZone(instant);
  return { instant, zone, ...clockIn({ instant, zone }) };
}
