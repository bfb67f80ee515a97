import fc from "fast-check";
import { expect, it } from "vitest";
import { fastOutlookAt } from "./fast";
import { at, CHICAGO } from "./test/places";

const inChicago = (iso) => fastOutlookAt(at(iso, CHICAGO));

it.each([
  ["2027-03-01T00:00-06:00", "sunrise", 1],
  ["2027-03-02T05:00-06:00", "sunrise", 1],
  ["2027-03-02T12:00-06:00", "sunset", 1],
  ["2027-03-02T18:00-06:00", "sunrise", 2],
  ["2027-03-20T18:00-05:00", "sunset", 19],
])("at %s looks to the %s of day %i", (iso, kind, day) => {
  expect(inChicago(iso).next).toMatchObject({ kind, day });
});

it("is silent before the eve and after the last sunset", () => {
  expect(inChicago("2027-02-28T23:59-06:00")).toBeNull();
  expect(inChicago("2027-03-20T19:30-05:00")).toBeNull();
});

it("counts real minutes to tomorrow's sunrise when the clocks change overnight", () => {
  expect(inChicago("2027-03-13T21:30-06:00")).toMatchObject({
    next: { date: "2027-03-14", time: "07:04" },
    minutesLeft: 8 * 60 + 34,
  });
});

it.each([
  ["no place", null],
  ["an old position", { ...CHICAGO, isOld: true }],
])("with %s, neither counts down nor takes the sun to have set", (_, place) => {
  expect(
    fastOutlookAt(at("2027-03-06T21:00-06:00", place, CHICAGO.zone))
  ).toMatchObject({
    next: { kind: "sunset", date: "2027-03-06" },
    following: { kind: "sunrise", date: "2027-03-07" },
    minutesLeft: null,
  });
});

it("waits for a sunset after midnight, and goes by the clock with no sun", () => {
  const south = { lat: -82, lon: 166, zone: "Antarctica/McMurdo" };
  expect(fastOutlookAt(at("2027-03-04T00:05+13:00", south)).next).toMatchObject(
    { kind: "sunset", day: 2, date: "2027-03-04", byClock: false }
  );
  const pole = { ...south, lat: -90 };
  expect(fastOutlookAt(at("2027-03-04T09:00+13:00", pole)).next).toMatchObject({
    time: "18:00",
    byClock: true,
  });
});

it("always has an event within a day, wherever the Fast is kept", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: 0, max: 18 * 24 * 60 }),
      (lat, minutes) => {
        const now = new Date(Date.UTC(2027, 2, 2, 0, minutes)).toISOString();
        const outlook = fastOutlookAt(at(now, { lat, lon: 10, zone: "UTC" }));
        expect(outlook.minutesLeft).toBeGreaterThan(0);
        expect(outlook.minutesLeft).toBeLessThanOrEqual(24 * 60);
      }
    ),
    { seed: 19 }
  );
});
