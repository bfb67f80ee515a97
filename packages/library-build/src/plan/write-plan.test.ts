import {
  type ContentDatabase,
  PASSAGES_QUERY,
  readCitedText,
  readDayPlan,
  textOf,
} from "@devotional/library";
import { devotionDayOf } from "@devotional/practice";
import { beforeAll, describe, expect, it } from "vitest";
import { loadCorpus } from "../sources/load-corpus";
import { buildContent, hasFullSources } from "../test/build-content";
import { readPools } from "./pools";
import { parseYear, printYear } from "./print-year";
import { makePlan, writePlan } from "./write-plan";
import { datesOfYear } from "./year-dates";

const SLOW = 120_000;
const FASTING = /\bfast(ed|ing|s)?\b/i;

async function yearOf(db: ContentDatabase, year: number) {
  return (await printYear(db, year)).map((line) => JSON.parse(line));
}

const piecesOf = ({ passage, morning, evening }) => [
  passage,
  ...Object.values(morning),
  ...Object.values(evening),
];

for (const edition of ["starter", "full"] as const) {
  describe.skipIf(edition === "full" && !hasFullSources)(
    `the ${edition} year`,
    () => {
      let db: ContentDatabase;
      beforeAll(async () => {
        db = await buildContent(edition, [writePlan]);
      }, SLOW);
      const planOn = (date: string) => readDayPlan(db, devotionDayOf(date));
      const plansOf = (year: number) =>
        Promise.all(datesOfYear(year).map(planOn));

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

      it("speaks of the Báb on the night of His Declaration, and not the next", async () => {
        const own =
          edition === "full"
            ? "days-remembrance.28.3-4"
            : "prayers-meditations.56.11";

        expect((await planOn("2027-05-23")).evening.reading.reference).toBe(
          own
        );
        expect((await planOn("2027-05-24")).evening.reading.reference).not.toBe(
          own
        );
      });

      it("opens the Feast of Jalál on its eve, with texts on glory", async () => {
        const { evening } = await planOn("2027-04-08");
        const { passage, morning } = await planOn("2027-04-09");

        for (const piece of piecesOf({ passage, morning, evening })) {
          expect(textOf(piece)).toMatch(/glory/i);
        }
      });

      it.runIf(edition === "full")(
        "speaks of the Fast as kept only on its last day, and not then as arriving",
        async () => {
          const plans = await plansOf(184);
          const kept = plans.filter((plan) =>
            piecesOf(plan).some(({ reference }) =>
              reference.startsWith("selections-abdul-baha.35.2:")
            )
          );

          expect(kept).toEqual([plans.at(-2)]);
          expect(textOf(plans.at(-1).morning.prayer)).not.toContain("arrived");
        }
      );

      it("gives the long Fast prayer whole and in order", async () => {
        const section = "prayers-meditations.177.";
        const shown = (await plansOf(184))
          .flatMap(piecesOf)
          .flatMap(({ paragraphs }) => paragraphs.map(({ id }) => id))
          .filter((id) => id.startsWith(section));

        expect(shown).toEqual(
          Array.from({ length: 14 }, (_, index) => `${section}${index + 1}`)
        );
      });

      it.each([
        ["morning", /\.(128|144|156|158|175)$/, 45],
        ["evening", /\.17[12]$|evening-3/, edition === "full" ? 45 : 30],
      ])("has a prayer of the %s in most weeks", async (hour, kind, least) => {
        const days = (await plansOf(184)).filter((plan) =>
          kind.test(plan[hour].prayer.reference)
        );

        expect(days.length).toBeGreaterThanOrEqual(least);
      });

      it.runIf(edition === "full")("labels every recorded talk", async () => {
        const talks = (await yearOf(db, 184))
          .flatMap(piecesOf)
          .filter(({ citation }) => citation.startsWith("Paris Talks"));

        expect(talks.length).toBeGreaterThan(0);
        for (const { citation } of talks) {
          expect(citation).toMatch(/ \(recorded talk\)$/);
        }
      });

      it("reads every piece back from its reference", async () => {
        for (const piece of (await plansOf(184)).flatMap(piecesOf)) {
          expect((await readCitedText(db, piece.reference))?.piece).toEqual(
            piece
          );
        }
      });

      it("outlines each day for Today's cards", async () => {
        const [row] = await db.all(PASSAGES_QUERY);
        const outlines = JSON.parse(Object.values(row)[0]);

        expect(outlines["19"].passage).toEqual(
          (await planOn("2027-04-09")).passage
        );
        expect(outlines["19"].evening.subject).toBe("Feast of Jalál");
        expect(outlines["347"].morning.subject).toBe("Detachment");
        expect(outlines["ascension-of-bahaullah"].morning).toEqual({
          minutes: 6,
          subject: "Ascension of Bahá’u’lláh",
        });
      });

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
      entry.reference === "prayers-meditations.159"
        ? { ...entry, reference: "prayers-meditations.169" }
        : entry
    );

    expect(() => makePlan(corpus, pools)).toThrow(
      "prayers-meditations.169 is not a prayer for this"
    );
  });

  it("requires a best-loved sentence that the starter numbers differently", () => {
    const pools = readPools().filter(
      ({ reference }) => reference !== "gleanings.117.1"
    );

    expect(() => makePlan(corpus, pools)).toThrow(
      "gleanings.117.1:15 (best loved) comes 0 times"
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
