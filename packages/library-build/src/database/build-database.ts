import sqlite3InitModule from "@sqlite.org/sqlite-wasm";
import type { Corpus } from "../corpus";
import type { BuildStep } from "./build-step";
import { writeTexts } from "./write-texts";

/** The content database in memory, and a way to get its file. */
export async function buildDatabase(corpus: Corpus, steps: BuildStep[]) {
  const sqlite = await sqlite3InitModule();
  const db = new sqlite.oo1.DB();
  db.transaction(() => {
    for (const step of [writeTexts, ...steps]) {
      step(db, corpus);
    }
  });
  return { db, toBytes: () => sqlite.capi.sqlite3_js_db_export(db) };
}
