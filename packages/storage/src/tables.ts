import { getTableColumns } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import {
  annotation,
  courseProgress,
  deletion,
  devotionLog,
  greatestNameCount,
  journalDraft,
  journalEntry,
  lessonPosition,
  noteDraft,
  pendingBackup,
  readingPosition,
  scheduledReminder,
  settings,
  staleSearchText,
} from "./schema";

export interface TableSpec {
  /** The fields that make two rows the same record, on any phone. */
  key: readonly string[];
  /** Fields that a backup does not hold. All the others are in it. */
  leftOut?: readonly string[];
  table: SQLiteTable;
  /** The field that holds the user's own words, which a merge never drops unseen. */
  text?: string;
}

/** The lists in a backup file, by name. This drives reading, checking, merging and counting. */
export const BACKED_UP = {
  devotions: { table: devotionLog, key: ["localDate", "occasion"] },
  marks: { table: annotation, key: ["paragraphId", "kind"], text: "noteText" },
  positions: { table: readingPosition, key: ["bookId"] },
  lessons: { table: courseProgress, key: ["courseId", "lessonId"] },
  entries: {
    table: journalEntry,
    key: ["id"],
    text: "body",
    leftOut: ["searchText"],
  },
  drafts: { table: journalDraft, key: ["id"], text: "body" },
  noteDrafts: { table: noteDraft, key: ["paragraphId"], text: "body" },
  deletions: { table: deletion, key: ["list", "id"] },
} as const satisfies Record<string, TableSpec>;

export const SETTINGS = {
  table: settings,
  key: [],
  leftOut: ["id", "onboarded", "lastBackupAt", "answeredOfferDate"],
} as const satisfies TableSpec;

/** These mean something only on the phone that wrote them. */
export const LEFT_OUT_TABLES: SQLiteTable[] = [
  greatestNameCount,
  lessonPosition,
  pendingBackup,
  scheduledReminder,
  staleSearchText,
];

export type TableName = keyof typeof BACKED_UP;
export type RowOf<Spec extends TableSpec> = Omit<
  Spec["table"]["$inferSelect"],
  Spec extends { leftOut: readonly (infer Field extends string)[] }
    ? Field
    : never
>;
export type Records = {
  [Name in TableName]: RowOf<(typeof BACKED_UP)[Name]>[];
};
/** A row of any table. */
export type Row = Record<string, unknown>;

export const TABLE_NAMES = Object.keys(BACKED_UP) as TableName[];

export const mapTables = <Value>(
  map: (spec: TableSpec, name: TableName) => Value
) =>
  Object.fromEntries(
    TABLE_NAMES.map((name) => [name, map(BACKED_UP[name], name)])
  ) as Record<TableName, Value>;

export const backedUpColumns = ({
  table,
  leftOut,
}: TableSpec): Record<string, SQLiteColumn> =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([field]) => !leftOut?.includes(field)
    )
  );

export const keyOf = ({ key }: TableSpec, row: Row): string =>
  key.map((field) => row[field]).join("/");
