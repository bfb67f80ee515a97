import { readFileSync } from "node:fs";
import { join } from "node:path";

const folder = process.env.REFERENCE_DIR;

export const hasReference = Boolean(folder);

/** The rows of a reference table, whose cells hold no commas or quotes. */
export function referenceRows(file: string): Record<string, string>[] {
  if (!folder) {
    return [];
  }
  const [columns = [], ...rows] = readFileSync(join(folder, file), "utf8")
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(","));
  return rows.map((cells) =>
    Object.fromEntries(columns.map((name, at) => [name, cells[at] ?? ""]))
  );
}
