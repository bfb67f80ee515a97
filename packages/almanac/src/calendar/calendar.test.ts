import { assert, integer, property, string } from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays } from "../civil-date";
import { SEEDED } from "../test/arbitraries";
import { comingUp } from "./coming-up";
import { eventsOf } from "./day-events";
import {
  calendarDay,
  calendarMonth,
  calendarYear,
  isCalendarDate,
  isCalendarYear,
  shiftMonth,
} from "./months";
import { sheetHtml } from "./sheet-html";
import { cautionFor, formatSpan, observancesOf } from "./wording";
import { yearSheet } from "./year-sheet";

const CHICAGO = { lat: 41.85, lon: -87.65, zone: "America/Chicago" };
const sheetFor = (changes = {}) =>
  yearSheet({
    year: 183,
    place: CHICAGO,
    placeName: "Chicago",
    hourCycle: 24,
    ...changes,
  });

describe("the year starting in 2025", () => {
  const months = calendarYear(182);

  it("opens with Naw-Rúz on 20 March", () => {
    expect(months[0].first).toBe("2025-03-20");
    expect(observancesOf(months[0].days[0])).toEqual([
      "Naw-Rúz",
      "Feast of Bahá",
    ]);
  });

  it("has five Intercalary Days, with no Feast, before the month of fasting", () => {
    const [intercalary, last] = months.slice(-2);
    expect(intercalary.days.map(observancesOf)).toEqual(
      new Array(5).fill(["Intercalary Day"])
    );
    expect(last.meaning).toBe("Loftiness");
    expect(observancesOf(last.days[0])).toEqual([
      "Feast of ‘Alá’",
      "Day of fasting",
    ]);
  });
});

describe("moving by month", () => {
  it("leaves no day out, forwards or back", () => {
    assert(
      property(integer({ min: -400, max: 2000 }), (steps) => {
        const month = shiftMonth({ year: 183, month: 16 }, steps);
        const next = shiftMonth(month, 1);
        expect(calendarMonth(next).first).toBe(
          addDays(calendarMonth(month).last, 1)
        );
        expect(shiftMonth(next, -1)).toEqual(month);
      }),
      SEEDED
    );
  });
});

describe("what a link may ask for", () => {
  it.each(["tomorrow", "2027-02-30", "1843-06-01", "1000-01-01", "9999-12-31"])(
    "is not the day %s",
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    }
  );

  it("is any day or year from 1 B.E. to 1000", () => {
    expect(["1844-03-21", "2843-12-31"].every(isCalendarDate)).toBe(true);
    expect(
      [Number.NaN, 0, 1, 183.5, 1000, 1001].filter(isCalendarYear)
    ).toEqual([1, 1000]);
  });
});

describe("what is coming up", () => {
  it("on 9 January 2027 runs from the next Feast to Naw-Rúz", () => {
    expect(
      comingUp("2027-01-09").map(({ title, caption }) => `${title}: ${caption}`)
    ).toEqual([
      "Feast of Sulṭán: In 10 days · Tuesday 19 January",
      "Feast of Mulk: In 29 days · Sunday 7 February",
      "First day of Ayyám-i-Há: In 48 days · Friday 26 February",
      "Feast of ‘Alá’ · First day of the Fast: In 52 days · Tuesday 2 March",
      "Naw-Rúz · Feast of Bahá: In 71 days · Sunday 21 March\nWork is suspended",
    ]);
  });

  it("starts with today, and always reaches a Holy Day", () => {
    const days = comingUp("2027-07-13");
    expect(days[0].caption).toBe("Today · Tuesday 13 July");
    expect(days.at(-1).title).toBe("Birth of the Báb");
  });
});

describe("wording", () => {
  it.each([
    ["2027-03-02", "2027-03-20", "2–20 Mar 2027"],
    ["2027-02-26", "2027-03-01", "26 Feb – 1 Mar 2027"],
    ["2026-03-21", "2027-03-20", "21 Mar 2026 – 20 Mar 2027"],
  ])("writes %s to %s as %s", (first, last, span) => {
    expect(formatSpan({ first, last })).toBe(span);
  });

  it("names nothing on an ordinary day", () => {
    expect(observancesOf(calendarDay("2027-01-06"))).toEqual([]);
  });

  it("cautions only outside the published years", () => {
    expect(
      [171, 172, 221, 222].map((year) => cautionFor(year) !== null)
    ).toEqual([true, false, false, true]);
  });
});

