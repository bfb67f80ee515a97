import { greatestNameCount } from "./schema";
import type { Storage } from "./storage";

/** The count of 95 that is under way, if there is one. */
export const readGreatestNameCount = (storage: Storage) =>
  storage.read(
    async (db) => (await db.select().from(greatestNameCount).get()) ?? null
  );

/** Zero leaves no trace, since the count is never kept as history. */
export const saveGreatestNameCount = (storage: Storage, count: number) =>
  storage.write(async (db) => {
    await db.delete(greatestNameCount);
    if (count > 0) {
      const updatedAt = storage.now().toISOString();
      await db.insert(greatestNameCount).values({ id: 1, count, updatedAt });
    }
  });
