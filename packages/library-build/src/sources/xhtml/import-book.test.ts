import { describe, expect, it } from "vitest";
import { byNumber } from "../books/naming";
import { importBook } from "./import-book";

const page = (body, trailer = '<div class="wf"><p>Downloaded.</p></div>') =>
  `<html><body><div><div class="e"><h1>Title page</h1></div><nav><h3>Contents</h3></nav>${body}</div>${trailer}</body></html>`;

const chapter = (number, body) => `<p class="c q">– ${number} –</p>${body}`;

function bookOf(xhtml, facts = {}) {
  return importBook(
    {
      id: "garden",
      title: "The Garden",
      author: "A Gardener",
      file: "garden.xhtml",
      sectionCount: 1,
      name: (section) => byNumber("The Garden", section),
      ...facts,
    },
    xhtml
  );
}

const sectionsOf = (xhtml, facts) => bookOf(xhtml, facts).sections;

const linesOf = (section) =>
  section.paragraphs.map(({ kind, text }) => [kind, text]);

describe("importing a publisher's page", () => {
  it("keeps the words, and holds numbers, anchors and marks apart from them", () => {
    const [section] = sectionsOf(
      page(
        chapter(
          7,
          `<p class="l">Sowing</p><p> <a class="td">1</a> <a class="sf" id="007"></a><u>Sh</u>ade &amp;
           rain<sup><a href="#n">3</a></sup> suit a\u0301 seed. </p>`
        )
      )
    );
    expect(section).toMatchObject({
      id: "garden.7",
      title: "7. Sowing",
      citation: "The Garden, 7",
    });
    expect(section.paragraphs).toMatchObject([
      {
        id: "garden.7.1",
        anchor: "007",
        printedNumber: "1",
        text: "Shade & rain suit á seed.",
      },
    ]);
  });

  it("keeps footnotes beside the paragraphs, which stay as they were", () => {
    const body = chapter(
      1,
      `<p>Dig.</p><p><a class="sf" id="02"></a>Then sow the “early peas.”<sup><a href="#09">4</a></sup> Water them.</p>`
    );
    const notes = `<div class="bf"><a class="td jf">4</a><p> <a class="sf" id="09"></a>In March. </p></div>`;
    const facts = { keepsFootnotes: true };
    const book = bookOf(page(body + notes), facts);
    expect(book.footnotes).toEqual([
      {
        paragraphId: "garden.1.2",
        number: 4,
        lemma: "the early peas",
        text: "In March.",
      },
    ]);
    expect(book.sections).toEqual(sectionsOf(page(body + notes)));
    expect(() => bookOf(page(body), facts)).toThrow("Footnote 4 lacks");
  });

  it("tells headings, rubrics, verse and attributions from text", () => {
    const [section] = sectionsOf(
      page(
        chapter(
          1,
          `<p class="kb">Beans</p><p class="cb">Kneel and dig:</p><p>Dig!</p>
           <p><span class="be"> <span class="ce">One row,</span> <span class="ce">two rows.</span></span></p>
           <p>Friend!<br/>Water them.</p><p class="ac">—A Gardener</p>`
        )
      )
    );
    expect(linesOf(section)).toEqual([
      ["heading", "Beans"],
      ["rubric", "Kneel and dig:"],
      ["text", "Dig!"],
      ["verse", "One row,\ntwo rows."],
      ["text", "Friend!\nWater them."],
      ["attribution", "—A Gardener"],
    ]);
  });

  it("gives a lead-in to the section whose number follows it", () => {
    const sections = sectionsOf(
      page(
        `${chapter(1, "<p>Spring.</p>")}<p class="lead">And then:</p>${chapter(2, "<p>Summer.</p>")}`
      ),
      { sectionCount: 2, leadIn: ".lead" }
    );
    expect(
      sections.map(({ paragraphs }) => paragraphs.map(({ text }) => text))
    ).toEqual([["Spring."], ["And then:", "Summer."]]);
  });

  it("lifts an editor's reference out of the author's paragraph", () => {
    const [section] = sectionsOf(page(chapter(1, "<p>Prune. Page 4.</p>")), {
      trailingNote: /Page \d\.$/,
    });
    expect(linesOf(section)).toEqual([
      ["text", "Prune."],
      ["note", "Page 4."],
    ]);
  });

  it("fails rather than drop words that stand outside any paragraph", () => {
    expect(() =>
      sectionsOf(page(chapter(1, "<p>Hoe.</p><div>Stray</div><p>Rake.</p>")))
    ).toThrow(/departs from its source[\s\S]*Stray/);
  });

  it("fails on an unexpected number of sections", () => {
    expect(() =>
      sectionsOf(page(chapter(1, "<p>Hoe.</p>")), { sectionCount: 2 })
    ).toThrow("has 1 sections, not 2");
  });

  it("fails on a page that is cut short", () => {
    expect(() => sectionsOf(page(chapter(1, "<p>Hoe.</p>"), ""))).toThrow(
      /cut short/
    );
  });
});
