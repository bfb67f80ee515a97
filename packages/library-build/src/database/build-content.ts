import type { ContentDatabase, Edition } from "@devotional/library";
import { loadCorpus } from "../sources/load-corpus";
import { STEPS } from "../steps";
import { buildDatabase } from "./build-database";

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
