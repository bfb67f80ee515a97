import type { Edition } from "@devotional/library";
import { type Corpus, type CorpusBook, createCorpus } from "../corpus";
import { SHELF } from "./books/shelf";
import { importMessages, MESSAGES_FILE } from "./messages";
import { CHECKSUMS, readSourceFile } from "./source-files";
import { importStarter } from "./starter";
import { importBook } from "./xhtml/import-book";

const MESSAGE_PAGE = /^\d{8}_\d{3}\.xhtml$/;

function importFull(): CorpusBook[] {
  const pages = Object.keys(CHECKSUMS)
    .filter((file) => MESSAGE_PAGE.test(file))
    .map((file) => ({ file, xhtml: readSourceFile(file) }));
  return [
    ...SHELF.map((facts) => importBook(facts, readSourceFile(facts.file))),
    importMessages(readSourceFile(MESSAGES_FILE), pages),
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
