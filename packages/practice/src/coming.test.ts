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
