import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { otherSpelling } from "./other-spelling";

const PAIRS = [
  ["splendours", "splendors"],
  ["dishonoured", "dishonored"],
  ["saviour", "savior"],
  ["centre", "center"],
  ["defenceless", "defenseless"],
  ["tranquillity", "tranquility"],
  ["unrivalled", "unrivaled"],
  ["fulfilment", "fulfillment"],
  ["judgement", "judgment"],
  ["recognised", "recognized"],
];

describe("otherSpelling", () => {
  it.for(PAIRS)("turns %s into %s, and back", ([british, american]) => {
    expect(otherSpelling(british)).toBe(american);
    expect(otherSpelling(american)).toBe(british);
  });

  it("never turns a word into one of another meaning", () => {
    const words =
      "mourning morning fourth forth our three there advice device filled prize counsel".split(
        " "
      );
    expect(words.map(otherSpelling)).toEqual(words);
  });

  it("undoes itself, however much of a word is typed", () => {
    fc.assert(
      fc.property(fc.constantFrom(...PAIRS.flat()), fc.nat(12), (word, end) => {
        const typed = word.slice(0, end);
        expect(otherSpelling(otherSpelling(typed))).toBe(typed);
      }),
      { seed: 19, numRuns: 300 }
    );
  });
});
