/// <reference types="node" />
import { readFileSync } from "node:fs";
import { join } from "node:path";

export const hasReference = Boolean(process.env.REFERENCE_DIR);

/** A reference table's rows, each as a look-up by column. */
export function referenceTable(file: string) {
  const text = readFileSync(
    join(process.env.REFERENCE_DIR ?? "", file),
    "utf8"
  );
  const [header = "", ...lines] = text.trim().split(/\r?\n/);
  const columns = header.split(",");
  return lines.map((line) => {
    const cells = line.split(",");
    const textOf = (column: string) => cells[columns.indexOf(column)] ?? "";
    /** NaN for a blank. */
    const numberOf = (column: string) => Number.parseFloat(textOf(column));
    return { textOf, numberOf };
  });
}
