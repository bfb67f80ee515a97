import { eq } from "drizzle-orm";
import { recordEdit } from "../history";
import { readingPosition } from "../schema";
import type { Storage } from "../storage";

export interface ReadingPosition {
  bookId: string;
  paragraphId: string;
}

export async function saveReadingPosition(
  storage: Storage,
  { bookId, paragraphId }: ReadingPosition
): Promise<void> {
  await storage.write(async (db) => {
    const set = {
      paragraphId,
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
): Promise<string | null> {
  const [row] = await storage.read((db) =>
    db.select().from(readingPosition).where(eq(readingPosition.bookId, bookId))
  );
  return row?.paragraphId ?? null;
}
