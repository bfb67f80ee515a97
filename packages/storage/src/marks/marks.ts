import { and, desc, eq, gt, lt, type SQLWrapper, sql } from "drizzle-orm";
import { problemWith, storable } from "../journal/entry";
import { annotation, noteDraft } from "../schema";
import type { Storage } from "../storage";
import { MAX_ENTRY_LENGTH } from "../vocabulary";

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

/** Adds the mark, or changes the paragraph's mark of that kind. A saved note replaces its draft. */
export async function saveMark(
  storage: Storage,
  { paragraphId, citation, openingWords }: MarkTarget,
  content: MarkContent
): Promise<void> {
  const problem = content.kind === "note" && noteProblem(content.noteText);
  if (problem) {
    throw new RangeError(problem);
  }
  const now = storage.now().toISOString();
  const set = {
    ...content,
    ...(content.kind === "note" && { noteText: storable(content.noteText) }),
    citation,
    openingWords,
    updatedAt: now,
  };
  await storage.write(async (db) => {
    await db
      .insert(annotation)
      .values({ ...set, id: storage.newId(), paragraphId, createdAt: now })
      .onConflictDoUpdate({
        target: [annotation.paragraphId, annotation.kind],
        set,
      });
    if (content.kind === "note") {
      await db.delete(noteDraft).where(eq(noteDraft.paragraphId, paragraphId));
    }
  });
}

export const removeMark = (
  storage: Storage,
  { paragraphId, kind }: Pick<Mark, "paragraphId" | "kind">
): Promise<void> =>
  storage.write(async (db) => {
    await db
      .delete(annotation)
      .where(
        and(eq(annotation.paragraphId, paragraphId), eq(annotation.kind, kind))
      );
    if (kind === "note") {
      await db.delete(noteDraft).where(eq(noteDraft.paragraphId, paragraphId));
    }
  });

/** Keeps a note in progress, of any length; null discards it. */
export async function saveNoteDraft(
  storage: Storage,
  { paragraphId, body }: { paragraphId: string; body: string | null }
): Promise<void> {
  await storage.write((db) =>
    body === null
      ? db.delete(noteDraft).where(eq(noteDraft.paragraphId, paragraphId))
      : db
          .insert(noteDraft)
          .values({ paragraphId, body: storable(body) })
          .onConflictDoUpdate({
            target: noteDraft.paragraphId,
            set: { body: storable(body) },
          })
  );
}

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
      .orderBy(desc(annotation.updatedAt), desc(sql`rowid`))
      .limit(limit)
      .offset(offset)
  );
