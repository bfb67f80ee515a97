import { constantFrom, integer } from "fast-check";
import { dateOfDayNumber, dayNumber } from "../civil-date";

export const SEEDED = { seed: 1844, numRuns: 200 };

export const dateBetween = (first: string, last: string) =>
  integer({ min: dayNumber(first), max: dayNumber(last) }).map(dateOfDayNumber);

/** Zones with odd offsets, odd summer time, or the date line close by. */
export const awkwardZone = constantFrom(
  "Africa/Casablanca",
  "America/Chicago",
  "America/Havana",
  "America/Santiago",
  "America/St_Johns",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Europe/Dublin",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago"
);
