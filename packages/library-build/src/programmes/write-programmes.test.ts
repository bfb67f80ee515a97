import { readFeastReadings, readProgramme, textOf } from "@devotional/library";
import { beforeAll, describe, expect, it } from "vitest";
import { MONTHS } from "../plan/rules";
import { HOLY_DAYS } from "../plan/tags";
import { buildContent, hasFullSources } from "../test/build-content";
import { writeProgrammes } from "./write-programmes";

const ids = HOLY_DAYS.map(({ id }) => id);

describe.each(hasFullSources ? ["starter", "full"] : ["starter"])(
  "programmes in the %s edition",
  (edition) => {
    const isFull = edition === "full";
    let db: Awaited<ReturnType<typeof buildContent>>;
    beforeAll(async () => {
      db = await buildContent(edition, [writeProgrammes]);
    }, 120_000);
    const readingsOf = async (id) => (await readProgramme(db, id)).readings;

    it.each(ids)("give %s texts to read, and cite the rest", async (id) => {
      const { readings, sources } = await readProgramme(db, id);
      const held = readings.filter(({ piece }) => piece);
      expect(held.length).toBeGreaterThanOrEqual(isFull ? readings.length : 2);
      for (const { citation } of [...readings, ...sources]) {
        expect(citation).toMatch(/\p{L}/u);
      }
      expect(sources.every(({ paragraphId }) => paragraphId)).toBe(isFull);
    });

    it("end an excerpt where it ends", async () => {
      const [{ piece }] = await readingsOf("ascension-of-bahaullah");
      expect(piece.paragraphs.map(({ id }) => id)).toEqual(["gleanings.71.1"]);
    });

    it.each([
      "ascension-of-bahaullah",
      "martyrdom-of-the-bab",
      "ascension-of-abdul-baha",
    ])("close %s with a Tablet of Visitation", async (id) => {
      expect((await readingsOf(id)).at(-1).title).toContain("Visitation");
    });

    it.each(ids.filter((id) => id.endsWith("the-bab")))(
      "give %s the Báb's own words",
      async (id) => {
        const authors = (await readingsOf(id)).map(({ author }) => author);
        expect(authors).toContain("The Báb");
      }
    );

    it("say Who Bahá’u’lláh is on His birthday", async () => {
      const { history } = await readProgramme(db, "birth-of-bahaullah");
      expect(history[0]).toMatch(/Founder.*Manifestation of God/);
    });

    it("repeat no reading over the three days of Riḍván", async () => {
      const days = ids.filter((id) => id.startsWith("ridvan"));
      const paragraphs = (await Promise.all(days.map(readingsOf)))
        .flat()
        .flatMap(({ piece }) => piece?.paragraphs.map(({ id }) => id) ?? []);
      expect(new Set(paragraphs).size).toBe(paragraphs.length);
    });

    it("give each Feast readings on its month's name, then a prayer", async () => {
      for (const [index, { word }] of MONTHS.entries()) {
        const readings = await readFeastReadings(db, index + 1);
        expect(readings).toHaveLength(isFull ? 5 : 4);
        expect(readings.pop().citation).toContain("Prayers");
        const astray = readings.filter(
          ({ piece }) => !word.test(textOf(piece))
        );
        expect.soft(astray.map(({ piece }) => piece.reference)).toEqual([]);
      }
    });
  }
);
