import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus } from "../corpus";

export type BuildStep = (db: Database, corpus: Corpus) => void;
