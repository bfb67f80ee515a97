import { addDays, fromBadi } from "@devotional/almanac";
import { devotionDayOf } from "@devotional/practice";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { DAYS, gapBetween } from "./days";

function dayOn(date: string, isEvening = false) {
  const daylight = devotionDayOf(date);
  const { dayIndex, holyDayId } = isEvening ? daylight.evening : daylight;
  const day = DAYS.find(({ holyDay, earliest }) =>
    holyDayId ? holyDay === holyDayId : !holyDay && earliest === dayIndex
  );
  if (!day) {
    throw new Error(`No day is planned for ${date}.`);
  }
  return { day, isEvening };
}

describe("the gap between two planned days", () => {
  it("is never more than the calendar puts between them", () => {
    const first = fromBadi({ year: 172, month: 1, day: 1 });
    fc.assert(
      fc.property(
        fc.nat(30_000),
        fc.integer({ min: 0, max: 180 }),
        fc.boolean(),
        fc.boolean(),
        (from, gap, fromEvening, toEvening) => {
          const date = addDays(first, from);
          expect(
            gapBetween(
              dayOn(date, fromEvening),
              dayOn(addDays(date, gap), toEvening)
            )
          ).toBeLessThanOrEqual(gap);
        }
      ),
      { seed: 19, numRuns: 2000 }
    );
  });

  it("is one day from a four-day Ayyám-i-Há to the Fast, and from the Fast to Naw-Rúz", () => {
    expect(gapBetween(dayOn("2027-03-01"), dayOn("2027-03-02"))).toBe(1);
    expect(gapBetween(dayOn("2027-03-20"), dayOn("2027-03-21"))).toBe(1);
  });
});
