import { eq } from "drizzle-orm";
import { recordEdit } from "../history";
import { readingPosition } from "../schema";
import type { Storage } from "../storage";

export interface ReadingPosition {
  bookId: string;
  /** How far down the paragraph the top line is, from 0 (the default) to 1. */
  depth?: number;
  paragraphId: string;
}

export async function saveReadingPosition(
  storage: Storage,
  { bookId, paragraphId, depth = 0 }: ReadingPosition
): Promise<void> {
  await storage.write(async (db) => {
    const set = {
      paragraphId,
      depth,
      updatedAt: storage.now().toISOString(),
      version: await recordEdit(db, storage, {
        list: "positions",
        key: { bookId },
        replaces: await db
          .select()
          .from(readingPosition)
          .where(eq(readingPosition.bookId, bookId)),
      }),
    };
    await db
      .insert(readingPosition)
      .values({ bookId, ...set })
      .onConflictDoUpdate({ target: readingPosition.bookId, set });
  });
}

export async function readReadingPosition(
  storage: Storage,
  bookId: string
): Promise<ReadingPosition | null> {
  const [row] = await storage.read((db) =>
    db.select().from(readingPosition).where(eq(readingPosition.bookId, bookId))
  );
  return row
    ? { bookId, paragraphId: row.paragraphId, depth: row.depth }
    : null;
}
