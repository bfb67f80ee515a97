import type { ContentDatabase, SqlValue } from "@devotional/library";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import {
  installLibrary,
  isInstalled,
  LIBRARY_NAME,
  libraryFolder,
} from "./installed-library";

/** SQLite's words for a damaged file, which both platforms pass on. */
const DAMAGE = /malformed|not a database|corrupt/i;

async function connect() {
  const db = await openDatabaseAsync(
    LIBRARY_NAME,
    // A shared connection would still point at a file that has been replaced,
    // and finalizing full-text search's own statements crashes the app.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    libraryFolder().uri
  );
  await db.execAsync("pragma query_only = on");
  return db;
}

/** The damaged connection is left open, since other queries may still be using it. */
async function reinstall() {
  await installLibrary();
  return connect();
}

/** Opens the phone's copy of the library, replacing it from the bundle if it is missing, old or damaged. */
export async function openContentDatabase(): Promise<ContentDatabase> {
  const first = await (isInstalled() ? connect() : reinstall());
  let replacement: Promise<SQLiteDatabase> | undefined;

  function replace() {
    replacement ??= reinstall().catch((error: unknown) => {
      replacement = undefined;
      throw error;
    });
    return replacement;
  }

  return {
    async all<Row>(sql: string, params: SqlValue[] = []) {
      if (!replacement) {
        try {
          return await first.getAllAsync<Row>(sql, params);
        } catch (error) {
          if (!DAMAGE.test(String(error))) {
            throw error;
          }
        }
      }
      return (await replace()).getAllAsync<Row>(sql, params);
    },
  };
}
