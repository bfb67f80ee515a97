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

  it("refuses a stand-in that the starter lacks", () => {
    expect(() => resolve("gleanings.117.1:15 quote unity starter")).toThrow(
      "meant for the starter, which lacks it"
    );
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
    ["gleanings.135.5:4 quote power", 'it never says who "He" is'],
    ["gleanings.76.4 reading revelation", "does not say of Whom it speaks"],
    ["gleanings.14.1-2 reading revelation", "ends on a rebuke"],
    ["gleanings.70.2:3-5 quote search", "ends on a rebuke"],
    ["gleanings.106.1-3 reading protection", "ends on a rebuke"],
    ["gleanings.94.3:3-5 passage praise", 'it never says who "He" is'],
    ["gleanings.63.1:2-3 passage revelation", "of what place it speaks"],
    ["prayers-meditations.178.9 reading mercy", "of Whom it speaks"],
    ["prayers-meditations.19 prayer mercy", "a prayer for the sick"],
  ])("refuses %j for its wording", (text, fault) => {
    expect(() => resolve(text)).toThrow(fault);
  });

  it.runIf(hasFullSources).each([
    ["tablets.4.13 reading virtue", "one of a series"],
    ["tablets.6.26 reading virtue", "one of a series"],
    ["days-remembrance.40.5 reading light morning", "for the evening alone"],
    ["days-remembrance.42.2 reading light", "for the evening alone"],
    ["aqdas.text.11:1 passage obedience", "a law without its exemption"],
    ["aqdas.text.17:1 passage obedience", "a law without its exemption"],
    ["aqdas.text.17:1-6 reading obedience", "a law without its exemption"],
    ["aqdas.text.18 reading obedience", "a law without its exemption"],
    ["selections-bab.bayan-27.2:4-5 reading word", "of Whom it speaks"],
    ["days-remembrance.35.7-8 reading tests", "of Whom it speaks"],
    ["days-remembrance.29.7:1 quote praise", "of Whom it speaks"],
    ["days-remembrance.29.9:1-2 quote praise", "of Whom it speaks"],
    ["some-answered-questions.8.2 reading tests", "of Whom it speaks"],
    ["days-remembrance.32.2-4 reading unity", "ends on a rebuke"],
    ["prayers.unity-2 prayer unity", "a prayer for a gathering"],
    ["paris-talks.1.7 passage unity", "never the day's passage"],
  ])("refuses %j in the full edition", (text, fault) => {
    expect(() => resolvePools(loadCorpus("full"), parse(text))).toThrow(fault);
  });

  it("refuses a text with a rubric inside it", () => {
    expect(() => resolve("prayers-meditations.182 prayer praise")).toThrow(
      "runs across the rubric"
    );
  });
});
