import type { ContentDatabase, SqlValue } from "@devotional/library";
import { openContentDatabase } from "@/lib/device/content/open-content";

let opening: Promise<ContentDatabase> | undefined;

/** A failure is not remembered, so "Try again" really tries again. */
function opened(): Promise<ContentDatabase> {
  opening ??= openContentDatabase().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/** The library, opened by the first query that needs it. */
export const content: ContentDatabase = {
  all: async <Row>(sql: string, params?: SqlValue[]) =>
    (await opened()).all<Row>(sql, params),
};
