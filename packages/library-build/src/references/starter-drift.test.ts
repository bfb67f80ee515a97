import { STARTER_DRIFT, splitSentences, textOf } from "@devotional/library";
import { describe, expect, it } from "vitest";
import { readPools } from "../plan/pools";
import { loadCorpus } from "../sources/load-corpus";
import { hasFullSources } from "../test/build-content";
import { resolveReference } from "./resolve";

// Older spellings change a sentence by a few letters; a shifted stop, by many more.
const SPELLING_SLACK = 8;
const letters = (text = "") => text.replace(/\P{L}/gu, "").length;
const words = (piece) =>
  textOf(piece)
    .toLowerCase()
    .match(/\p{L}+/gu);

function shareOf(some, others) {
  const known = new Set(others);
  return some.filter((word) => known.has(word)).length / some.length;
}

describe.skipIf(!hasFullSources)(
  "the two editions",
  { timeout: 120_000 },
  () => {
    it("number their sentences alike, but for the listed paragraphs", () => {
      const full = loadCorpus("full");
      const drift = loadCorpus("starter")
        .books.flatMap((book) => book.sections)
        .flatMap((section) => section.paragraphs)
        .map(({ id, text }) => {
          const older = splitSentences(text);
          const agreeing = splitSentences(full.paragraph(id).text).findIndex(
            (sentence, index) =>
              Math.abs(letters(sentence) - letters(older[index])) >
              SPELLING_SLACK
          );
          return [id, agreeing];
        })
        .filter(([, agreeing]) => agreeing >= 0);
      expect(Object.fromEntries(drift)).toEqual(STARTER_DRIFT);
    });

    it("give the same passage for every reference in the pools", () => {
      const pairs = readPools()
        .filter(({ editions }) => editions.length === 2)
        .map(({ reference }) => ({
          reference,
          older: resolveReference(loadCorpus("starter"), reference),
          newer: resolveReference(loadCorpus("full"), reference),
        }))
        .filter(({ older }) => older);
      const differing = pairs.filter(
        ({ older, newer }) =>
          Math.min(
            shareOf(words(older), words(newer)),
            shareOf(words(newer), words(older))
          ) < 0.85
      );
      expect(pairs.length).toBeGreaterThan(500);
      expect(differing.map(({ reference }) => reference)).toEqual([]);
    });
  }
);
