import type { SectionName } from "../assemble";
import type { PrintedSection } from "../xhtml/facts";

const DROPPED_IN_KEYS = /[\p{M}‘’]/gu;
const KEY_GAPS = /[^a-z0-9]+/g;
const OUTER_HYPHENS = /^-|-$/g;
const LAST_COMMA = /,$/;
const WHOLLY_BRACKETED = /^(?:\[[^\]]*\]|\([^)]*\))$/;

export function slug(text: string) {
  return text
    .normalize("NFD")
    .replace(DROPPED_IN_KEYS, "")
    .toLowerCase()
    .replace(KEY_GAPS, "-")
    .replace(OUTER_HYPHENS, "");
}

function unbracketed(text: string) {
  return WHOLLY_BRACKETED.test(text) ? text.slice(1, -1) : text;
}

/** The printed head as it stands: first title on top, the other lines beneath. */
export function printedHead({ parts, subtitles, titles }: PrintedSection) {
  const [title = "", ...otherTitles] = titles.map(unbracketed);
  const beneath = [...otherTitles, ...subtitles.map(unbracketed)];
  return {
    title,
    subtitle:
      beneath.map((line) => line.replace(LAST_COMMA, "")).join(", ") || null,
    part: parts.join(": ") || null,
  };
}

/** A section known by its title, such as a preface or a Tablet. */
export function byTitle(book: string, section: PrintedSection): SectionName {
  const head = printedHead(section);
  return { ...head, key: slug(head.title), citation: `${book}, ${head.title}` };
}

/** A section known by its printed number, such as a chapter or a talk. */
export function byNumber(book: string, section: PrintedSection): SectionName {
  const head = printedHead(section);
  const number = section.number ?? "";
  return {
    ...head,
    key: number,
    title: head.title ? `${number}. ${head.title}` : number,
    citation: `${book}, ${number}`,
  };
}

/** The quotation that opens a book. */
export function epigraph(book: string, author: string): SectionName {
  return {
    key: "epigraph",
    title: "Epigraph",
    citation: `${book}, epigraph`,
    author,
  };
}
