import { describe, expect, it } from "vitest";
import {
  canRecord,
  completionTime,
  dayStatesOf,
  dueDevotion,
  isEveningFirst,
  unrecordedYesterday,
} from "./occasion";

const TIMES = { morningTime: "06:00", eveningTime: "20:00" };
const log = (day, occasion = "morning") => ({
  localDate: `2027-02-${day}`,
  occasion,
});
const clockAt = (time) => ({ date: "2027-02-12", time });

it("tells kept days from full ones", () => {
  expect(
    dayStatesOf([log(10), log(11, "evening"), log(10, "evening")])
  ).toEqual({ "2027-02-10": "full", "2027-02-11": "kept" });
});

it.each([
  ["today", "2027-02-10", "2027-02-10", true],
  ["a date long past", "2016-02-10", "2027-02-10", true],
  ["tomorrow", "2027-02-11", "2027-02-10", false],
  ["tomorrow, opened before a flight west", "2027-02-11", "2027-02-11", true],
  ["a date opened under a wrong clock", "2037-02-10", "2037-02-10", false],
])("decides whether to record %s", (_name, date, openedOn, can) => {
  expect(canRecord({ date, openedOn, today: "2027-02-10" })).toBe(can);
});

it.each([
  ["2027-02-10T12:12Z", "06:12"],
  ["2027-02-11T08:59Z", "02:59"],
  ["2027-02-11T09:00Z", null],
])("gives a completion at %s the time %s", (completedAt, time) => {
  expect(
    completionTime({ ...log(10), completedAt, utcOffsetMinutes: -360 })
  ).toBe(time);
});

describe("the devotion that is due", () => {
  const dueAt = (time, logs = [], times = TIMES) =>
    dueDevotion({ ...times, logs, clock: clockAt(time) });

  it("is last night's Evening until 03:00, unless that is done", () => {
    const morning = { date: "2027-02-12", occasion: "morning" };
    expect(dueAt("02:59", [log(11)])).toEqual({
      date: "2027-02-11",
      occasion: "evening",
    });
    expect(dueAt("02:59", [log(11, "evening")])).toEqual(morning);
    expect(dueAt("03:00")).toEqual(morning);
  });

  it.each([
    ["12:59", "06:00", "20:00", "morning"],
    ["13:01", "06:00", "20:00", "evening"],
    ["08:00", "09:00", "00:30", "morning"],
    ["23:00", "09:00", "00:30", "evening"],
    ["07:00", "17:00", "07:30", "evening"],
  ])("at %s with %s and %s is %s", (time, morningTime, eveningTime, which) => {
    expect(dueAt(time, [], { morningTime, eveningTime }).occasion).toBe(which);
  });

  it("is none once it is done", () => {
    expect(dueAt("07:00", [log(12)])).toBeNull();
    expect(dueAt("21:00", [log(12, "evening")])).toBeNull();
  });
});

it.each([
  ["06:00", "20:00", false],
  ["09:00", "00:30", false],
  ["21:00", "08:00", true],
  ["07:00", "07:00", true],
])(
  "Morning %s, Evening %s is back to front: %s",
  (morningTime, eveningTime, is) => {
    expect(isEveningFirst({ morningTime, eveningTime })).toBe(is);
  }
);

it.each([
  ["after a kept day", [log(10)], "03:00", "2027-02-11"],
  ["before it has ended", [log(10)], "02:59", null],
  ["when it was kept", [log(10), log(11)], "08:00", null],
  ["after a longer pause", [log(12)], "08:00", null],
])(
  "asks about yesterday only when it is a gap: %s",
  (_name, logs, time, date) => {
    expect(unrecordedYesterday({ logs, clock: clockAt(time) })).toBe(date);
  }
);
