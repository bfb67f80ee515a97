import { type ContentDatabase, readDayPlan } from "@devotional/library";
import { beforeAll, describe, expect, it } from "vitest";
import { loadCorpus } from "../sources/load-corpus";
import { buildContent, hasFullSources } from "../test/build-content";
import { readPools } from "./pools";
import { parseYear, printYear } from "./print-year";
import { makePlan, writePlan } from "./write-plan";

const SLOW = 120_000;
const FASTING = /\bfast(ed|ing|s)?\b/i;

async function yearOf(db: ContentDatabase, year: number) {
  return (await printYear(db, year)).map((line) => JSON.parse(line));
}

for (const edition of ["starter", "full"] as const) {
  describe.skipIf(edition === "full" && !hasFullSources)(
    `the ${edition} year`,
    () => {
      let db: ContentDatabase;
      beforeAll(async () => {
        db = await buildContent(edition, [writePlan]);
      }, SLOW);

      it("prints seven cited pieces for each day from Naw-Rúz to Naw-Rúz", async () => {
        const days = await yearOf(db, 184);
        const words = expect.stringMatching(/\p{L}/u);
        const piece = { text: words, author: words, citation: words };
        const devotion = { quote: piece, reading: piece, prayer: piece };

        expect(days).toHaveLength(365);
        expect([days[0].date, days[364].date]).toEqual([
          "2027-03-21",
          "2028-03-19",
        ]);
        for (const day of days) {
          expect(day).toEqual({
            date: day.date,
            passage: piece,
            morning: devotion,
            evening: devotion,
          });
        }
      });

      it.each([182, 183])(
        "opens Ayyám-i-Há, the Fast and Naw-Rúz with their own prayers in %i",
        async (year) => {
          const days = await yearOf(db, year);

          expect(days[0].morning.prayer.text).toContain("Naw-Rúz");
          expect(days[342].morning.prayer.text).toContain("Ayyám-i-Há");
          expect(days.at(-19).morning.prayer.text).toMatch(FASTING);
          const mornings = days
            .slice(-19)
            .map(({ morning }) => morning.prayer.text);
          expect(
            mornings.filter((text) => FASTING.test(text)).length
          ).toBeGreaterThanOrEqual(edition === "full" ? 19 : 7);
        }
      );

      it.runIf(edition === "full")(
        "never brings a whole devotion back within the year",
        async () => {
          const devotions = (await yearOf(db, 184))
            .flatMap(({ morning, evening }) => [morning, evening])
            .map((devotion) => JSON.stringify(devotion));

          expect(new Set(devotions).size).toBe(devotions.length);
        }
      );

      it("gives a Birthday the same texts wherever it falls", async () => {
        const on = (dayIndex: number, holyDayId: string | null) =>
          readDayPlan(db, {
            dayIndex,
            holyDayId,
            evening: { dayIndex, holyDayId },
          });

        expect(await on(210, "birth-of-the-bab")).toEqual(
          await on(230, "birth-of-the-bab")
        );
        expect(await on(210, "birth-of-the-bab")).not.toEqual(
          await on(210, null)
        );
      });

      it("says so when a day is not in the plan", async () => {
        await expect(
          readDayPlan(db, {
            dayIndex: 366,
            holyDayId: null,
            evening: { dayIndex: 0, holyDayId: null },
          })
        ).rejects.toThrow('no passage for day "366"');
      });

      it.runIf(edition === "full")(
        "has 366 different passages in a long year",
        async () => {
          const days = await yearOf(db, 182);

          expect(new Set(days.map(({ passage }) => passage.text)).size).toBe(
            366
          );
        }
      );
    }
  );
}

describe("making a plan", { timeout: SLOW }, () => {
  const corpus = loadCorpus("starter");

  it("fails when a wrong tag would serve a prayer for the dead", () => {
    const pools = readPools().map((entry) =>
      entry.reference === "prayers-meditations.155"
        ? { ...entry, reference: "prayers-meditations.169" }
        : entry
    );

    expect(() => makePlan(corpus, pools)).toThrow(
      "prayers-meditations.169 is not a prayer for this"
    );
  });

  it("names the Holy Day that has no texts", () => {
    const pools = readPools().filter(
      ({ seasons }) => !seasons.includes("naw-ruz")
    );

    expect(() => makePlan(corpus, pools)).toThrow("of naw-ruz");
  });
});

describe("the year asked for", () => {
  it("is one Badí‘ year", () => {
    expect(parseYear(["184"])).toBe(184);
  });

  it.each(["", "2027", "171", "184.5", "-184", "1e3", "next", "184 185"])(
    "cannot be %j",
    (given) => {
      expect(() => parseYear(given.split(" ").filter(Boolean))).toThrow(
        "Give one Badí‘ year from 172 to 1000"
      );
    }
  );
});
