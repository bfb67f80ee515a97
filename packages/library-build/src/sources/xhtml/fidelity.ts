import type { CheerioAPI } from "cheerio";
import { type Line, MARKS } from "./lines";
import { isParagraph } from "./sections";

const WHITESPACE = /\s+/g;
const CONTEXT = 40;

/** Throws unless the paragraphs hold every character of `source`, in order, and no other. */
export function proveFidelity(
  file: string,
  source: string,
  paragraphs: { text: string }[]
) {
  const [expected = "", actual = ""] = [
    source,
    paragraphs.map(({ text }) => text).join(""),
  ].map((text) => text.normalize("NFC").replace(WHITESPACE, ""));
  if (expected === actual) {
    return;
  }
  let at = 0;
  while (expected[at] === actual[at]) {
    at += 1;
  }
  const near = (text: string) =>
    text.slice(Math.max(0, at - CONTEXT), at + CONTEXT);
  throw new Error(
    `The import of ${file} departs from its source.\n  source:   ${near(expected)}\n  imported: ${near(actual)}`
  );
}

/**
 * The body's text, found by subtraction so that words outside any known line
 * still count: the page less its marks, heads, contents and back matter.
 * It takes the page apart, so call it last.
 */
export function bodyText($: CheerioAPI, lines: Line[]) {
  const last = $(lines.at(-1)?.element);
  last.parentsUntil("body").addBack().nextAll().remove();
  $(
    lines.filter(({ role }) => !isParagraph(role)).map((line) => line.element)
  ).empty();
  $(`nav, ${MARKS}`).remove();
  return $("body").text();
}
