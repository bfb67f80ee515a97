import type { ContentDatabase } from "../content-database";
import { TIER, TIER_STRIDE } from "./index-schema";

export interface Hit {
  /** Null for an editor's note, and for a book's title, which names its author. */
  author: string | null;
  bookTitle: string;
  /** The query is its reference or its topic, so its text need not hold the words. */
  isNamed?: true;
  paragraphId: string;
  printedNumber: string | null;
  sectionTitle: string;
  /** The paragraph, or the section's or book's title if that is what matched. */
  text: string;
}

/** One JSON value crosses from SQLite much faster than 200 rows do. */
const READ_HITS = `
  select json_group_array(json_object(
    'paragraphId', p.id, 'bookTitle', b.title, 'sectionTitle', s.title,
    'printedNumber', p.printed_number,
    'author', case hit.value / ${TIER_STRIDE}
      when ${TIER.bookTitle} then null
      when ${TIER.sectionTitle} then s.author
      else iif(p.kind in ('text', 'verse'), s.author, null) end,
    'text', case hit.value / ${TIER_STRIDE}
      when ${TIER.bookTitle} then b.title || ' · ' || b.author
      when ${TIER.sectionTitle} then concat_ws(' · ', s.title, s.subtitle)
      else p.text end
  )) as hits
  from json_each(?) hit
  cross join paragraph p on p.rowid = hit.value % ${TIER_STRIDE}
  cross join section s on s.id = p.section_id
  cross join book b on b.id = s.book_id`;

/** The hits for index rows, of which the first `namedCount` were found by name. */
export async function readHits(
  db: ContentDatabase,
  rows: number[],
  namedCount: number
): Promise<Hit[]> {
  const [found] = await db.all<{ hits: string }>(READ_HITS, [
    JSON.stringify(rows),
  ]);
  const hits: Hit[] = JSON.parse(found?.hits ?? "[]");
  for (const hit of hits.slice(0, namedCount)) {
    hit.isNamed = true;
  }
  return hits;
}
