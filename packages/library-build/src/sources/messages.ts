import type { ParagraphKind } from "@devotional/library";
import type { CorpusBook } from "../corpus";
import {
  assembleBook,
  type ParagraphDraft,
  type SectionDraft,
} from "./assemble";
import { HOUSE_OF_JUSTICE, ON_BEHALF_OF_THE_HOUSE } from "./authors";
import { bodyText, proveFidelity } from "./xhtml/fidelity";
import { parsePage, readLines } from "./xhtml/lines";

export const MESSAGES_FILE = "the-universal-house-of-justice-messages.txt";
const MESSAGE_COUNT = 502;

/** The publisher's index entry, and the message as printed. */
interface Message {
  addressee: string;
  date: string;
  id: string;
  paragraphs: Omit<ParagraphDraft, "kind">[];
  summary?: string;
}

const SECRETARIAT = "Department of the Secretariat";
const TRAILER = "This document has been downloaded from";
const MESSAGE_START = /^#\n/m;
/** The index's four lines, with the blank line that follows them. */
const INDEX_ENTRY = /^(\d{8}_\d{3})\n(.+)\n(.+)\n(.+)\n\n/;
const INDEX_AND_TRAILERS = new RegExp(
  `^#\\n(?:.+\\n){4}|^(?:${TRAILER}|Last modified:).*$`,
  "gm"
);
const PAGE_TITLE = /^(.+?) [–-] (.+)$/;
const SIGNATURE =
  /^(?:\[signed: .*\]|(?:The )?Universal House of Justice|Department of the Secretariat)$/i;
const RULE = /^[* ]+$/;
const WHOLLY_BRACKETED = /^\[[^\]]*\]$/;
const LETTERHEAD_LINES = 3;

function parseMessagesFile(file: string): Message[] {
  const messages = file
    .split(MESSAGE_START)
    .slice(1)
    .map((entry) => {
      const [index, id, date, addressee, summary] =
        INDEX_ENTRY.exec(entry) ?? [];
      const end = entry.indexOf(`\n${TRAILER}`);
      if (!(index && id && date && addressee) || end === -1) {
        throw new Error(
          `The message beginning “${entry.slice(0, 12)}” lacks its index entry or its trailer.`
        );
      }
      const lines = entry.slice(index.length, end).split("\n");
      const paragraphs = lines
        .map((line) => ({ text: line.trim() }))
        .filter(({ text }) => text !== "");
      return { id, date, addressee, summary, paragraphs };
    });
  proveFidelity(
    MESSAGES_FILE,
    file.replace(INDEX_AND_TRAILERS, ""),
    messages.flatMap(({ paragraphs }) => paragraphs)
  );
  return messages;
}

function parseMessagePage(file: string, xhtml: string): Message {
  const $ = parsePage(xhtml);
  const [, date, addressee] = PAGE_TITLE.exec($("title").text()) ?? [];
  if (!(date && addressee)) {
    throw new Error(`The title of ${file} does not give its date.`);
  }
  const lines = readLines($, { roles: [["p", "text"]] });
  const paragraphs = lines.map(({ anchor, text }) => ({ anchor, text }));
  proveFidelity(file, bodyText($, lines), paragraphs);
  return { id: file.replace(".xhtml", ""), date, addressee, paragraphs };
}

function kindOf(text: string, index: number): ParagraphKind {
  if (SIGNATURE.test(text)) {
    return index < LETTERHEAD_LINES ? "heading" : "attribution";
  }
  if (WHOLLY_BRACKETED.test(text)) {
    return "note";
  }
  return RULE.test(text) ? "divider" : "text";
}

function draftSection(message: Message): SectionDraft {
  const { addressee, date, id, paragraphs, summary } = message;
  const isOnBehalf = paragraphs.some(({ text }) => text === SECRETARIAT);
  return {
    key: id,
    part: id.slice(0, 4),
    title: date,
    subtitle: summary ? `${addressee} · ${summary}` : addressee,
    author: isOnBehalf ? ON_BEHALF_OF_THE_HOUSE : HOUSE_OF_JUSTICE,
    citation: `${isOnBehalf ? "Letter" : "Message"} of ${date}`,
    paragraphs: paragraphs.map((paragraph, index) => ({
      ...paragraph,
      kind: kindOf(paragraph.text, index),
    })),
  };
}

/** One book, newest first, from the messages file and the later messages' own pages. */
export function importMessages(
  file: string,
  pages: { file: string; xhtml: string }[]
): CorpusBook {
  const messages = [
    ...parseMessagesFile(file),
    ...pages.map((page) => parseMessagePage(page.file, page.xhtml)),
  ].sort((a, b) => (a.id < b.id ? 1 : -1));
  if (messages.length !== MESSAGE_COUNT) {
    throw new Error(
      `There are ${messages.length} messages, not ${MESSAGE_COUNT}.`
    );
  }
  return assembleBook(
    {
      id: "messages",
      title: "Messages of the Universal House of Justice",
      author: HOUSE_OF_JUSTICE,
    },
    messages.map(draftSection)
  );
}