describe("the times of a day", () => {
  const linesOf = (date, place) =>
    eventsOf({ day: calendarDay(date), place }).map(
      ({ title, time, caption }) => `${title} ${time} ${caption}`
    );

  it("date Reykjavík's midsummer sunset to the next morning", () => {
    const place = { lat: 64.1355, lon: -21.8954, zone: "Atlantic/Reykjavik" };
    expect(linesOf("2027-06-23", place)[1]).toBe(
      "Day ends 00:04 Sunset, Thursday 24 June"
    );
  });

  it("follow the clock under Tromsø's midnight sun", () => {
    const place = { lat: 69.6489, lon: 18.9551, zone: "Europe/Oslo" };
    expect(linesOf("2027-06-23", place)).toEqual([
      "Day begins 18:00 No sunrise/sunset, Tuesday 22 June",
      "Day ends 18:00 No sunrise/sunset, Wednesday 23 June",
    ]);
  });

  it("date the end of a day's Fast at 82° S to the next morning, in print too", () => {
    const place = { lat: -82, lon: 166, zone: "Antarctica/McMurdo" };
    expect(linesOf("2027-03-03", place).slice(1)).toEqual([
      expect.stringMatching(/^Fast begins .* Wednesday 3 March$/),
      expect.stringMatching(/^Fast ends 00:.* Thursday 4 March$/),
    ]);
    expect(sheetFor({ place }).fast.rows[1][3]).toMatch(/^00:\d\d Thu$/);
  });

  it("add sunrise in the Fast, by the sun or by the clock", () => {
    expect(linesOf("2027-03-14", CHICAGO)).toEqual([
      "Day begins 17:55 Sunset, Saturday 13 March",
      "Fast begins 07:04 Sunrise, Sunday 14 March",
      "Fast ends 18:56 Sunset, Sunday 14 March",
    ]);
    expect(
      linesOf("2027-03-02", { lat: 89.5, lon: 0, zone: "UTC" }).slice(1)
    ).toEqual([
      "Fast begins 06:00 No sunrise/sunset, Tuesday 2 March",
      "Fast ends 18:00 No sunrise/sunset, Tuesday 2 March",
    ]);
  });
});

describe("the printed year", () => {
  it("lists 11 Holy Days, 19 Feasts and 19 days of fasting", () => {
    const { holyDays, feasts, fast } = sheetFor();
    expect([holyDays, feasts, fast].map(({ rows }) => rows.length)).toEqual([
      11, 19, 19,
    ]);
    expect(feasts.rows[16]).toEqual(["Sulṭán", "Mon 18 Jan", "Tue 19 Jan"]);
  });

  it("shows Chicago's Fast jumping an hour on 14 March 2027", () => {
    const html = sheetHtml(sheetFor());
    expect(html).toContain("<td>Sat 13 Mar</td><td>06:06</td><td>17:55</td>");
    expect(html).toContain("<td>Sun 14 Mar</td><td>07:04</td><td>18:56</td>");
  });

  it("gives the Fast's times on a 12-hour clock too", () => {
    expect(sheetFor({ hourCycle: 12 }).fast.rows[12].slice(1)).toEqual([
      "Sun 14 Mar",
      "7:04\u00a0AM",
      "6:56\u00a0PM",
    ]);
  });

  it("explains the clock rule only where it applies", () => {
    const polar = sheetFor({ place: { lat: 89.5, lon: 0, zone: "UTC" } }).fast;
    expect(polar.rows[0].slice(2)).toEqual(["06:00 †", "18:00 †"]);
    expect(polar.notes.join()).toContain("No sunrise/sunset");
    expect(sheetFor().fast.notes.join()).not.toContain("No sunrise/sunset");
  });

  it("cites the prayers for the Fast and the exemptions", () => {
    expect(sheetHtml(sheetFor())).toMatch(
      /Prayers for the Fast: .* Exemptions from fasting: .*note 31/
    );
  });

  it("refers to nothing outside itself", () => {
    expect(sheetHtml(sheetFor())).not.toMatch(
      /src=|href=|url\(|@import|<script/
    );
  });

  it("keeps a place's name as text", () => {
    const tagsOf = (placeName) =>
      sheetHtml(sheetFor({ placeName })).match(/[<>]/g).length;
    const plain = tagsOf("Chicago");
    assert(
      property(string(), (name) => tagsOf(`<b>${name}`) === plain),
      { ...SEEDED, numRuns: 10 }
    );
    expect(sheetHtml(sheetFor({ placeName: "A & <B>" }))).toContain(
      "times for A &amp; &lt;B&gt;"
    );
  });
});
