import { BrokenReferenceError, textOf } from "@devotional/library";
import { describe, expect, it } from "vitest";
import { createCorpus } from "../corpus";
import { listText } from "./listing";
import { resolveReference } from "./resolve";

const TEXTS = ["Dig. Sow. Water.", "Weed the bed.", "Reap in autumn."];

function corpusOf(edition, printedNumbers = []) {
  const section = {
    id: "gleanings.1",
    bookId: "gleanings",
    ordinal: 1,
    part: null,
    title: "I",
    subtitle: null,
    author: "A gardener",
    citation: "Gardening, I",
    paragraphs: TEXTS.map((text, index) => ({
      id: `gleanings.1.${index + 1}`,
      sectionId: "gleanings.1",
      ordinal: index + 1,
      anchor: null,
      printedNumber: printedNumbers[index] ?? null,
      kind: "text",
      text,
    })),
  };
  return createCorpus(edition, [
    { id: "gleanings", title: "Gardening", author: "", sections: [section] },
  ]);
}

const full = corpusOf("full");
const starter = corpusOf("starter");

describe("resolveReference", () => {
  it.each([
    ["gleanings.1", TEXTS.join("\n\n"), false],
    ["gleanings.1.2", "Weed the bed.", false],
    ["gleanings.1.2-3", "Weed the bed.\n\nReap in autumn.", false],
    ["gleanings.1.1:2", "Sow.", true],
    ["gleanings.1.1:2-3", "Sow. Water.", true],
    ["gleanings.1.1:1-3", "Dig. Sow. Water.", false],
  ])("gives %s verbatim and cited", (reference, text, isExcerpt) => {
    const piece = resolveReference(full, reference);
    expect(textOf(piece)).toBe(text);
    expect(piece).toMatchObject({
      author: "A gardener",
      citation: "Gardening, I",
      isExcerpt,
    });
  });

  it.each([
    ["gleanings.1", "Gardening, I"],
    ["gleanings.1.1:2", "Gardening, I, ¶7"],
    ["gleanings.1.2-3", "Gardening, I, ¶8–9"],
  ])("cites %s by the publisher's paragraph numbers", (reference, citation) => {
    const numbered = corpusOf("full", ["7", "8", "9"]);
    expect(resolveReference(numbered, reference).citation).toBe(citation);
  });

  it("does not cite a section's only number as a paragraph", () => {
    const afterLeadIn = corpusOf("full", [null, "48"]);
    expect(resolveReference(afterLeadIn, "gleanings.1.2").citation).toBe(
      "Gardening, I"
    );
  });

  it.each(["tablets.1.2", "gleanings.18", "gleanings.18.1:2"])(
    "passes over %s in the starter, and only there",
    (reference) => {
      expect(resolveReference(starter, reference)).toBeNull();
      expect(() => resolveReference(full, reference)).toThrow(
        BrokenReferenceError
      );
    }
  );

  it.each([
    ["gleanings.2", "has no gleanings.2"],
    ["gleanings.1.4", "has no gleanings.1.4"],
    ["gleanings.1.2-4", "has only 3 paragraphs"],
    ["gleanings.1.1:3-4", "has only 3 sentences"],
    ["gleanings.1:1", "is not a paragraph"],
    ["gleanings.1.1.1-2", "is not a section"],
  ])("refuses %s in both editions", (reference, reason) => {
    expect(() => resolveReference(full, reference)).toThrow(reason);
    expect(() => resolveReference(starter, reference)).toThrow(reason);
  });
});

describe("listText", () => {
  it("numbers a book's sentences as references count them", () => {
    expect(listText(full, "gleanings")).toContain(
      "gleanings.1.1 (text, 3 words)\n  :1 (1) Dig.\n  :2 (1) Sow."
    );
  });

  it("prints an excerpt as users will see it", () => {
    expect(listText(full, "gleanings.1.1:2-3")).toBe(
      "# gleanings.1.1:2-3: A gardener, Gardening, I (2 words)\nSow. Water."
    );
  });

  it("says how to get what the starter lacks", () => {
    expect(() => listText(starter, "tablets.1")).toThrow("library:fetch");
  });
});
