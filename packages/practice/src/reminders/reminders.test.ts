import { clockIn, sunTimes } from "@devotional/almanac";
import { assert, boolean, constantFrom, date, property } from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { createMemoryScheduler } from "./memory-scheduler";
import { planReminders } from "./plan";
import { createRebuilder } from "./rebuild";

const CHICAGO = { lat: 41.85, lon: -87.65, zone: "America/Chicago" };
const OFF = {
  remindFeasts: false,
  remindHolyDays: false,
  remindMorning: false,
  remindEvening: false,
};
const ON = {
  remindFeasts: true,
  remindHolyDays: true,
  remindMorning: true,
  remindEvening: true,
};

const contextOf = ({ on = ON, ...changes } = {}) => ({
  now: new Date("2027-01-06T15:00Z"),
  zone: CHICAGO.zone,
  place: CHICAGO,
  settings: { morningTime: "05:45", eveningTime: "20:00", ...OFF, ...on },
  ...changes,
});

const dated = (reminders) => reminders.filter(({ kind }) => kind !== "daily");

const onTheClock = (reminders, zone = CHICAGO.zone) =>
  dated(reminders).map(({ fireAt, title }) => {
    const clock = clockIn({ instant: fireAt, zone });
    return `${clock.date} ${clock.time} ${title}`;
  });

describe("the reminder plan", () => {
  it("is empty until something is asked for", () => {
    expect(planReminders(contextOf({ on: OFF }))).toEqual([]);
  });

  it("has Feasts at 18:00 on the eve, and none for Ayyám-i-Há", () => {
    const plan = planReminders(contextOf({ on: { remindFeasts: true } }));
    expect(onTheClock(plan).slice(0, 4)).toEqual([
      "2027-01-18 18:00 Feast of Sulṭán (Sovereignty)",
      "2027-02-06 18:00 Feast of Mulk (Dominion)",
      "2027-03-01 18:00 Feast of ‘Alá’ (Loftiness)",
      "2027-03-20 18:00 Feast of Bahá (Splendour)",
    ]);
  });

  it("has Holy Days at 09:00, and a notice on the eve of the three kept at night", () => {
    const plan = planReminders(contextOf({ on: { remindHolyDays: true } }));
    const year = onTheClock(plan).slice(0, 14);
    expect(year[0]).toBe("2027-03-21 09:00 Naw-Rúz");
    expect(year.filter((line) => !line.includes(" 09:00 "))).toEqual([
      "2027-05-23 12:00 Declaration of the Báb",
      "2027-05-28 12:00 Ascension of Bahá’u’lláh",
      "2027-11-27 12:00 Ascension of ‘Abdu’l-Bahá",
    ]);
  });

  it("gives an hour's notice where the sun sets around noon", () => {
    const place = { lat: 69.06, lon: 18.52, zone: "Europe/Oslo" };
    const { fireAt } = planReminders(
      contextOf({ place, zone: place.zone })
    ).find(({ id }) => id === "holy-day-eve-2027-11-28");
    expect(sunTimes({ ...place, date: "2027-11-27" }).sunset - fireAt).toBe(
      3_600_000
    );
  });

  it("does not follow the sunset of a city that the user has left", () => {
    const place = { lat: -33.87, lon: 151.21, zone: "Australia/Sydney" };
    expect(planReminders(contextOf({ place }))).toEqual(
      planReminders(contextOf({ place: null }))
    );
  });

  it("words the daily reminders neutrally, at the user's times", () => {
    expect(
      planReminders(
        contextOf({ on: { remindMorning: true, remindEvening: true } })
      )
    ).toMatchObject([
      { title: "Morning", occasion: "morning", hour: 5, minute: 45 },
      { title: "Evening", occasion: "evening", hour: 20, minute: 0 },
    ]);
  });

  it("always holds the next 60, each once and none in the past", () => {
    const now = date({
      min: new Date(0),
      max: new Date("2200-01-01"),
      noInvalidDate: true,
    });
    const zone = constantFrom(
      "America/Santiago",
      "Pacific/Kiritimati",
      "Pacific/Pago_Pago",
      "+03:30"
    );
    assert(
      property(now, zone, boolean(), boolean(), (at, inZone, feasts, both) => {
        const on = both
          ? ON
          : { remindFeasts: feasts, remindHolyDays: !feasts };
        const plan = dated(
          planReminders(contextOf({ on, now: at, zone: inZone }))
        );
        expect(new Set(plan.map(({ id }) => id)).size).toBe(60);
        expect(plan.filter(({ fireAt }) => fireAt <= at)).toEqual([]);
        // A moment before the first is due, nothing has been lost or gained.
        const later = new Date(plan[0].fireAt - 1);
        expect(
          dated(planReminders(contextOf({ on, now: later, zone: inZone })))
        ).toEqual(plan);
      }),
      { seed: 1844, numRuns: 30 }
    );
  });
});

