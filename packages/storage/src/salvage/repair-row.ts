import { type Column, getTableColumns } from "drizzle-orm";
import { fieldSchema } from "../backup/format";
import { defaultOf } from "../column-default";
import type { Row, TableSpec } from "../tables";

const HOLE = /\0+/g;
const GAP = " […] ";

/** What is left of the user's words, with each hole marked. */
function remainsOf(bytes: Uint8Array): string | null {
  const text = new TextDecoder().decode(bytes).replace(HOLE, GAP);
  return text === GAP ? null : text;
}

function valueRepairer(spec: TableSpec, [field, column]: [string, Column]) {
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

const TIME_COLUMNS = ["created_at", "updated_at", "local_date"];

/** So that one garbled date does not cost the words beside it. */
export function withTimesFilled(row: unknown[], columns: string[]): unknown[] {
  const known = TIME_COLUMNS.map((name) => row[columns.indexOf(name)]).find(
    Boolean
  );
  if (!known) {
    return row;
  }
  const instant = new Date(String(known)).toISOString();
  const times: Row = {
    created_at: instant,
    updated_at: instant,
    local_date: instant.split("T")[0],
  };
  return columns.map((name, at) => row[at] ?? times[name] ?? null);
}

/**
 * Gives each value that a backup would refuse its default. Where there is
 * none the value is null, and the table's own constraints turn the row away.
 */
export function rowRepairer(spec: TableSpec, columns: string[]) {
  const fields = Object.entries(getTableColumns(spec.table));
  const repairers = columns.map((name) => {
    const field = fields.find(([, column]) => column.name === name);
    return field ? valueRepairer(spec, field) : (value: unknown) => value;
  });
  return (row: unknown[]) => repairers.map((repair, at) => repair(row[at]));
}

export const hasGap = (value: unknown): boolean =>
  typeof value === "string" && value.includes(GAP.trim());
