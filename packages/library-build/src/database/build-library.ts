import { type Edition, PASSAGES_QUERY } from "@devotional/library";
import { checkSources } from "../sources/source-files";
import { fingerprintInputs, isUpToDate, writeLibrary } from "./library-file";

/** Builds the library into `dir` if it is out of date, and says what happened. */
export async function buildLibrary(dir: string, edition: Edition) {
  if (edition === "full") {
    checkSources();
  }
  const inputs = fingerprintInputs(edition);
  if (isUpToDate(dir, edition, inputs)) {
    return `The ${edition} library is up to date.`;
  }
  // Loaded late, so that the usual run, with nothing to do, is quick.
  const [{ loadCorpus }, { checkIds }, { buildDatabase }, { STEPS }] =
    await Promise.all([
      import("../sources/load-corpus"),
      import("../sources/id-digest"),
      import("./build-database"),
      import("../steps"),
    ]);
  const corpus = loadCorpus(edition);
  checkIds(corpus);
  const { db, toBytes } = await buildDatabase(corpus, STEPS);
  db.exec("vacuum");
  const bytes = toBytes();
  const passages = String(db.selectValue(PASSAGES_QUERY));
  db.close();
  writeLibrary(dir, { bytes, edition, inputs, passages });
  const megabytes = (bytes.length / 1e6).toFixed(1);
  return `Built the ${edition} library: ${corpus.books.length} books, ${megabytes} MB.`;
}
