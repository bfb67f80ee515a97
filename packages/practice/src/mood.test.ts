import { expect, it } from "vitest";
import { canCelebrate, moodAt, moodOf } from "./mood";
import { at, CHICAGO } from "./test/places";

it.each([
  ["2027-01-06", "ordinary"],
  ["2027-02-27", "festive"],
  ["2027-03-10", "ordinary"],
  ["2027-03-21", "festive"],
  ["2027-04-23", "festive"],
  ["2027-07-10", "solemn"],
])("%s is %s", (date, mood) => {
  expect(moodOf(date)).toBe(mood);
});

it.each([
  ["2027-05-28T20:00", CHICAGO, "ordinary"],
  ["2027-05-28T20:30", CHICAGO, "solemn"],
  ["2027-05-29T20:00", CHICAGO, "solemn"],
  ["2027-05-29T20:30", CHICAGO, "ordinary"],
  ["2027-05-28T17:59", null, "ordinary"],
  ["2027-05-28T18:00", null, "solemn"],
])("keeps the Ascension from sunset to sunset (%s)", (time, place, mood) => {
  expect(moodAt(at(`${time}-05:00`, place, CHICAGO.zone))).toBe(mood);
});

it.each([
  ["2027-05-27", "evening", "2027-05-27T21:00", true],
  ["2027-05-28", "evening", "2027-05-28T19:00", false],
  ["2027-05-28", "morning", "2027-05-28T19:00", false],
  ["2027-05-29", "evening", "2027-05-29T12:00", false],
  ["2027-05-29", "evening", "2027-05-29T21:00", true],
  ["2027-05-29", "morning", "2027-06-02T09:00", false],
])("%s's %s, completed at %s, celebrates: %s", (date, occasion, time, does) => {
  expect(canCelebrate({ date, occasion }, at(`${time}-05:00`, CHICAGO))).toBe(
    does
  );
});
