import type { ContentDatabase, Edition } from "@devotional/library";
import { buildDatabase } from "../database/build-database";
import { loadCorpus } from "../sources/load-corpus";
import { findSourcesDir } from "../sources/source-files";
import { STEPS } from "../steps";

/** For `describe.skipIf(!hasFullSources)`. */
export const hasFullSources = findSourcesDir() !== null;

/** An edition built in memory: its texts, and the tables of the given steps. */
export async function buildContent(
  edition: Edition,
  steps = STEPS
): Promise<ContentDatabase> {
  const { db } = await buildDatabase(loadCorpus(edition), steps);
  return {
    all: async <Row>(
      sql: string,
      params: Parameters<ContentDatabase["all"]>[1] = []
    ) =>
      db
        .selectObjects(sql, params.length > 0 ? params : undefined)
        .map((row) => ({ ...row }) as Row),
  };
}
