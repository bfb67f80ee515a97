import type { ContentDatabase } from "../content-database";
import type { CitedText } from "../references";

/** Where a statement in the app's own words can be checked. */
export interface Source {
  citation: string;
  /** Null when the text is only in the full library. */
  paragraphId: string | null;
}

export interface ProgrammeReading extends CitedText {
  /** The app's own label, such as "Tablet of Visitation". */
  title: string;
}

export interface Programme {
  /** Paragraphs in the app's own words. */
  history: string[];
  readings: ProgrammeReading[];
  reflection: string;
  sources: Source[];
}

/** A programme is only ever read whole, so it is stored as one JSON value. */
export const PROGRAMMES_SCHEMA = `
create table programme (id text primary key, json text not null);
`;

export const feastIdOf = (month: number) => `feast-${month}` as const;

async function readStored<Value>(
  db: ContentDatabase,
  id: string
): Promise<Value> {
  const [row] = await db.all<{ json: string }>(
    "select json from programme where id = ?",
    [id]
  );
  if (!row) {
    throw new Error(`The library has no programme for "${id}".`);
  }
  return JSON.parse(row.json);
}

export const readProgramme = (db: ContentDatabase, holyDayId: string) =>
  readStored<Programme>(db, holyDayId);

/** Readings on the name of a month, 1 to 19, and last a prayer for gatherings. */
export const readFeastReadings = (db: ContentDatabase, month: number) =>
  readStored<ProgrammeReading[]>(db, feastIdOf(month));
