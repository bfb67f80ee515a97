import { entryColumns } from "../journal/entry";
import {
  annotation,
  courseProgress,
  devotionLog,
  journalDraft,
  journalEntry,
  noteDraft,
  readingPosition,
} from "../schema";
import { selectSettings } from "../settings";
import type { Database, Storage } from "../storage";
import { type Backup, HEADER, type Records } from "./format";

export const selectRecords = async (db: Database): Promise<Records> => ({
  devotions: await db
    .select()
    .from(devotionLog)
    .orderBy(devotionLog.localDate, devotionLog.occasion),
  marks: await db
    .select()
    .from(annotation)
    .orderBy(annotation.paragraphId, annotation.kind),
  positions: await db
    .select()
    .from(readingPosition)
    .orderBy(readingPosition.bookId),
  lessons: await db
    .select()
    .from(courseProgress)
    .orderBy(courseProgress.courseId, courseProgress.lessonId),
  entries: await db
    .select(entryColumns)
    .from(journalEntry)
    .orderBy(journalEntry.localDate, journalEntry.createdAt, journalEntry.id),
  drafts: await db.select().from(journalDraft).orderBy(journalDraft.id),
  noteDrafts: await db.select().from(noteDraft).orderBy(noteDraft.paragraphId),
});

/** The text of a backup file. */
export async function createBackup(storage: Storage): Promise<string> {
  const backup = await storage.read(async (db): Promise<Backup> => {
    const { onboarded, lastBackupAt, ...settings } = await selectSettings(db);
    const createdAt = storage.now().toISOString();
    return { createdAt, settings, ...(await selectRecords(db)) };
  });
  // Indented, because mail programs break very long lines.
  return `${JSON.stringify({ ...HEADER, ...backup }, null, 1)}\n`;
}
