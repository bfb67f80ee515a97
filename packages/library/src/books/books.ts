import type { ContentDatabase } from "../content-database";
import type { Edition } from "../texts";

export async function readEdition(db: ContentDatabase): Promise<Edition> {
  const [row] = await db.all<{ value: Edition }>(
    "select value from meta where key = 'edition'"
  );
  if (!row) {
    throw new Error("The library does not name its edition.");
  }
  return row.value;
}
