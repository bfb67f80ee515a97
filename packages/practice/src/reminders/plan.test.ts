import {
  addDays,
  clockIn,
  daysBetween,
  holyDaysOf,
  sunClocks,
} from "@devotional/almanac";
import { assert, constantFrom, date, property, subarray } from "fast-check";
import { describe, expect, it } from "vitest";
import { planReminders } from "./plan";
import { contextOf } from "./test/context";

const SEEDED = { seed: 1844, numRuns: 60 };
const anyInstant = date({
  min: new Date(0),
  max: new Date("2200-01-01"),
  noInvalidDate: true,
});
const anyZone = constantFrom(
  "America/Santiago",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "+03:30"
);

const plan = (changes) => planReminders(contextOf(changes)).coming;
const find = (id, changes) =>
  plan(changes).find((reminder) => reminder.id === id);
const dated = (reminders) => reminders.filter(({ target }) => target.date);
const lineOf = (reminder) =>
  `${reminder.date} ${reminder.time} ${reminder.title}`;

/** How many times a devotion's reminder rings on a day, if the app stays closed. */
const ringsOn = (reminders, occasion, day) =>
  reminders.filter((reminder) => {
    const days = daysBetween(reminder.date, day);
    return (
      reminder.target.occasion === occasion &&
      (reminder.isWeekly ? days >= 0 && days % 7 === 0 : days === 0)
    );
  }).length;

describe("dated reminders", () => {
  it("are none until something is asked for", () => {
    expect(plan({ on: [] })).toEqual([]);
  });

  it("have Feasts at 18:00 on the eve, and none for Ayyám-i-Há", () => {
    expect(
      plan({ on: ["remindFeasts"] })
        .slice(0, 4)
        .map(lineOf)
    ).toEqual([
      "2027-01-18 18:00 Feast of Sulṭán (Sovereignty)",
      "2027-02-06 18:00 Feast of Mulk (Dominion)",
      "2027-03-01 18:00 Feast of ‘Alá’ (Loftiness)",
      "2027-03-20 18:00 Feast of Bahá (Splendour)",
    ]);
  });

  it("have Holy Days at 09:00, and a notice on the eve of the three kept at night", () => {
    const year = plan({ on: ["remindHolyDays"] })
      .map(lineOf)
      .filter((line) => line < "2028");
    expect(year).toContain("2027-03-21 09:00 Naw-Rúz");
    expect(year.filter((line) => !line.includes(" 09:00 "))).toEqual([
      "2027-05-23 12:00 Declaration of the Báb",
      "2027-05-28 12:00 Ascension of Bahá’u’lláh",
      "2027-11-27 12:00 Ascension of ‘Abdu’l-Bahá",
    ]);
  });

  it("announce a week ahead each day on which work is suspended, and no other", () => {
    const weekAhead = plan({ on: ["remindHolyDays"] }).filter(
      (reminder) =>
        reminder.date < "2028" &&
        daysBetween(reminder.date, reminder.target.date) === 7
    );
    expect(weekAhead.map(({ target }) => target.date)).toEqual(
      holyDaysOf(184)
        .filter((day) => day.workSuspended)
        .map((day) => day.date)
    );
    expect(weekAhead[1].body).toBe(
      "Work is suspended on Wednesday 21 April, from the sunset before."
    );
  });

  it("give the hours of observance on the user's clock", () => {
    expect(find("holy-day-eve-2027-05-24").body).toBe(
      "Begins at sunset on Sunday 23 May. Observed at about 22:12 (two hours after sunset in Chicago)."
    );
    expect(find("holy-day-eve-2027-05-24", { place: null }).body).toContain(
      "Observed about two hours after sunset."
    );
    expect(find("holy-day-eve-2027-05-29").body).toContain(
      "about 04:00 on Saturday 29 May"
    );
    expect(find("holy-day-2027-07-10", { hourCycle: 12 }).body).toContain(
      "about 1:00\u00a0PM"
    );
  });

  it("name their date, and never say today", () => {
    for (const { title, body } of dated(plan())) {
      expect(body).toMatch(/day \d+ [A-Z]/);
      expect(title + body).not.toMatch(/today|tonight|tomorrow/i);
    }
  });

  it("give an hour's notice where the sun sets around noon", () => {
    const place = { lat: 69.06, lon: 18.52, zone: "Europe/Oslo" };
    const { fireAt } = find("holy-day-eve-2027-11-28", {
      place,
      zone: place.zone,
      on: ["remindHolyDays"],
    });
    expect(
      sunClocks({ place, date: "2027-11-27" }).sunset.instant - fireAt
    ).toBe(3_600_000);
  });

  it("do not time a Holy Day by the sunset of a city that the user has left", () => {
    const place = { lat: -33.87, lon: 151.21, zone: "Australia/Sydney" };
    const on = ["remindHolyDays"];
    expect(plan({ on, place })).toEqual(plan({ on, place: null }));
  });

  it("are always the next 60, each once and none in the past", () => {
    const anyKinds = subarray(["remindFeasts", "remindHolyDays"], {
      minLength: 1,
    });
    assert(
      property(anyInstant, anyZone, anyKinds, (at, zone, on) => {
        const reminders = plan({ on, at, zone });
        expect(new Set(reminders.map(({ id }) => id)).size).toBe(60);
        expect(reminders.filter(({ fireAt }) => fireAt <= at)).toEqual([]);
        // A moment before the first is due, nothing has been lost or gained.
        expect(plan({ on, zone, at: reminders[0].fireAt - 1 })).toEqual(
          reminders
        );
      }),
      { ...SEEDED, numRuns: 30 }
    );
  });
});

