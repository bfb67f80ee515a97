import { type Column, getTableColumns } from "drizzle-orm";
import { fieldSchema } from "../backup/format";
import { defaultOf } from "../column-default";
import type { TableSpec } from "../tables";

const HOLE = /\0+/g;
const GAP = " […] ";

/** What is left of the user's words, with each hole marked. */
function remainsOf(bytes: Uint8Array): string | null {
  const text = new TextDecoder().decode(bytes).replace(HOLE, GAP);
  return text === GAP ? null : text;
}

function valueMender(spec: TableSpec, [field, column]: [string, Column]) {
  const schema = fieldSchema(field, column);
  const fallback = defaultOf(column) ?? null;
  const isValid = (value: unknown) => {
    try {
      return schema.safeParse(column.mapFromDriverValue(value)).success;
    } catch {
      return false;
    }
  };
  return (value: unknown) => {
    if (!ArrayBuffer.isView(value) && value !== null && isValid(value)) {
      return value;
    }
    if (ArrayBuffer.isView(value) && field === spec.text) {
      return remainsOf(value as Uint8Array);
    }
    // Search text is made again from the body.
    if (field === "searchText") {
      return "";
    }
    return fallback === null ? null : column.mapToDriverValue(fallback);
  };
}

/**
 * Gives each value that a backup would refuse its default. Where there is
 * none the value is null, and the table's own constraints turn the row away.
 */
export function rowMender(spec: TableSpec, columns: string[]) {
  const fields = Object.entries(getTableColumns(spec.table));
  const menders = columns.map((name) => {
    const field = fields.find(([, column]) => column.name === name);
    return field ? valueMender(spec, field) : (value: unknown) => value;
  });
  return (row: unknown[]) => menders.map((mend, at) => mend(row[at]));
}

export const hasGap = (value: unknown): boolean =>
  typeof value === "string" && value.includes(GAP);
