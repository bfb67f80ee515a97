import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus } from "./corpus";
import { writeCities } from "./places/write-cities";
import { writeQuestions } from "./questions/write-questions";
import { writeSearchIndex } from "./search/write-search-index";

export type BuildStep = (db: Database, corpus: Corpus) => void;

/** Run in order, in one transaction, after the texts are written. */
export const STEPS: BuildStep[] = [
  writeCities,
  writeSearchIndex,
  writeQuestions,
];