describe("the Fast's reminder", () => {
  const on = ["remindFast"];

  it("comes 90 minutes before each sunrise, with both times and the place", () => {
    const days = plan({ on });
    expect(days).toHaveLength(19);
    expect(days.slice(11, 13).map(lineOf)).toEqual([
      "2027-03-13 04:36 The Fast, day 12 of 19",
      "2027-03-14 05:34 The Fast, day 13 of 19",
    ]);
    expect(days[12].body).toBe(
      "Sunday 14 March in Chicago: sunrise 07:04, sunset 18:56."
    );
  });

  it("follows the clock, or dates a sunset after midnight, at 82° S", () => {
    const place = {
      name: "camp",
      lat: -82,
      lon: 166,
      zone: "Antarctica/McMurdo",
    };
    const [first, second] = plan({ on, place, zone: place.zone });
    expect(first).toMatchObject({
      time: "04:30",
      body: expect.stringContaining("06:00 to 18:00, by the clock"),
    });
    // The sun sets within a second of 00:58, and is rounded up.
    expect(second.body).toMatch(/sunset 00:5[89] on Thursday 4 March/);
  });

  it("never wakes anyone for Ṭihrán's sunrise", () => {
    expect(plan({ on, place: null })).toEqual([]);
  });
});

describe("daily reminders", () => {
  it("are worded neutrally, at the user's times", () => {
    const words = plan({ on: ["remindMorning", "remindEvening"] }).map(
      ({ title, time, body }) => `${time} ${title}: ${body}`
    );
    expect([...new Set(words)]).toEqual([
      "06:00 Morning: A quiet moment, when you are ready.",
      "20:00 Evening: A quiet moment, when you are ready.",
    ]);
  });

  it("skip a devotion that is done, then ring once a day for 90 days, within 64", () => {
    const occasions = ["morning", "evening"];
    assert(
      property(anyInstant, anyZone, subarray(occasions), (at, zone, done) => {
        const clock = clockIn({ instant: at, zone });
        const logs = done.map((occasion) => ({
          occasion,
          localDate: clock.date,
        }));
        const reminders = plan({ at, zone, logs });
        expect(new Set(reminders.map(({ id }) => id)).size).toBe(64);
        expect(reminders).toHaveLength(64);
        for (const [occasion, time] of [
          ["morning", "06:00"],
          ["evening", "20:00"],
        ]) {
          const rings = Array.from({ length: 91 }, (_, day) =>
            ringsOn(reminders, occasion, addDays(clock.date, day))
          );
          const today = Number(clock.time < time && !done.includes(occasion));
          expect(rings).toEqual([today, ...new Array(90).fill(1)]);
        }
      }),
      SEEDED
    );
  });

  it("leave room for the year's busiest 90 days of dated ones when a day is skipped", () => {
    const logs = [{ localDate: "2027-03-01", occasion: "morning" }];
    const last = plan({ at: "2027-03-01T11:40Z", logs }).at(-1);
    expect(daysBetween("2027-03-01", last.date)).toBeGreaterThan(90);
  });

  it("take an Evening set for 00:30 to belong to the date before", () => {
    const reminders = plan({
      at: "2027-01-07T05:00Z",
      times: { eveningTime: "00:30" },
      logs: [{ localDate: "2027-01-06", occasion: "evening" }],
    });
    expect(ringsOn(reminders, "evening", "2027-01-07")).toBe(0);
    expect(ringsOn(reminders, "evening", "2027-01-08")).toBe(1);
  });
});
