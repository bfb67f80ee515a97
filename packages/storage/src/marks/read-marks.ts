import {
  and,
  desc,
  eq,
  gt,
  inArray,
  lt,
  or,
  type SQLWrapper,
  sql,
} from "drizzle-orm";
import { annotation, noteDraft, type OtherVersion } from "../schema";
import type { Storage } from "../storage";
import { latestFirst } from "../wrong-clock";
import type { Mark, MarkColour, MarkKind } from "./marks";
import { noteDraftQueue } from "./note-drafts";

/** Everything that the user has put on one paragraph. */
export interface ParagraphMarks {
  colour?: MarkColour;
  /** A note that is being written or changed. */
  draft?: string;
  isBookmarked?: boolean;
  note?: string;
  /** Wordings of the note or its draft that a restore found on both sides. */
  otherVersions?: OtherVersion[];
}

export type NoteDraft = Pick<
  typeof noteDraft.$inferSelect,
  "paragraphId" | "body" | "otherVersions"
>;

// "/" follows "." in ASCII, so a section's paragraphs are one range of the index.
const isInSection = (paragraphId: SQLWrapper, sectionId: string) =>
  and(gt(paragraphId, `${sectionId}.`), lt(paragraphId, `${sectionId}/`));

const recentFirst = (storage: Storage) => [
  ...latestFirst(annotation.updatedAt, storage.now()),
  desc(sql`rowid`),
];

/** Every note in progress, the latest first, with any that the disk has refused. */
export async function listNoteDrafts(storage: Storage): Promise<NoteDraft[]> {
  const { retry, unsaved } = noteDraftQueue(storage);
  await retry();
  const stored = await storage.read((db) =>
    db
      .select()
      .from(noteDraft)
      .orderBy(...latestFirst(noteDraft.updatedAt, storage.now()))
  );
  const held = [...unsaved.values()].flatMap(({ id, body }) => {
    const { otherVersions = [] } =
      stored.find(({ paragraphId }) => paragraphId === id) ?? {};
    return body === null ? [] : { paragraphId: id, body, otherVersions };
  });
  return [
    ...held,
    ...stored.filter(({ paragraphId }) => !unsaved.has(paragraphId)),
  ];
}

/** A section's marks by paragraph id, at a cost that ignores the marks elsewhere. */
export async function readSectionMarks(
  storage: Storage,
  sectionId: string
): Promise<Record<string, ParagraphMarks>> {
  const [drafts, marks] = await Promise.all([
    listNoteDrafts(storage),
    storage.read((db) =>
      db
        .select()
        .from(annotation)
        .where(isInSection(annotation.paragraphId, sectionId))
    ),
  ]);

  const byParagraph: Record<string, ParagraphMarks> = {};
  const add = (row: Mark | NoteDraft, more: ParagraphMarks) => {
    const known = byParagraph[row.paragraphId];
    const otherVersions = [
      ...(known?.otherVersions ?? []),
      ...row.otherVersions,
    ];
    byParagraph[row.paragraphId] = {
      ...known,
      ...more,
      ...(otherVersions.length > 0 && { otherVersions }),
    };
  };
  for (const mark of marks) {
    add(mark, {
      ...(mark.colour && { colour: mark.colour }),
      ...(mark.noteText && { note: mark.noteText }),
      ...(mark.kind === "bookmark" && { isBookmarked: true }),
    });
  }
  for (const draft of drafts) {
    if (draft.paragraphId.startsWith(`${sectionId}.`)) {
      add(draft, { draft: draft.body });
    }
  }
  return byParagraph;
}

/** One page of the marks of a kind, the most recently changed first. */
export const listMarks = (
  storage: Storage,
  { kind, limit, offset }: { kind: MarkKind; limit: number; offset: number }
): Promise<Mark[]> =>
  storage.read((db) => {
    const order = recentFirst(storage);
    // The index alone chooses the page, so no other row is read.
    const page = db
      .select({ rowid: sql`rowid` })
      .from(annotation)
      .where(eq(annotation.kind, kind))
      .orderBy(...order)
      .limit(limit)
      .offset(offset);
    return db
      .select()
      .from(annotation)
      .where(inArray(sql`rowid`, page))
      .orderBy(...order);
  });

/** The paragraph and text of every mark of a kind, the most recently changed first. */
export const listAllMarks = (
  storage: Storage,
  kind: MarkKind
): Promise<Pick<Mark, "paragraphId" | "noteText">[]> =>
  storage.read((db) =>
    db
      .select({
        paragraphId: annotation.paragraphId,
        noteText: annotation.noteText,
      })
      .from(annotation)
      .where(eq(annotation.kind, kind))
      .orderBy(...recentFirst(storage))
  );

/** The bookmarked paragraphs whose ids begin with any of `prefixes`, the latest first. */
export async function listBookmarkedIds(
  storage: Storage,
  prefixes: string[]
): Promise<string[]> {
  const { paragraphId, kind } = annotation;
  // "~" follows every character of an id, so each prefix is one range of the index.
  const ranges = prefixes.map((prefix) =>
    and(gt(paragraphId, prefix), lt(paragraphId, `${prefix}~`))
  );
  const rows = await storage.read((db) =>
    db
      .select({ paragraphId })
      .from(annotation)
      // The "+" keeps SQLite from reading every bookmark through the index of kinds.
      .where(and(or(...ranges), eq(sql`+${kind}`, "bookmark")))
      .orderBy(...recentFirst(storage))
  );
  return rows.map((row) => row.paragraphId);
}

export const readNotes = (
  storage: Storage,
  paragraphIds: string[]
): Promise<Mark[]> =>
  storage.read((db) =>
    db
      .select()
      .from(annotation)
      .where(
        and(
          inArray(annotation.paragraphId, paragraphIds),
          eq(annotation.kind, "note")
        )
      )
      .orderBy(...recentFirst(storage))
  );
