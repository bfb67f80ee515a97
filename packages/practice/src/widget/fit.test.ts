import { assert, integer, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { quoteFitter } from "./fit";

const MEDIUM = { width: 306, height: 126 };
const quoteSizeIn = (box, text) => quoteFitter(text)(box);
const piece = (words, source = "An author, A book") => ({
  quote: new Array(words).fill("garden").join(" "),
  source,
});

describe("fitting a quote to a widget", () => {
  it("sets a longer quote smaller, and gives up rather than cut it", () => {
    const [short, long, tooLong] = [4, 30, 60].map((words) =>
      quoteSizeIn(MEDIUM, piece(words))
    );
    expect(short).toBeGreaterThan(long);
    expect(long).toBeGreaterThan(0);
    expect(tooLong).toBe(0);
  });

  it("leaves room for the whole source, and for lines of verse", () => {
    expect(quoteSizeIn(MEDIUM, piece(30, "A long title ".repeat(20)))).toBe(0);
    expect(
      quoteSizeIn(MEDIUM, { quote: "a\n".repeat(9).trim(), source: "A book" })
    ).toBe(0);
  });

  it("never sets a quote smaller in a larger box", () => {
    const length = integer({ min: -20, max: 400 });
    assert(
      property(
        length,
        length,
        integer({ min: 1, max: 60 }),
        (width, height, words) => {
          const larger = { width: width + 30, height: height + 30 };
          expect(quoteSizeIn(larger, piece(words))).toBeGreaterThanOrEqual(
            quoteSizeIn({ width, height }, piece(words))
          );
        }
      ),
      { seed: 1 }
    );
  });
});
