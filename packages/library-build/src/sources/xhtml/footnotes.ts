import type { Footnote } from "@devotional/library";
import type { CheerioAPI } from "cheerio";
import type { CorpusParagraph } from "../../corpus";

const LEMMA_WORDS = 3;
const QUOTATION_MARKS = /[“”\u2060]/g;
const CLOSING_PUNCTUATION = /[.,]$/;
const SPACES = /\s+/;

const lemmaOf = (before: string) =>
  before
    .replace(QUOTATION_MARKS, "")
    .replace(CLOSING_PUNCTUATION, "")
    .split(SPACES)
    .slice(-LEMMA_WORDS)
    .join(" ");

/** Follows each footnote mark to its note in the back matter. */
export function importFootnotes(
  $: CheerioAPI,
  paragraphs: CorpusParagraph[]
): Footnote[] {
  return $("sup > a")
    .toArray()
    .map((link) => {
      const mark = $(link).parent();
      const anchor = mark.closest("p").find("a.sf").attr("id");
      const paragraph = paragraphs.find((p) => p.anchor === anchor);
      const text = $(`a[id="${link.attribs.href?.slice(1)}"]`)
        .parent()
        .text()
        .trim();
      if (!(paragraph && text)) {
        throw new Error(
          `Footnote ${mark.text()} lacks its paragraph or its text.`
        );
      }
      const siblings = mark.parent().contents();
      const before = siblings.slice(0, siblings.index(mark)).text();
      return {
        paragraphId: paragraph.id,
        number: Number(mark.text()),
        lemma: lemmaOf(before).normalize("NFC"),
        text: text.normalize("NFC"),
      };
    });
}
