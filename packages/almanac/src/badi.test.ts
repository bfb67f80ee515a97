import { assert, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { birthOfTheBabByRule, nawRuzByRule } from "./astronomical-rule";
import { daysInMonth, fromBadi, isFastDay, isFeastDay, toBadi } from "./badi";
import { addDays } from "./civil-date";
import { holyDayOn, holyDaysOf } from "./holy-days";
import { formatBadi, formatCivil } from "./names";
import { dateBetween, SEEDED } from "./test/arbitraries";
import { hasReference, referenceRows } from "./test/reference";
import { YEAR_TABLE } from "./year-table";
import { clockIn } from "./zone";

describe("the Badí‘ date", () => {
  it.each([
    ["2025-03-20", "1 Bahá 182"],
    ["2026-03-01", "Ayyám-i-Há 5, 182"],
    ["2026-03-20", "19 ‘Alá’ 182"],
    ["2026-03-21", "1 Bahá 183"],
    ["2027-01-06", "7 Sharaf 183"],
    ["2027-01-19", "1 Sulṭán 183"],
  ])("of %s is %s", (date, written) => {
    expect(formatBadi(toBadi(date))).toBe(written);
  });

  it("neither skips nor repeats a day as Chicago's clocks go forward", () => {
    const dates = [
      "2027-03-13T06:30Z",
      "2027-03-14T06:30Z",
      "2027-03-15T05:30Z",
    ]
      .map((at) => clockIn({ instant: new Date(at), zone: "America/Chicago" }))
      .map(({ date, time }) => `${time} ${formatBadi(toBadi(date))}`);
    expect(dates).toEqual([
      "00:30 12 ‘Alá’ 183",
      "00:30 13 ‘Alá’ 183",
      "00:30 14 ‘Alá’ 183",
    ]);
  });

  it("converts back to the same date, within the table and far beyond it", () => {
    assert(
      property(dateBetween("1844-03-21", "2400-01-01"), (date) => {
        const badi = toBadi(date);
        expect(fromBadi(badi)).toBe(date);
        expect([4, 5]).toContain(daysInMonth({ year: badi.year, month: 0 }));
      }),
      SEEDED
    );
  });

  it.each([
    { year: 183, month: 0, day: 5 },
    { year: 183, month: 1, day: 20 },
    { year: 183, month: 1, day: 0 },
    { year: 183, month: 20, day: 1 },
    { year: 183, month: 1.5, day: 1 },
    { year: Number.NaN, month: 1, day: 1 },
  ])("refuses %o", (date) => {
    expect(() => fromBadi(date)).toThrow(RangeError);
  });

  it("gives a year nineteen Feasts and nineteen days of fasting", () => {
    const year = Array.from({ length: 366 }, (_, day) =>
      addDays("2025-03-20", day)
    );
    expect(year.filter(isFeastDay)).toHaveLength(19);
    expect(year.filter(isFastDay)).toEqual(year.slice(-19));
  });

  it("is written beside the Gregorian date in full", () => {
    expect(formatCivil("2027-01-06")).toBe("Wednesday 6 January 2027");
    expect(formatCivil("1969-12-28")).toBe("Sunday 28 December 1969");
  });
});

describe("Holy Days", () => {
  it("fall on these dates in 184", () => {
    expect(holyDaysOf(184).map(({ id, date }) => `${date} ${id}`)).toEqual([
      "2027-03-21 naw-ruz",
      "2027-04-21 ridvan-first",
      "2027-04-29 ridvan-ninth",
      "2027-05-02 ridvan-twelfth",
      "2027-05-24 declaration-of-the-bab",
      "2027-05-29 ascension-of-bahaullah",
      "2027-07-10 martyrdom-of-the-bab",
      "2027-10-30 birth-of-the-bab",
      "2027-10-31 birth-of-bahaullah",
      "2027-11-26 day-of-the-covenant",
      "2027-11-28 ascension-of-abdul-baha",
    ]);
  });

  it("suspend work on nine days, and three are solemn", () => {
    const idsOf = (test) =>
      holyDaysOf(184)
        .filter(test)
        .map(({ id }) => id);
    expect(idsOf((day) => !day.workSuspended)).toEqual([
      "day-of-the-covenant",
      "ascension-of-abdul-baha",
    ]);
    expect(idsOf((day) => day.solemn)).toEqual([
      "ascension-of-bahaullah",
      "martyrdom-of-the-bab",
      "ascension-of-abdul-baha",
    ]);
  });

  it("are found by date", () => {
    expect(holyDayOn("2026-03-21")?.name).toBe("Naw-Rúz");
    expect(holyDayOn("2026-03-20")).toBeNull();
  });

  it.each(["1970-01-01", "2001-01-01", "2101-03-20", "2200-06-01"])(
    "keep their order when a wrong clock says %s",
    (date) => {
      const dates = holyDaysOf(toBadi(date).year).map((day) => day.date);
      expect(dates).toEqual([...new Set(dates)].sort());
      expect(dates).toHaveLength(11);
    }
  );
});

describe("the astronomical rule", () => {
  const table = Object.values(YEAR_TABLE);

  it("gives the table's Naw-Rúz in every year but 2026, which turns on seconds", () => {
    const missed = table
      .map(([nawRuz]) => nawRuz)
      .filter((nawRuz) => nawRuzByRule(Number(nawRuz.slice(0, 4))) !== nawRuz);
    expect(table).toHaveLength(86);
    expect(missed).toEqual(["2026-03-21"]);
  });

  it("gives the table's Birth of the Báb in every year", () => {
    expect(table.map(([nawRuz]) => birthOfTheBabByRule(nawRuz))).toEqual(
      table.map(([, birth]) => birth)
    );
  });
});

describe.skipIf(!hasReference)("the reference calendar", () => {
  it("matches in all 86 years", () => {
    const rows = referenceRows("calendar.csv");
    expect(rows).toHaveLength(86);
    for (const row of rows) {
      const year = Number(row.badi_year);
      const holy = Object.fromEntries(
        holyDaysOf(year).map(({ id, date }) => [id, date])
      );
      const birth = toBadi(holy["birth-of-the-bab"]);
      expect(row).toMatchObject({
        naw_ruz: holy["naw-ruz"],
        birth_of_bab: holy["birth-of-the-bab"],
        birth_of_bahaullah: holy["birth-of-bahaullah"],
        birth_of_bab_month: String(birth.month),
        birth_of_bab_day: String(birth.day),
        ayyam_i_ha_start: fromBadi({ year, month: 0, day: 1 }),
        ayyam_i_ha_days: String(daysInMonth({ year, month: 0 })),
        fast_start: fromBadi({ year, month: 19, day: 1 }),
        fast_end: fromBadi({ year, month: 19, day: 19 }),
      });
    }
  });
});
