import { describe, expect, it } from "vitest";
import { startOf } from "./reading-start";

const pieceOf = (...paragraphs: string[][]) => ({
  author: "An author",
  citation: "A book, 1",
  isExcerpt: false,
  paragraphs: paragraphs.map(([kind, text], at) => ({
    id: `book.1.${at + 1}`,
    kind,
    text,
  })),
});

describe("the start of a reading", () => {
  it("opens at a rubric but quotes only the author", () => {
    expect(startOf(pieceOf(["rubric", "Stand."], ["text", "One."]))).toEqual({
      paragraphId: "book.1.1",
      openingWords: "One.",
    });
  });

  it("is refused for a reading with none of its author's words", () => {
    expect(() => startOf(pieceOf(["note", "An editor."]))).toThrow("A book, 1");
  });
});
