import type { CheerioAPI } from "cheerio";
import type { CorpusBook } from "../../corpus";
import { assembleBook, type ParagraphDraft } from "../assemble";
import type { BookFacts, HeadRole } from "./facts";
import { bodyText, proveFidelity } from "./fidelity";
import { importFootnotes } from "./footnotes";
import { parsePage, readLines } from "./lines";
import { type Cue, gatherSections } from "./sections";

/** Sets each contents entry before the line that it points at, as if printed there. */
function withOutline($: CheerioAPI, facts: BookFacts, lines: Cue[]): Cue[] {
  if (!facts.outline) {
    return lines;
  }
  const entries = (selector: string, role: HeadRole) =>
    $(selector)
      .toArray()
      .map((link) => ({ role, target: $(link).attr("href"), link: $(link) }));
  const heads = [
    ...entries(facts.outline.parts, "part"),
    ...entries(facts.outline.sections, "title"),
  ];
  return lines.flatMap((line) => [
    ...heads
      .filter(({ target }) => target === `#${line.anchor}`)
      .map(({ role, link }) => ({ ...line, role, text: link.text() })),
    line,
  ]);
}

function liftTrailingNote(paragraph: ParagraphDraft, pattern?: RegExp) {
  const note = pattern?.exec(paragraph.text);
  if (!note) {
    return [paragraph];
  }
  return [
    { ...paragraph, text: paragraph.text.slice(0, note.index).trimEnd() },
    { kind: "note", text: note[0] } satisfies ParagraphDraft,
  ];
}

export function importBook(facts: BookFacts, xhtml: string): CorpusBook {
  const $ = parsePage(xhtml);
  const lines = readLines($, facts);
  const printed = gatherSections(withOutline($, facts, lines));
  if (printed.length !== facts.sectionCount) {
    throw new Error(
      `${facts.file} has ${printed.length} sections, not ${facts.sectionCount}.`
    );
  }
  const drafts = printed.map((section, index) => ({
    ...facts.name(section, {
      inBook: index + 1,
      inPart:
        index + 1 - printed.findIndex(({ parts }) => parts === section.parts),
    }),
    paragraphs: section.paragraphs.flatMap((paragraph) =>
      liftTrailingNote(paragraph, facts.trailingNote)
    ),
  }));
  const book = assembleBook(facts, drafts);
  const paragraphs = book.sections.flatMap((section) => section.paragraphs);
  const footnotes = facts.keepsFootnotes ? importFootnotes($, paragraphs) : [];
  proveFidelity(facts.file, bodyText($, lines), paragraphs);
  return { ...book, footnotes };
}
