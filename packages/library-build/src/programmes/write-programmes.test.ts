import { holyDaysOf } from "@devotional/almanac";
import { readProgramme } from "@devotional/library";
import { describe, expect, it } from "vitest";
import { buildContent, hasFullSources } from "../test/build-content";
import { writeProgrammes } from "./write-programmes";

const ids = holyDaysOf(184).map(({ id }) => id);

describe("Holy Day programmes in the starter", async () => {
  const db = await buildContent("starter", [writeProgrammes]);

  it.each(ids)("give %s a reading that opens", async (id) => {
    const { readings } = await readProgramme(db, id);
    const start = readings.find((reading) => reading.start)?.start;
    const found = await db.all("select id from paragraph where id = ?", [
      start?.paragraphId,
    ]);
    expect(found).toHaveLength(1);
  });

  it("cite a book that only the full library holds", async () => {
    const { sources } = await readProgramme(db, "martyrdom-of-the-bab");
    expect(sources[0]).toEqual({
      citation: expect.stringContaining("God Passes By"),
      paragraphId: null,
    });
  });

  it("give an hour to the five days that have one", async () => {
    const programmes = await Promise.all(
      ids.map((id) => readProgramme(db, id))
    );
    expect(ids.filter((_, at) => programmes[at].customaryTime)).toEqual([
      "ridvan-first",
      "declaration-of-the-bab",
      "ascension-of-bahaullah",
      "martyrdom-of-the-bab",
      "ascension-of-abdul-baha",
    ]);
  });
});

describe.skipIf(!hasFullSources)("Holy Day programmes in full", () => {
  it("open every reading and source", { timeout: 120_000 }, async () => {
    const db = await buildContent("full", [writeProgrammes]);
    for (const id of ids) {
      const { readings, sources } = await readProgramme(db, id);
      expect(readings.filter(({ start }) => !start)).toEqual([]);
      expect(sources.filter(({ paragraphId }) => !paragraphId)).toEqual([]);
    }
  });
});
