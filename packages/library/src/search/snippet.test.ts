import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseQuery } from "./query";
import { markMatches, matchDepth, queryAsFound, snippetOf } from "./snippet";

const shown = (runs) =>
  runs.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");
const filler = (count) => "lorem ".repeat(count);

describe("parseQuery", () => {
  it.each(["", "a", "é ", "--", "*", '"', "🙏🏽"])(
    "asks for more than %j",
    (typed) => {
      expect(parseQuery(typed)).toBe("too-short");
    }
  );

  it("refuses a whole book", () => {
    expect(parseQuery("love ".repeat(10_000))).toBe("too-long");
  });
});

describe("marking matches", () => {
  it("hands on a query in the forms that the text uses", () => {
    const text = "He walks, and she walketh home.";
    const [she, walks] = parseQuery("she walks").terms;
    const query = { terms: [she, { ...walks, archaic: ["walketh"] }] };
    expect(
      shown(markMatches(text, parseQuery(queryAsFound(text, query))))
    ).toBe("He walks, and [she walketh] home.");
  });

  it.each([
    ["nawruz", "At Naw\u2011Rúz we met.", "At [Naw\u2011Rúz] we met."],
    ["abdul baha", "In ‘Abdu’l-Bahá’s house", "In ‘[Abdu’l-Bahá’s] house"],
    ["tea-pot", "A teapot, a tea pot", "A [teapot], a [tea pot]"],
    ["ridvan", "Rid\u0323va\u0301n came", "[Rid\u0323va\u0301n] came"],
    ["cats", "The cat’s dish", "The [cat’s] dish"],
    ["apart", "a part apart", "a part [apart]"],
    ["gard", "regard the garden", "regard the [garden]"],
    ["the red", "the hat, the red hat", "the hat, [the red] hat"],
    ["hat red", "the red old hat", "the [red] old [hat]"],
    [
      "put the blue kettle on the stove",
      "On the whole, put the old blue kettle on the hob by the door",
      "On the whole, [put the] old [blue kettle on the] hob by the door",
    ],
  ])("marks %s in %s", (typed, text, expected) => {
    expect(shown(markMatches(text, parseQuery(typed)))).toBe(expected);
  });

  it("never alters the text", () => {
    const unit = fc.constantFrom(..."aábs ’-\n\u0301🙏");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40 }), (text) => {
        const runs = markMatches(text, parseQuery("a ab"));
        expect(runs.map((run) => run.text).join("")).toBe(text);
      }),
      { seed: 19 }
    );
  });
});

describe("a snippet", () => {
  const text = `the ${filler(300)}the blue old kettle ${filler(100)}end`;
  const query = parseQuery("the kettle blue");

  it("shows where the words come together, with an ellipsis at each cut", () => {
    expect(shown(snippetOf(text, query))).toBe(
      `… ${filler(6)}[the] [blue] old [kettle] ${filler(16)}…`
    );
    expect(matchDepth(text, query)).toBeCloseTo(0.75, 1);
  });

  it("runs lines of verse together", () => {
    expect(shown(snippetOf("A blue\nkettle", parseQuery("blue kettle")))).toBe(
      "A [blue kettle]"
    );
  });

  it("is the whole of a short text", () => {
    expect(shown(snippetOf("“A blue kettle!”", parseQuery("kettle")))).toBe(
      "“A blue [kettle]!”"
    );
  });
});
