import { TABLE_NAMES } from "../tables";

// The layout that every release has written: one space for each level.
const LIST_START = new RegExp(`^ "(${TABLE_NAMES.join("|")})": \\[`, "m");
const ROW_START = /^ {2}\{/m;
const ROW_END = /^ {2}\}/m;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The rows that still parse, by list, in a backup that is cut short or partly overwritten. */
export function listsInBrokenJson(text: string): Record<string, unknown[]> {
  const lists: Record<string, unknown[]> = {};
  const [, ...parts] = text.split(LIST_START);
  for (let at = 0; at < parts.length; at += 2) {
    const [, ...rows] = String(parts[at + 1]).split(ROW_START);
    lists[String(parts[at])] = rows.flatMap(
      (row) => parseJson(`{${row.split(ROW_END, 1)}}`) ?? []
    );
  }
  return lists;
}
