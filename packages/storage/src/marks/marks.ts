import {
  and,
  desc,
  eq,
  gt,
  lt,
  type SQL,
  type SQLWrapper,
  sql,
} from "drizzle-orm";
import { recordDeletion, recordEdit } from "../history";
import { problemWith, storable } from "../journal/entry";
import { annotation, noteDraft } from "../schema";
import type { Database, Storage } from "../storage";
import { BACKED_UP } from "../tables";
import { MAX_ENTRY_LENGTH } from "../vocabulary";
import { latestFirst } from "../wrong-clock";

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
  | { kind: "note"; noteText: string }
  | { kind: "bookmark" };

/** Everything that the user has put on one paragraph. */
export interface ParagraphMarks {
  colour?: MarkColour;
  /** A note that is being written or changed. */
  draft?: string;
  isBookmarked?: boolean;
  note?: string;
}

/** Why a note cannot be saved, in words for its writer. */
export function noteProblem(text: string): string | null {
  const problem = problemWith(text);
  if (problem === "too-long") {
    return `A note can hold ${MAX_ENTRY_LENGTH.toLocaleString("en-GB")} characters. Shorten it to save it.`;
  }
  return problem && "Write something first.";
}

type MarkKey = Pick<Mark, "paragraphId" | "kind">;

const isMark = ({ paragraphId, kind }: MarkKey) =>
  and(eq(annotation.paragraphId, paragraphId), eq(annotation.kind, kind));
const isDraftOn = (paragraphId: string) =>
  eq(noteDraft.paragraphId, paragraphId);

async function discardNoteDraft(
  db: Database,
  storage: Storage,
  paragraphId: string
) {
  const rows = await db
    .delete(noteDraft)
    .where(isDraftOn(paragraphId))
    .returning();
  await recordDeletion(db, storage, {
    list: "noteDrafts",
    key: { paragraphId },
    rows,
  });
}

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
  await storage.write(async (db) => {
    const mark = await db.select().from(annotation).where(isMark(key)).get();
    const [draft] = isNote
      ? await db.delete(noteDraft).where(isDraftOn(paragraphId)).returning()
      : [];
    if (isNote && !draft && noteText === mark?.noteText) {
      return;
    }
    const now = storage.now().toISOString();
    const set = {
      ...content,
      noteText,
      citation,
      openingWords,
      updatedAt: now,
      otherVersions: [mark, draft].flatMap((row) => row?.otherVersions ?? []),
      version: await recordEdit(db, storage, {
        list: "marks",
        key,
        replaces: [mark, draft],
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
  storage.write(async (db) => {
    const rows = await db.delete(annotation).where(isMark(key)).returning();
    await recordDeletion(db, storage, { list: "marks", key, rows });
    if (key.kind === "note") {
      await discardNoteDraft(db, storage, key.paragraphId);
    }
  });

/** Keeps a note in progress, of any length; null discards it. */
export const saveNoteDraft = (
  storage: Storage,
  { paragraphId, body }: { paragraphId: string; body: string | null }
): Promise<void> =>
  storage.write(async (db) => {
    if (body === null) {
      return discardNoteDraft(db, storage, paragraphId);
    }
    const note = isMark({ paragraphId, kind: "note" });
    const set = {
      body: storable(body),
      updatedAt: storage.now().toISOString(),
      version: await recordEdit(db, storage, {
        list: "noteDrafts",
        key: { paragraphId },
        begunFrom: await db.select().from(annotation).where(note).get(),
        replaces: await db
          .select()
          .from(noteDraft)
          .where(isDraftOn(paragraphId)),
        isText: true,
      }),
    };
    await db
      .insert(noteDraft)
      .values({ paragraphId, ...set })
      .onConflictDoUpdate({ target: noteDraft.paragraphId, set });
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

// "/" follows "." in ASCII, so a section's paragraphs are one range of the index.
const isInSection = (paragraphId: SQLWrapper, sectionId: string) =>
  and(gt(paragraphId, `${sectionId}.`), lt(paragraphId, `${sectionId}/`));

/** A section's marks by paragraph id, at a cost that ignores the marks elsewhere. */
export const readSectionMarks = (
  storage: Storage,
  sectionId: string
): Promise<Record<string, ParagraphMarks>> =>
  storage.read(async (db) => {
    const { paragraphId, kind, colour, noteText } = annotation;
    const marks = await db
      .select({ paragraphId, kind, colour, noteText })
      .from(annotation)
      .where(isInSection(paragraphId, sectionId));
    const drafts = await db
      .select()
      .from(noteDraft)
      .where(isInSection(noteDraft.paragraphId, sectionId));

    const byParagraph: Record<string, ParagraphMarks> = {};
    const add = (id: string, more: ParagraphMarks) => {
      byParagraph[id] = { ...byParagraph[id], ...more };
    };
    for (const mark of marks) {
      add(mark.paragraphId, {
        ...(mark.colour && { colour: mark.colour }),
        ...(mark.noteText && { note: mark.noteText }),
        ...(mark.kind === "bookmark" && { isBookmarked: true }),
      });
    }
    for (const draft of drafts) {
      add(draft.paragraphId, { draft: draft.body });
    }
    return byParagraph;
  });

/** One page of the marks of a kind, the most recently changed first. */
export const listMarks = (
  storage: Storage,
  { kind, limit, offset }: { kind: MarkKind; limit: number; offset: number }
): Promise<Mark[]> =>
  storage.read((db) =>
    db
      .select()
      .from(annotation)
      .where(eq(annotation.kind, kind))
      .orderBy(
        ...latestFirst(annotation.updatedAt, storage.now()),
        desc(sql`rowid`)
      )
      .limit(limit)
      .offset(offset)
  );
