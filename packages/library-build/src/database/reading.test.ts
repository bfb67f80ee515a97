import {
  keepPresentParagraphs,
  listShelves,
  readContents,
  readEdition,
  readSection,
  shortTitleOf,
} from "@devotional/library";
import { describe, expect, it } from "vitest";
import { buildContent, hasFullSources } from "../test/build-content";

const starter = await buildContent("starter", []);

describe("reading the starter edition", () => {
  it("names its edition and shelves its books by author", async () => {
    expect(await readEdition(starter)).toBe("starter");
    expect(await listShelves(starter)).toMatchObject([
      { author: "Bahá’u’lláh", books: { length: 3 } },
    ]);
  });

  it("turns past a section that it leaves out, and stops at a book's ends", async () => {
    expect((await readSection(starter, "gleanings.17")).next).toEqual({
      firstParagraphId: "gleanings.19.1",
      title: "XIX",
    });
    expect((await readSection(starter, "gleanings.19")).previous.title).toBe(
      "XVII"
    );
    expect((await readSection(starter, "gleanings.1")).previous).toBeNull();
    expect((await readSection(starter, "gleanings.166")).next).toBeNull();
  });

  it("gives a book the short name of its citations", async () => {
    expect(shortTitleOf(await readSection(starter, "gleanings.5"))).toBe(
      "Gleanings"
    );
  });

  it("says what it lacks", async () => {
    expect(await readSection(starter, "gleanings.18")).toBeNull();
    expect(await readContents(starter, "iqan")).toBeNull();
    expect(
      await keepPresentParagraphs(starter, ["gleanings.5.2", "iqan.1.1"])
    ).toEqual(new Set(["gleanings.5.2"]));
  });
});

describe.skipIf(!hasFullSources)("reading the full edition", () => {
  it("lists messages by year", async () => {
    const db = await buildContent("full", []);
    for (const message of (await readContents(db, "messages")).sections) {
      expect(message.part).toBe(message.id.slice(9, 13));
      expect(message.openingWords).toBeNull();
    }
  }, 120_000);
});
