import type { ContentDatabase } from "../content-database";
import { foldedWords } from "../fold";
import { TIER_STRIDE } from "./index-schema";
import { type Query, termOf } from "./query";
import { findReference } from "./references";

const BREAKS = /[ \n]/g;

/** The paragraph at which a shared text begins, in the section that its credit cites. */
export async function findSharedText(
  db: ContentDatabase,
  { shared }: Query
): Promise<number[]> {
  if (!shared) {
    return [];
  }
  const cited = await findReference(db, {
    terms: [termOf(foldedWords(shared.credit))],
  });
  const found = await db.all<{ row: number }>(
    `select p.rowid as row, replace(replace(p.text, char(10), ''), ' ', '') as unbroken
     from json_each(?1) entry
     cross join paragraph cited on cited.rowid = entry.value % ${TIER_STRIDE}
     cross join paragraph p on p.section_id = cited.section_id and p.ordinal >= cited.ordinal
     where instr(unbroken, ?2) > 0 or instr(?2, unbroken) = 1 limit 1`,
    [JSON.stringify(cited), shared.text.replace(BREAKS, "")]
  );
  return found.map(({ row }) => row);
}
