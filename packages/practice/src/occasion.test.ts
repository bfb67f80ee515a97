import { describe, expect, it } from "vitest";
import { occasionAt, openLastNight, stillCounts } from "./occasion";

describe("a devotion left open", () => {
  it.each([
    ["2027-02-10", "23:55", true],
    ["2027-02-11", "02:59", true],
    ["2027-02-11", "03:00", false],
    ["2027-02-12", "00:10", false],
    ["2027-02-09", "20:00", true],
    ["2027-02-08", "20:00", false],
  ])("from 10 February, at %s %s, counts: %s", (date, time, counts) => {
    expect(stillCounts({ date: "2027-02-10", clock: { date, time } })).toBe(
      counts
    );
  });
});

describe("last night's Evening", () => {
  const clock = { date: "2027-02-11", time: "00:30" };
  const done = (occasion) => [
    { localDate: "2027-02-10", occasion, utcOffsetMinutes: 0 },
  ];

  it("is offered until 03:00 unless it is done", () => {
    expect(openLastNight({ clock, logs: done("morning") })).toBe("2027-02-10");
    expect(openLastNight({ clock, logs: done("evening") })).toBeNull();
    expect(
      openLastNight({ clock: { ...clock, time: "03:00" }, logs: [] })
    ).toBeNull();
  });
});

describe("the occasion whose time it is", () => {
  it.each([
    ["12:59", "06:00", "20:00", "morning"],
    ["13:01", "06:00", "20:00", "evening"],
    ["08:00", "09:00", "00:30", "morning"],
    ["23:00", "09:00", "00:30", "evening"],
    ["07:00", "17:00", "07:30", "evening"],
  ])("at %s with %s and %s is %s", (time, morningTime, eveningTime, which) => {
    expect(occasionAt({ time, morningTime, eveningTime })).toBe(which);
  });
});
