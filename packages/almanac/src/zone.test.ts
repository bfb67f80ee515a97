import { assert, integer, property } from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { awkwardZone, SEEDED } from "./test/arbitraries";
import { clockIn, fixedZone, instantAt, isKnownZone } from "./zone";

describe("reading a clock", () => {
  it.each([-720, -210, 0, 345, 840])("keeps a fixed offset of %i", (offset) => {
    const clock = clockIn({ instant: new Date(0), zone: fixedZone(offset) });
    expect(clock.utcOffsetMinutes).toBe(offset);
  });

  it.each([
    ["2027-11-07T05:30:59Z", "America/Chicago", "2027-11-07", "00:30", -300],
    ["2027-11-08T05:45:00Z", "America/Chicago", "2027-11-07", "23:45", -360],
    ["2027-01-05T18:15:00Z", "Asia/Kathmandu", "2027-01-06", "00:00", 345],
    ["2027-01-06T10:00:00Z", "Pacific/Kiritimati", "2027-01-07", "00:00", 840],
    ["1969-12-31T23:59:30Z", "UTC", "1969-12-31", "23:59", 0],
    ["2027-01-06T21:00:00Z", "+03:30", "2027-01-07", "00:30", 210],
    ["2027-01-06T01:00:00Z", "-09:30", "2027-01-05", "15:30", -570],
  ])("at %s in %s", (instant, zone, date, time, utcOffsetMinutes) => {
    expect(clockIn({ instant: new Date(instant), zone })).toEqual({
      date,
      time,
      utcOffsetMinutes,
    });
  });

  it.each(["", "Middle/Earth", "+25:00", "constructor"])(
    "does not know %j",
    (zone) => {
      expect(isKnownZone(zone)).toBe(false);
      expect(() => clockIn({ instant: new Date(0), zone })).toThrow(
        "time zone"
      );
    }
  );
});

describe("finding the instant of a clock time", () => {
  it.each([
    [
      "an ordinary time",
      "2027-01-06",
      "18:00",
      "America/Chicago",
      "2027-01-07T00:00",
    ],
    [
      "the morning after a change",
      "2027-03-14",
      "09:00",
      "America/Chicago",
      "2027-03-14T14:00",
    ],
    [
      "a skipped time, moved forward",
      "2027-03-14",
      "02:30",
      "America/Chicago",
      "2027-03-14T08:30",
    ],
    [
      "a repeated time, as the first",
      "2027-11-07",
      "01:30",
      "America/Chicago",
      "2027-11-07T06:30",
    ],
    [
      "a skipped midnight",
      "2027-03-14",
      "00:00",
      "America/Havana",
      "2027-03-14T05:00",
    ],
    [
      "a half-hour gap",
      "2027-10-03",
      "02:15",
      "Australia/Lord_Howe",
      "2027-10-02T15:45",
    ],
  ])("finds %s", (_, date, time, zone, utc) => {
    expect(instantAt({ date, time, zone })).toEqual(new Date(`${utc}Z`));
  });

  it.each(["24:00", "6:00", "06:60", ""])("refuses the time %j", (time) => {
    expect(() => instantAt({ date: "2027-01-06", time, zone: "UTC" })).toThrow(
      "HH:mm"
    );
  });

  it("finds again any time that a clock showed", () => {
    const minute = integer({
      min: Date.UTC(2015, 0) / 60_000,
      max: Date.UTC(2100, 0) / 60_000,
    });
    assert(
      property(minute, awkwardZone, (minutes, zone) => {
        const instant = new Date(minutes * 60_000);
        const { date, time } = clockIn({ instant, zone });
        const found = instantAt({ date, time, zone });
        expect(clockIn({ instant: found, zone })).toMatchObject({ date, time });
        expect(found.getTime()).toBeLessThanOrEqual(instant.getTime());
      }),
      { ...SEEDED, numRuns: 1000 }
    );
  });
});

describe("on a phone with a weaker Intl", () => {
  const RealFormat = Intl.DateTimeFormat;
  afterEach(() => vi.unstubAllGlobals());

  function zonesWith({ unknown = "", misread = (part) => part }) {
    class PhoneFormat extends RealFormat {
      constructor(locale, options) {
        if (options.timeZone === unknown) {
          throw new RangeError("Invalid time zone");
        }
        super(locale, options);
        const parts = this.formatToParts.bind(this);
        this.formatToParts = (instant) => parts(instant).map(misread);
      }
    }
    vi.stubGlobal("Intl", { DateTimeFormat: PhoneFormat });
    vi.resetModules();
    return import("./zone");
  }

  it("falls back to a zone's old name", async () => {
    const phone = await zonesWith({ unknown: "Europe/Kyiv" });
    const instant = new Date("2027-07-01T09:00Z");
    expect(phone.clockIn({ instant, zone: "Europe/Kyiv" }).time).toBe("12:00");
  });

  it("reads hour 24 as midnight", async () => {
    const phone = await zonesWith({
      misread: (part) =>
        part.type === "hour" && Number(part.value) === 0
          ? { ...part, value: "24" }
          : part,
    });
    const instant = new Date("2027-03-13T06:30Z");
    expect(phone.clockIn({ instant, zone: "America/Chicago" })).toMatchObject({
      date: "2027-03-13",
      time: "00:30",
    });
  });

  it("trusts no named zone when fields are mislabelled, but still takes offsets", async () => {
    const swapped = { day: "month", month: "day" };
    const phone = await zonesWith({
      misread: (part) => ({ ...part, type: swapped[part.type] ?? part.type }),
    });
    expect(phone.isKnownZone("Europe/London")).toBe(false);
    expect(phone.isKnownZone("+01:00")).toBe(true);
  });
});
