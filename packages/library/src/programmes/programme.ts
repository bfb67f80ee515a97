import type { ContentDatabase } from "../content-database";

/** Where a statement in the app's own words can be checked. */
export interface Source {
  citation: string;
  /** Null when the text is only in the full library. */
  paragraphId: string | null;
}

export interface ProgrammeReading {
  author: string;
  citation: string;
  /** Null when the text is only in the full library. */
  start: { openingWords: string; paragraphId: string } | null;
  /** The app's own label, such as "Tablet of Visitation". */
  title: string;
}

export interface Programme {
  /** A whole sentence; null where no hour is customary. */
  customaryTime: string | null;
  /** Paragraphs in the app's own words. */
  history: string[];
  readings: ProgrammeReading[];
  reflection: string;
  sources: Source[];
}

/** A programme is only ever read whole, so it is stored as one JSON value. */
export const PROGRAMMES_SCHEMA = `
create table programme (holy_day_id text primary key, json text not null);
`;

export async function readProgramme(
  db: ContentDatabase,
  holyDayId: string
): Promise<Programme> {
  const [row] = await db.all<{ json: string }>(
    "select json from programme where holy_day_id = ?",
    [holyDayId]
  );
  if (!row) {
    throw new Error(`The library has no programme for "${holyDayId}".`);
  }
  return JSON.parse(row.json);
}
