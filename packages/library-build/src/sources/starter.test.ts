import { describe, expect, it } from "vitest";
import { createCorpus } from "../corpus";
import { checkIds } from "./id-digest";
import { loadCorpus } from "./load-corpus";
import { LEFT_OUT_OF_STARTER } from "./starter-repairs";

const starter = loadCorpus("starter");
const paragraphs = starter.books.flatMap((book) =>
  book.sections.flatMap((section) => section.paragraphs)
);

describe("the starter edition", () => {
  it("holds three books, less their damaged sections", () => {
    expect(
      starter.books.map(({ id, sections }) => [id, sections.length])
    ).toEqual([
      ["hidden-words", 156 - 2],
      ["gleanings", 166 - 4],
      ["prayers-meditations", 184],
    ]);
    expect(LEFT_OUT_OF_STARTER.filter(starter.section)).toEqual([]);
  });

  it("cites sections as they are printed", () => {
    expect(
      ["gleanings.94", "hidden-words.arabic-1", "prayers-meditations.184"].map(
        (id) => starter.section(id).citation
      )
    ).toEqual([
      "Gleanings, XCIV",
      "The Hidden Words, Arabic 1",
      "Prayers and Meditations, CLXXXIV",
    ]);
  });

  it("carries none of the package's tags, stray quotes or spacing", () => {
    const debris = /[<>"]|””|““|\s\s|^\s|\s$/;
    expect(paragraphs.filter(({ text }) => debris.test(text))).toEqual([]);
    expect(
      paragraphs.filter(
        ({ id, text }) => id.startsWith("hidden") && /^“|”$/.test(text)
      )
    ).toEqual([]);
  });

  it("sets the rubrics of the medium obligatory prayer apart", () => {
    const kinds = starter
      .section("prayers-meditations.182")
      .paragraphs.map(({ kind }) => kind);
    expect(kinds).toEqual([
      ...new Array(6).fill(["rubric", "text"]).flat(),
      "rubric",
      "note",
    ]);
  });

  it("fails the build when an id comes to mean another paragraph", () => {
    expect(() => checkIds(starter)).not.toThrow();

    const books = structuredClone(starter.books);
    const [first, second] = books[1].sections[0].paragraphs;
    [first.text, second.text] = [second.text, first.text];
    expect(() => checkIds(createCorpus("starter", books))).toThrow(
      /shifted[\s\S]*"gleanings"/
    );
  });
});
