import { expect, it } from "vitest";
import { isInPrayer, markTargetOf, shareTextOf } from "./sharing";

const piece = (kinds, more = {}) => ({
  author: "A gardener",
  citation: "Gardening, I",
  paragraphs: Object.entries(kinds).map(([kind, text], i) => ({
    id: `garden.1.${i + 1}`,
    kind,
    text,
  })),
  ...more,
});
const SIGNED = piece({
  rubric: "At dawn",
  text: "Dig.",
  verse: "Sow,\nand water.",
  attribution: "—A gardener",
});

it("sends every paragraph, and names the author once", () => {
  expect(shareTextOf(SIGNED)).toBe(
    "At dawn\n\nDig.\n\nSow,\nand water.\n\n—A gardener, Gardening, I"
  );
});

it("says that an excerpt of a talk is one", () => {
  expect(
    shareTextOf(piece({ text: "Dig." }, { isExcerpt: true, isTalk: true }))
  ).toBe("Dig.\n\n—A gardener, Gardening, I (recorded talk, excerpt)");
});

it("does not credit an editor's note to the author", () => {
  expect(shareTextOf(piece({ note: "Written in May." }))).toBe(
    "Written in May.\n\n—Gardening, I"
  );
});

it("lists a kept piece by its own opening, not its rubric's", () => {
  expect(markTargetOf(SIGNED)).toEqual({
    paragraphId: "garden.1.1",
    citation: "A gardener, Gardening, I",
    openingWords: "Dig. Sow, and water.",
  });
});

it("tells a prayer from a passage", () => {
  expect(
    ["prayers.healing-1.2", "prayers-meditations.170", "gleanings.5.1"].map(
      isInPrayer
    )
  ).toEqual([true, true, false]);
});
