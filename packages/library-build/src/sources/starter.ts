import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { ParagraphKind } from "@devotional/library";
import { z } from "zod";
import type { CorpusBook } from "../corpus";
import { assembleBook, type ParagraphDraft } from "./assemble";
import {
  GLEANINGS_NAME,
  HIDDEN_WORDS_NAME,
  LABELLED_MEDITATIONS,
  MEDITATIONS_NAME,
  nameHiddenWord,
} from "./books/starter-books";
import { LEFT_OUT_OF_STARTER, reparagraph } from "./starter-repairs";

const PRAYERS_WITH_RUBRICS = [167, 182, 183];
const RUBRIC = /^(?:\(If |Whoso wisheth)|(?:say|verses):$/;

const BREAKS = /(?:<br \/>|<\/?p>|<\/?blockquote>)+/;
const WRAPPING_QUOTES = /^"|"$/g;
const DOUBLED_QUOTES = /""(.*?)""/g;
const INVOCATION = /^(O [A-Z ,'-]+!|ALAS! ALAS! [A-Z ,'-]+!) /;
const SPACES = /\s+/g;
const OPENING_DOUBLE = /(?<=^|[\s(])"|(?<=—)"(?=\p{L})/gu;

function readRows<Row>(name: string, row: z.ZodType<Row>): Row[] {
  const file = createRequire(import.meta.url).resolve(
    `bahaiwritings/data/writings/${name}.json`
  );
  return z
    .object({ data: z.array(row) })
    .parse(JSON.parse(readFileSync(file, "utf8"))).data;
}

function splitParagraphs(html: string) {
  return html
    .split(BREAKS)
    .map((text) =>
      text
        .replace(SPACES, " ")
        .trim()
        .replace(DOUBLED_QUOTES, ' "$1"')
        .replace(OPENING_DOUBLE, "“")
        .replaceAll('"', "”")
        .replaceAll("'", "’")
    )
    .filter((text) => text !== "");
}

const asText = (text: string): ParagraphDraft => ({ kind: "text", text });

function hiddenWords() {
  const row = z.tuple(
    [z.string(), z.number(), z.string(), z.string()],
    z.unknown()
  );
  return assembleBook(
    HIDDEN_WORDS_NAME,
    readRows("Hidden Words", row).map(([language, number, , html]) => ({
      ...nameHiddenWord(language, number),
      paragraphs: splitParagraphs(html.trim().replace(WRAPPING_QUOTES, "")).map(
        (text) => asText(text.replace(INVOCATION, "$1\n"))
      ),
    }))
  );
}

function gleanings() {
  const row = z.tuple([z.number(), z.string()]);
  return assembleBook(
    GLEANINGS_NAME,
    readRows("gleanings", row).map(([number, html]) => ({
      ...GLEANINGS_NAME.nameSection(number),
      paragraphs: reparagraph(`gleanings.${number}`, splitParagraphs(html)).map(
        asText
      ),
    }))
  );
}

function meditationKind(
  number: number,
  text: string,
  isLast: boolean
): ParagraphKind {
  if (isLast && LABELLED_MEDITATIONS.includes(number)) {
    return "note";
  }
  if (PRAYERS_WITH_RUBRICS.includes(number) && RUBRIC.test(text)) {
    return "rubric";
  }
  return text.includes("\n") ? "verse" : "text";
}

function meditations() {
  const row = z.tuple([z.number(), z.string(), z.string(), z.string()]);
  return assembleBook(
    MEDITATIONS_NAME,
    readRows("pm", row).map(([number, , , html]) => ({
      ...MEDITATIONS_NAME.nameSection(number),
      paragraphs: reparagraph(
        `prayers-meditations.${number}`,
        splitParagraphs(html)
      ).map((text, index, all) => ({
        text,
        kind: meditationKind(number, text, index === all.length - 1),
      })),
    }))
  );
}

/** The three books of the `bahaiwritings` package, which follows older printings. */
export function importStarter(): CorpusBook[] {
  return [hiddenWords(), gleanings(), meditations()].map((book) => ({
    ...book,
    sections: book.sections.filter(
      ({ id }) => !LEFT_OUT_OF_STARTER.includes(id)
    ),
  }));
}
