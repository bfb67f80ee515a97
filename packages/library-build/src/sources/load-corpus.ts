import type { Edition } from "@devotional/library";
import { type Corpus, type CorpusBook, createCorpus } from "../corpus";
import { SHELF } from "./books/shelf";
import { importMessages, MESSAGES_FILE } from "./messages";
import { CHECKSUMS, findSourcesDir, readSourceFile } from "./source-files";
import { importStarter } from "./starter";
import { importBook } from "./xhtml/import-book";

const MESSAGE_PAGE = /^\d{8}_\d{3}\.xhtml$/;

function importFull(): CorpusBook[] {
  const dir = findSourcesDir();
  if (!dir) {
    throw new Error(
      "The full edition's sources are not here. Run `npm run library:fetch`."
    );
  }
  const pages = Object.keys(CHECKSUMS)
    .filter((file) => MESSAGE_PAGE.test(file))
    .map((file) => ({ file, xhtml: readSourceFile(dir, file) }));
  return [
    ...SHELF.map((facts) => importBook(facts, readSourceFile(dir, facts.file))),
    importMessages(readSourceFile(dir, MESSAGES_FILE), pages),
  ];
}

const loaded: Partial<Record<Edition, Corpus>> = {};

/** Imports an edition, once a process. */
export function loadCorpus(edition: Edition): Corpus {
  loaded[edition] ??= createCorpus(
    edition,
    edition === "full" ? importFull() : importStarter()
  );
  return loaded[edition];
}
