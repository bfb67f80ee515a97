import type { DevotionLog } from "../devotions";
import { type Entry, putEntries } from "../journal/entry";
import { putRows } from "../put-rows";
import { annotation, devotionLog } from "../schema";
import type { Storage } from "../storage";

type Mark = typeof annotation.$inferSelect;

export function aDevotionLog(given: Partial<DevotionLog> = {}): DevotionLog {
  const { localDate = "2027-01-05", occasion = "morning" } = given;
  return {
    id: `log-${localDate}-${occasion}`,
    localDate,
    occasion,
    utcOffsetMinutes: 0,
    completedAt: `${localDate}T${occasion === "morning" ? "06" : "20"}:12:00.000Z`,
    texts: null,
    version: null,
    ...given,
  };
}

export function aMark(given: Partial<Mark> = {}): Mark {
  const { paragraphId = "gleanings.5.2", kind = "highlight" } = given;
  return {
    id: `${kind}-${paragraphId}`,
    paragraphId,
    kind,
    colour: kind === "highlight" ? "yellow" : null,
    noteText: kind === "note" ? "Read this again in spring." : null,
    citation: "Gleanings, V",
    openingWords: "A stand-in for the opening words",
    createdAt: "2027-01-05T07:00:00.000Z",
    updatedAt: "2027-01-05T07:00:00.000Z",
    version: null,
    otherVersions: [],
    ...given,
  };
}

export function anEntry(given: Partial<Entry> = {}): Entry {
  const { localDate = "2027-01-05" } = given;
  return {
    id: `entry-${localDate}`,
    localDate,
    questionDayIndex: null,
    createdAt: `${localDate}T21:00:00.000Z`,
    updatedAt: `${localDate}T21:00:00.000Z`,
    body: "Walked by the river before work.",
    passageReference: null,
    version: null,
    otherVersionOf: null,
    ...given,
  };
}

/** Stores any number of rows in one transaction. */
export const seed = (
  storage: Storage,
  {
    logs = [],
    marks = [],
    entries = [],
  }: { logs?: DevotionLog[]; marks?: Mark[]; entries?: Entry[] }
): Promise<void> =>
  storage.write(async (db) => {
    await putRows(db, devotionLog, logs);
    await putRows(db, annotation, marks);
    await putEntries(db, entries);
  });
