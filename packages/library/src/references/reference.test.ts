import fc from "fast-check";
import { expect, it } from "vitest";
import { BrokenReferenceError, parseReference } from "./reference";

const sectionId = fc.constantFrom(
  "gleanings.5",
  "hidden-words.arabic-1",
  "prayers.aid-and-assistance-12",
  "messages.20100421_001"
);
const number = fc.integer({ min: 1, max: 999 });

it("reads back every form of reference", () => {
  fc.assert(
    fc.property(sectionId, number, number, number, (id, n, first, more) => {
      const range = { first, last: first + more };
      const paragraphId = `${id}.${n}`;
      expect(parseReference(id)).toEqual({ kind: "whole", id });
      expect(parseReference(paragraphId)).toEqual({
        kind: "whole",
        id: paragraphId,
      });
      expect(parseReference(`${id}.${first}-${range.last}`)).toEqual({
        kind: "paragraphs",
        id,
        range,
      });
      expect(parseReference(`${paragraphId}:${first}-${range.last}`)).toEqual({
        kind: "sentences",
        id: paragraphId,
        range,
      });
      expect(parseReference(`${paragraphId}:${first}`)).toEqual({
        kind: "sentences",
        id: paragraphId,
        range: { first, last: first },
      });
    }),
    { seed: 19 }
  );
});

it.each([
  "",
  "gleanings",
  "gleanings.",
  "gleanings.5.2:",
  "gleanings.5.2:0",
  "gleanings.5.2:3-",
  "gleanings.5.2:4-3",
  "gleanings.5.4-2",
  "gleanings.5.2-4:1x",
  "gleanings 5",
])("refuses %j", (text) => {
  expect(() => parseReference(text)).toThrow(BrokenReferenceError);
});
