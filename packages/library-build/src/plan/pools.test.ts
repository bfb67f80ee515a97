import { describe, expect, it } from "vitest";
import { loadCorpus } from "../sources/load-corpus";
import { hasFullSources } from "../test/build-content";
import { parsePool } from "./pools";
import { resolvePools } from "./selections";

const parse = (text: string) => parsePool({ name: "pool.txt", text });
const resolve = (text: string) =>
  resolvePools(loadCorpus("starter"), parse(text));

describe("a pool file", () => {
  it("gives each line its heading's tags, with the line's own theme first", () => {
    const text =
      "# A comment\r\n[quote love]\r\n  gleanings.5.2:1  mercy evening fast # why\r\n\r\n[reading]\r\ngleanings.6 light full";

    expect(parse(text)).toEqual([
      {
        origin: "pool.txt:3",
        reference: "gleanings.5.2:1",
        roles: ["quote"],
        themes: ["mercy", "love"],
        seasons: ["fast"],
        occasions: ["evening"],
        editions: ["starter", "full"],
      },
      {
        origin: "pool.txt:6",
        reference: "gleanings.6",
        roles: ["reading"],
        themes: ["light"],
        seasons: [],
        occasions: ["morning", "evening"],
        editions: ["full"],
      },
    ]);
  });

  it.each([
    ["[quote]\ngleanings.5 mercey", 'pool.txt:2: unknown tag "mercey"'],
    ["gleanings.5 mercy", "pool.txt:1: needs a role"],
    ["gleanings.5 quote", "pool.txt:1: needs at least one theme"],
  ])("names the line at fault in %j", (text, message) => {
    expect(() => parse(text)).toThrow(message);
  });
});

describe("resolving the pools", () => {
  it("passes over absent books and the other edition's lines", () => {
    const selections = resolve(
      "[reading love]\nparis-talks.1\ngleanings.4 full\ngleanings.5.2"
    );

    expect(selections.map(({ reference }) => reference)).toEqual([
      "gleanings.5.2",
    ]);
  });

  it("reports every broken reference with its line", () => {
    expect(() =>
      resolve("[reading love]\ngleanings.999\ngleanings.5.2:99")
    ).toThrow(/pool.txt:2: gleanings.999.*\n.*pool.txt:3: gleanings.5.2:99/);
  });

  it("leaves out the note printed with a prayer", () => {
    const [prayer] = resolve("prayers-meditations.181 prayer praise");
    const printed = loadCorpus("starter").section("prayers-meditations.181");

    expect(printed?.paragraphs.map(({ kind }) => kind)).toContain("note");
    expect(prayer?.piece.paragraphs.map(({ kind }) => kind)).toEqual([
      "text",
      "text",
    ]);
  });

  it.each([
    ["gleanings.82.1 reading eternity", "it answers a letter"],
    ["prayers-meditations.158 prayer light", "it is for the morning alone"],
    ["prayers-meditations.171 prayer trust morning", "for the evening alone"],
    ["gleanings.147.2 reading unity", "it is for the evening alone"],
    ["gleanings.147.2:2 passage unity evening", "a passage is shown all day"],
    ["gleanings.22.3:4 quote unity", "it opens in the middle of an argument"],
    ["gleanings.114.15:4-8 reading love", "in the middle of an argument"],
    ["prayers-meditations.56.4 reading mercy", "in the middle of an argument"],
    ["gleanings.79.1 reading eternity", "it answers a letter"],
  ])("refuses %j for its wording", (text, fault) => {
    expect(() => resolve(text)).toThrow(fault);
  });

  it.runIf(hasFullSources)("refuses one item of a numbered series", () => {
    const pool = parse("[reading virtue]\ntablets.4.13\ntablets.6.26");

    expect(() => resolvePools(loadCorpus("full"), pool)).toThrow(
      /4.13: it is labelled as one of a series.*\n.*6.26: it is labelled/
    );
  });

  it.runIf(hasFullSources)("refuses a text for the eve of a Holy Day", () => {
    const pool = parse(
      "[reading revelation evening birth-of-the-bab]\ndays-remembrance.40.5\ndays-remembrance.42.2"
    );

    expect(() => resolvePools(loadCorpus("full"), pool)).toThrow(
      /40.5: it is for the eve of.*\n.*42.2: it is for the eve of/
    );
  });

  it("refuses a text with a rubric inside it", () => {
    expect(() => resolve("prayers-meditations.182 prayer praise")).toThrow(
      "runs across the rubric"
    );
  });
});