describe("rebuilding", () => {
  function phone(permission = "granted") {
    const scheduler = createMemoryScheduler(permission);
    const record = vi.fn(() => Promise.resolve());
    const log = vi.fn();
    const rebuild = createRebuilder({ scheduler, record, log });
    return {
      scheduler,
      record,
      log,
      open: (changes) => rebuild(() => contextOf(changes)),
    };
  }

  it("keeps the same clock times, once each, from Chicago to London", async () => {
    const { scheduler, open } = phone();
    await open();
    const inChicago = onTheClock(scheduler.pending);
    await open({ zone: "Europe/London" });
    expect(onTheClock(scheduler.pending, "Europe/London")).toEqual(inChicago);
    expect(scheduler.pending).toHaveLength(62);
  });

  it("drops a Feast that passed while the phone was off", async () => {
    const { scheduler, record, open } = phone();
    await open();
    await open({ now: new Date("2027-01-20T15:00Z") });
    expect(onTheClock(scheduler.pending)[0]).toContain("2027-02-06");
    expect(scheduler.pending).toHaveLength(62);
    expect(record).toHaveBeenLastCalledWith(dated(scheduler.pending));
  });

  it("leaves only the last plan when rebuilds overlap", async () => {
    const { scheduler, open } = phone();
    await Promise.all([open(), open(), open({ on: { remindMorning: true } })]);
    expect(scheduler.pending.map(({ id }) => id)).toEqual(["daily-morning"]);
  });

  it.each(["denied", "undetermined", "unavailable"])(
    "schedules nothing when permission is %s",
    async (permission) => {
      const { scheduler, record, open } = phone(permission);
      await open();
      expect(scheduler.pending).toEqual([]);
      expect(record).toHaveBeenLastCalledWith([]);
    }
  );

  it("logs a reminder that fails, keeps the rest, and tries again next time", async () => {
    const { scheduler, record, log, open } = phone();
    const error = new Error("Refused");
    vi.spyOn(scheduler, "schedule").mockRejectedValueOnce(error);
    await open({ on: { remindFeasts: true } });
    expect(log.mock.calls).toEqual([[error]]);
    expect(record.mock.lastCall[0]).toHaveLength(59);
    await open({ on: { remindFeasts: true } });
    expect(scheduler.pending).toHaveLength(60);
  });

  it("loses none that are still to come when a rebuild is cut short", async () => {
    const { scheduler, open } = phone();
    await open();
    vi.spyOn(scheduler, "schedule").mockRejectedValue(new Error("Closed"));
    await open({ now: new Date("2027-01-20T15:00Z") });
    expect(onTheClock(scheduler.pending)[0]).toContain("2027-02-06");
    expect(scheduler.pending).toHaveLength(61);
  });

  it("keeps the old reminders when no plan can be made", async () => {
    const { scheduler, log, open } = phone();
    await open();
    await open({ zone: "Middle/Earth" });
    expect(log).toHaveBeenCalledOnce();
    expect(scheduler.pending).toHaveLength(62);
  });
});
