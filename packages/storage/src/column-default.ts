import type { Column } from "drizzle-orm";

/** The value that a column takes when none is given, or undefined if one is required. */
export const defaultOf = (column: Column): unknown =>
  column.defaultFn?.() ?? column.default ?? (column.notNull ? undefined : null);
