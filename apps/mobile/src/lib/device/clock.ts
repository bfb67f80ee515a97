import { clockIn, fixedZone, isKnownZone } from "@devotional/almanac";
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

export function readMoment(): Moment {
  const instant = now();
  const zone = deviceZone(instant);
  return { instant, zone, ...clockIn({ instant, zone }) };
}
