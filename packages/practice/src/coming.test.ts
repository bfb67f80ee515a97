import { addDays, holyDaysOf } from "@devotional/almanac";
import { expect, it } from "vitest";
import { comingObservance } from "./coming";

it.each([
  ["2027-04-01", undefined],
  ["2027-04-02", "Feast of Jalál"],
  ["2027-04-07", "Feast of Jalál"],
  ["2027-04-08", undefined],
  ["2027-03-14", "Naw-Rúz"],
  ["2027-05-24", "Ascension of Bahá’u’lláh"],
])("on %s looks ahead to %s", (today, name) => {
  expect(comingObservance(today)?.name).toBe(name);
});

it("gives at least five days' notice of every day on which work is suspended", () => {
  const unannounced = Array.from({ length: 90 }, (_, at) =>
    holyDaysOf(172 + at)
  )
    .flat()
    .filter(
      ({ date, workSuspended }) =>
        workSuspended &&
        ![5, 6, 7].some((days) =>
          comingObservance(addDays(date, -days))?.daysOff.includes(date)
        )
    );
  expect(unannounced).toEqual([]);
});
