import { beforeAll, describe, expect, it } from "vitest";
import type { Corpus } from "../corpus";
import { hasFullSources } from "../test/build-content";
import {
  ABDUL_BAHA,
  BAHAULLAH,
  EDITORS,
  ON_BEHALF_OF_THE_HOUSE,
  THE_BAB,
} from "./authors";
import { SHELF } from "./books/shelf";
import { checkIds } from "./id-digest";
import { loadCorpus } from "./load-corpus";
import { readSourceFile } from "./source-files";

const paragraphsOf = (books) =>
  books.flatMap((book) =>
    book.sections.flatMap((section) => section.paragraphs)
  );
const wordsOf = (text) => text.normalize("NFC").split(/\s+/).filter(Boolean);

function countBy(items, key) {
  const counts = {};
  for (const item of items) {
    counts[item[key]] = (counts[item[key]] ?? 0) + 1;
  }
  return counts;
}

describe.skipIf(!hasFullSources)(
  "the full edition",
  { timeout: 60_000 },
  () => {
    let full: Corpus;
    beforeAll(() => {
      full = loadCorpus("full");
    }, 60_000);

    const partOpenings = (bookId) =>
      full
        .book(bookId)
        .sections.filter(
          ({ part }, index, all) => part && part !== all[index - 1]?.part
        )
        .map(({ id }) => Number(id.split(".")[1]));

    it("has the committed ids", () => {
      expect(() => checkIds(full)).not.toThrow();
    });

    it("divides words where the source does, read with no XML parser", () => {
      for (const { file, id } of SHELF) {
        const source = wordsOf(
          readSourceFile(file)
            .replace(/<sup[\s\S]*?<\/sup>|<a class="td[^>]*>[^<]*<\/a>/g, "")
            .replace(/<br ?\/>|<\/(?:p|td|h\d)>/g, " ")
            .replace(/<[^>]*>/g, "")
            .replaceAll("&amp;", "&")
        ).join(" ");
        let from = 0;
        for (const paragraph of paragraphsOf([full.book(id)])) {
          const words = ` ${wordsOf(paragraph.text).join(" ")} `;
          const at = source.indexOf(words, from);
          expect(at, paragraph.id).not.toBe(-1);
          from = at + words.length - 1;
        }
      }
    });

    it("lets no trailer, tag or footnote mark into the text", () => {
      const leak =
        /downloaded from the|Last modified:|[<>↩]|\p{Ll}[.,”]*\d+(\s|$)/u;
      expect(
        paragraphsOf(full.books).filter(({ text }) => leak.test(text))
      ).toEqual([]);
    });

    it("keeps the prayer book's thirteen footnotes", () => {
      const { footnotes } = full.book("prayers");
      expect(footnotes.map(({ number }) => number)).toEqual(
        Array.from({ length: 13 }, (_, index) => index + 1)
      );
      expect(footnotes[0].paragraphId).toBe("prayers.obligatory-3.12");
    });

    it("gives ids that can be typed", () => {
      const ids = full.books.flatMap((book) => book.sections).map((s) => s.id);
      expect(ids.filter((id) => /[^a-z0-9._-]/.test(id))).toEqual([]);
    });

    it("gives every section a title, a citation and some text", () => {
      const lacking = full.books
        .flatMap((book) => book.sections)
        .filter((s) => !(s.title && s.citation && s.paragraphs.length > 0));
      expect(lacking).toEqual([]);
    });

    it("closes every bracket in a section's title, subtitle and citation", () => {
      const unclosed = full.books
        .flatMap((book) => book.sections)
        .flatMap((s) => [s.title, s.subtitle ?? "", s.citation])
        .filter((name) => /[[\]()]/.test(name.replace(/\[.*?\]|\(.*?\)/g, "")));
      expect(unclosed).toEqual([]);
    });

    it("takes a row of asterisks for a divider", () => {
      const kinds = full.books
        .flatMap((book) => book.sections.flatMap((s) => s.paragraphs))
        .filter(({ text }) => /^[*\s]+$/.test(text))
        .map(({ kind }) => kind);
      expect(new Set(kinds)).toEqual(new Set(["divider"]));
    });

    it("makes each of the 225 prayers a section with its own author", () => {
      const { sections } = full.book("prayers");
      expect(countBy(sections, "author")).toEqual({
        [BAHAULLAH]: 106,
        [THE_BAB]: 30,
        [ABDUL_BAHA]: 89,
      });
      expect(countBy(sections, "part")).toMatchObject({
        Children: 14,
        Marriage: 4,
        "Obligatory Prayers": 3,
        "The Departed": 9,
        "The Fast": 8,
      });
      for (const { id, paragraphs } of sections) {
        expect(countBy(paragraphs, "kind").attribution, id).toBe(1);
      }
    });

    it("opens parts where the books do", () => {
      expect(partOpenings("some-answered-questions")).toEqual([
        1, 16, 36, 46, 74,
      ]);
      expect(partOpenings("paris-talks")).toEqual([1, 40, 54]);
      expect(partOpenings("god-passes-by")).toEqual([1, 6, 14, 22]);
      expect(partOpenings("days-remembrance")).toEqual([
        1, 6, 26, 29, 34, 40, 42,
      ]);
    });

    it.each([
      "days-remembrance.preface.1",
      "divine-plan.1.1",
      "paris-talks.56.1",
      "prayers-meditations.181.3",
      "prayers.naw-ruz-1.1",
      "prayers.the-fast-1.2",
      "selections-bab.bayan-1.3",
      "some-answered-questions.17.1",
      "tablets.9.1",
      "tablets.11.1",
      "tablets.14.1",
    ])("does not pass %s off as the Author's words", (id) => {
      expect(full.paragraph(id).kind).toBe("note");
    });

    it("names who wrote a section that is not the book's author's", () => {
      expect(full.section("administration.will").author).toBe(ABDUL_BAHA);
      expect(full.section("world-order.epigraph").author).toBe(BAHAULLAH);
      expect(full.section("aqdas.note-54").author).toBe(EDITORS);
      expect(
        countBy(full.book("messages").sections, "author")[
          ON_BEHALF_OF_THE_HOUSE
        ]
      ).toBe(156);
    });

    it.each([
      ["qayyumul-asma-57", "Qayyúmu’l-Asmá’, Chapter XCIV"],
      ["bayan-10", "Persian Bayán, V, 5"],
      ["kitab-i-asma-5", "Kitáb-i-Asmá’, XVII, 15"],
    ])("cites the Báb's %s by its printed place", (key, place) => {
      expect(full.section(`selections-bab.${key}`).citation).toBe(
        `Selections from the Writings of the Báb, ${place}`
      );
    });

    it("means by each starter id the same paragraph as the starter does", () => {
      const letters = (text) => text.toLowerCase().replace(/\P{L}/gu, "");
      for (const section of loadCorpus("starter").books.flatMap(
        (book) => book.sections
      )) {
        const { citation, paragraphs } = full.section(section.id);
        expect(section.citation).toBe(citation);
        expect(
          section.paragraphs.map(({ kind }) => kind),
          section.id
        ).toEqual(paragraphs.map(({ kind }) => kind));
        for (const [index, { id, text }] of paragraphs.entries()) {
          const [older, newer] = [section.paragraphs[index].text, text].map(
            letters
          );
          // The printings differ in spelling, by a few letters at most.
          expect(Math.abs(older.length - newer.length), id).toBeLessThan(9);
          expect(older.slice(-6), id).toBe(newer.slice(-6));
        }
      }
    });
  }
);
