import type { SQL } from "drizzle-orm";
import { recordDeletion, recordEdit } from "../history";
import { problemWith, storable } from "../journal/entry";
import { annotation, noteDraft, type OtherVersion } from "../schema";
import type { Database, Storage } from "../storage";
import { BACKED_UP } from "../tables";
import { MAX_ENTRY_LENGTH } from "../vocabulary";
import { isDraftOn, isMark, type MarkKey } from "./keys";
import { deleteNoteDraft, noteDraftQueue } from "./note-drafts";

export type Mark = typeof annotation.$inferSelect;
export type MarkKind = Mark["kind"];
export type MarkColour = NonNullable<Mark["colour"]>;

/** A paragraph, with what keeps its marks readable if it leaves the library. */
export type MarkTarget = Pick<
  Mark,
  "paragraphId" | "citation" | "openingWords"
>;

export type MarkContent =
  | { kind: "highlight"; colour: MarkColour }
  | {
      kind: "note";
      noteText: string;
      /** Whether the present note and its draft stay, as other versions. */
      keepsPresent?: boolean;
    }
  | { kind: "bookmark" };

/** Why a note cannot be saved, in words for its writer. */
export function noteProblem(text: string): string | null {
  const problem = problemWith(text);
  if (problem === "too-long") {
    return `A note can hold ${MAX_ENTRY_LENGTH.toLocaleString("en-GB")} characters. Shorten it to save it.`;
  }
  return problem && "Write something first.";
}

/** A write to a note ends its draft, which may still be waiting for the disk. */
const writeMark = (
  storage: Storage,
  { paragraphId, kind }: MarkKey,
  work: (db: Database) => Promise<void>
) =>
  kind === "note"
    ? noteDraftQueue(storage).end(paragraphId, work)
    : storage.write(work);

/** A note or draft as an other version; none if it is blank. */
const wordingOf = (
  row?: Omit<OtherVersion, "text">,
  text?: string | null
): OtherVersion[] =>
  row && text?.trim()
    ? [{ text, updatedAt: row.updatedAt, version: row.version }]
    : [];

/** Adds the mark, or changes the paragraph's mark of that kind. A saved note replaces its draft. */
export async function saveMark(
  storage: Storage,
  { paragraphId, citation, openingWords }: MarkTarget,
  content: MarkContent
): Promise<void> {
  const isNote = content.kind === "note";
  const problem = isNote && noteProblem(content.noteText);
  if (problem) {
    throw new RangeError(problem);
  }
  const key = { paragraphId, kind: content.kind };
  const noteText = isNote ? storable(content.noteText) : null;
  await writeMark(storage, key, async (db) => {
    const mark = await db.select().from(annotation).where(isMark(key)).get();
    const [draft] = isNote
      ? await db.delete(noteDraft).where(isDraftOn(paragraphId)).returning()
      : [];
    if (isNote && !draft && noteText === mark?.noteText) {
      return;
    }
    const others = [mark, draft].flatMap((row) => row?.otherVersions ?? []);
    if (isNote && content.keepsPresent) {
      others.unshift(
        ...wordingOf(mark, mark?.noteText),
        ...wordingOf(draft, draft?.body)
      );
    }
    const now = storage.now().toISOString();
    const set = {
      kind: content.kind,
      colour: content.kind === "highlight" ? content.colour : null,
      noteText,
      citation,
      openingWords,
      updatedAt: now,
      otherVersions: others.filter(({ text }) => text !== noteText),
      version: await recordEdit(db, storage, {
        list: "marks",
        key,
        replaces: [
          mark,
          draft,
          ...others.filter(({ text }) => text === noteText),
        ],
        isText: isNote,
      }),
    };
    await db
      .insert(annotation)
      .values({ ...set, id: storage.newId(), paragraphId, createdAt: now })
      .onConflictDoUpdate({
        target: [annotation.paragraphId, annotation.kind],
        set,
      });
  });
}

/** A note's draft and other versions go with it. */
export const removeMark = (storage: Storage, key: MarkKey): Promise<void> =>
  writeMark(storage, key, async (db) => {
    const rows = await db.delete(annotation).where(isMark(key)).returning();
    await recordDeletion(db, storage, { list: "marks", key, rows });
    if (key.kind === "note") {
      await deleteNoteDraft(db, storage, key.paragraphId);
    }
  });

/** Removes one of the wordings that a restore kept beside a note or its draft. */
export const removeOtherVersion = (
  storage: Storage,
  { paragraphId, text }: { paragraphId: string; text: string }
): Promise<void> =>
  storage.write(async (db) => {
    const key = { paragraphId, kind: "note" } as const;
    async function removeFrom(list: "marks" | "noteDrafts", where?: SQL) {
      const { table } = BACKED_UP[list];
      const row = await db
        .select({ all: table.otherVersions })
        .from(table)
        .where(where)
        .get();
      const all = row?.all ?? [];
      const rows = all.filter((other) => other.text === text);
      const otherVersions = all.filter((other) => other.text !== text);
      await db.update(table).set({ otherVersions }).where(where);
      await recordDeletion(db, storage, { list, key, rows });
    }
    await removeFrom("marks", isMark(key));
    await removeFrom("noteDrafts", isDraftOn(paragraphId));
  });
