import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { fold, foldedWords, foldJoined, substringsOf } from "./fold";

describe("fold", () => {
  it.each([
    ["Bahá’u’lláh", "bahaullah"],
    ["BAHA'U'LLAH", "bahaullah"],
    ["‘Abdu’l\u2011Bahá’s", "abdul-baha's"],
    ["Riḍ\u00adván", "ridvan"],
    ["Mu’sá", "musa"],
    ["Baha´u´llah", "bahaullah"],
    ["sacriﬁce", "sacrifice"],
    ["۱۸۴۴ ١٨٦٣ １９", "1844 1863 19"],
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

  it("keeps the marks that change a word", () => {
    expect(foldedWords("किताब がっこう 기도")).toEqual([
      "किताब",
      "がっこう",
      "기도",
    ]);
  });

  it.each([
    ["accents", "\u0316\u0301"],
    ["Indic signs", "\u094d\u093c"],
    ["signs between joiners", "\u094d\u200d\u093c"],
    ["half-width voicing marks", "\u094d\uff9e"],
  ])("cuts a run of 200,000 %s short", (_, pair) => {
    expect(fold(`a${pair.repeat(100_000)} b`)).toMatch(/^a\p{M}{0,30} b$/u);
  });

  it("finds no words in punctuation or emoji", () => {
    expect(foldedWords('-- * " 🙏🏽')).toEqual([]);
    expect(foldedWords("Naw\u2011Rúz 183!")).toEqual(["naw", "ruz", "183"]);
  });
});

describe("a search by substrings", () => {
  const finds = (query, text) =>
    substringsOf(query).every((part) => foldJoined(text).includes(part));

  it.each([
    ["nawruz", "Naw-Rúz"],
    ["naw-ruz", "Nawruz"],
    ["naw\u2011ruz", "Naw Rúz"],
    ["mothers", "my mother’s"],
    ["mother's", "my mothers"],
    ["river.", "by the river today"],
    ['"by the river"', "by the river today"],
    ["الله", "ٱللَّهِ"],
    ["می\u200cروم", "می روم"],
    ["میروم", "می\u200cروم"],
    ["🙏", "thankful🙏🏽"],
  ])("finds %s in %s, and not in another text", (query, text) => {
    expect(finds(query, text)).toBe(true);
    expect(finds(query, "a quiet morning")).toBe(false);
  });

  it("does not run two words together", () => {
    expect(finds("her", "the river")).toBe(false);
  });
});
