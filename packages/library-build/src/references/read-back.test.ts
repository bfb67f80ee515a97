import { readCitedText } from "@devotional/library";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { writeCitations } from "../authored/citations";
import { loadCorpus } from "../sources/load-corpus";
import { buildContent } from "../test/build-content";
import { resolveScripture } from "./resolve";

const db = await buildContent("starter", [writeCitations]);

describe("reading a reference in the app", () => {
  it.each([
    "gleanings.5",
    "gleanings.5.2",
    "gleanings.5.2-4",
    "gleanings.5.2:2-3",
    "prayers-meditations.181",
  ])("gives the piece that the build made of %s", async (reference) => {
    const piece = resolveScripture(loadCorpus("starter"), reference);
    expect(await readCitedText(db, piece.reference)).toEqual({
      author: "Bahá’u’lláh",
      citation: piece.citation,
      piece,
    });
  });

  it("cites a law whose book the edition lacks", async () => {
    expect(await readCitedText(db, "aqdas.note-31.1")).toMatchObject({
      citation: "The Kitáb-i-Aqdas, note 31",
      piece: null,
    });
  });

  it.each([
    ["tablets.7.36", "an absent book"],
    ["gleanings.5.99", "a paragraph past the end"],
    ["gleanings.44.1:2", "sentences that this printing counts differently"],
  ])("gives nothing for %s: %s", async (reference) => {
    expect(await readCitedText(db, reference)).toBeNull();
  });

  it("gives nothing for any other text", () =>
    fc.assert(
      fc.asyncProperty(fc.string(), async (text) => {
        expect(await readCitedText(db, text)).toBeNull();
      }),
      { seed: 19 }
    ));
});
