import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { fold, foldedWords } from "./fold";

describe("fold", () => {
  it.each([
    ["Bahá’u’lláh", "bahaullah"],
    ["BAHA'U'LLAH", "bahaullah"],
    ["‘Abdu’l\u2011Bahá’s", "abdul-baha s"],
    ["Riḍ\u00adván", "ridvan"],
    ["Mu’sá", "musa"],
    ["Tromsø Łódź Aydın İzmir Gießen", "tromso lodz aydin izmir giessen"],
  ])("turns %s into %s", (text, folded) => {
    expect(fold(text)).toBe(folded);
  });

  it("gives the same answer for composed and decomposed text, and is settled after one pass", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        const folded = fold(text);
        expect(fold(text.normalize("NFD"))).toBe(folded);
        expect(fold(folded)).toBe(folded);
      }),
      { seed: 19, numRuns: 500 }
    );
  });

  it("finds no words in punctuation or emoji", () => {
    expect(foldedWords('-- * " 🙏🏽')).toEqual([]);
    expect(foldedWords("Naw\u2011Rúz 183!")).toEqual(["naw", "ruz", "183"]);
  });
});
