import type { Corpus, CorpusBook } from "../corpus";
import committed from "./id-digests.json";
import { sha256 } from "./source-files";

const DIGEST_LENGTH = 16;
const OPENING_LETTERS = 16;
const NOT_LETTERS = /\P{L}/gu;

/** Ties each id to the publisher's anchor or, where there is none, to its opening letters. */
function digestIds(book: CorpusBook) {
  const lines = book.sections
    .flatMap((section) => section.paragraphs)
    .map(
      ({ anchor, id, text }) =>
        `${id} ${anchor ?? text.replace(NOT_LETTERS, "").slice(0, OPENING_LETTERS)}`
    );
  return sha256(lines.join("\n")).slice(0, DIGEST_LENGTH);
}

/** Users' marks hang on paragraph ids, so no build may move one unnoticed. */
export function checkIds({ books, edition }: Corpus) {
  const digests: Record<string, string> = committed[edition];
  const shifted = books
    .map((book) => ({ id: book.id, digest: digestIds(book) }))
    .filter(({ id, digest }) => digest !== digests[id]);
  if (shifted.length > 0) {
    throw new Error(
      [
        `Paragraph ids have shifted in the ${edition} edition, which would move users' marks.`,
        "If these books are new or only grew at the end, record them in id-digests.json:",
        ...shifted.map(({ id, digest }) => `  "${id}": "${digest}",`),
      ].join("\n")
    );
  }
}
