// An entry's other versions are rows of their own, and a note's lie in its row.
// The merge sees both as one list of versions, the main one first.
import { type Draft, otherVersionSuffix, recordIdOf } from "../journal/entry";
import type { OtherVersion } from "../schema";
import {
  BACKED_UP,
  keyOf,
  type Row,
  type TableName,
  type TableSpec,
} from "../tables";
import { changedAt, type Versioned } from "../versions";

export interface RowVersion {
  row: Row;
  /** Null if the record holds none of the user's words. */
  text: string | null;
  updatedAt: string;
  version: string | null;
}

/** One phone's knowledge of one record. */
export interface Side {
  /** What shows the edits that it has seen: its versions, its deletion and, for a draft, the saved text's. */
  history: Versioned[];
  noteDraft?: Side | null;
  versions: RowVersion[];
}

export const isJournalRow = (row: Row): row is Draft => "otherVersionOf" in row;

/** The same for all the rows of one record. */
export const recordKeyOf = (name: TableName, row: Row): string =>
  isJournalRow(row) ? recordIdOf(row) : keyOf(BACKED_UP[name], row);

export function toVersions(name: TableName, rows: Row[]): RowVersion[] {
  const { text }: TableSpec = BACKED_UP[name];
  return rows.flatMap(
    (row: Row & Versioned & { otherVersions?: OtherVersion[] }) => [
      {
        row,
        text: text ? (row[text] as string | null) : null,
        updatedAt: changedAt(row),
        version: row.version ?? null,
      },
      ...(row.otherVersions ?? []).map((other) => ({ ...other, row })),
    ]
  );
}

export const textVersionsIn = (name: TableName, rows: Row[]): RowVersion[] =>
  "text" in BACKED_UP[name]
    ? toVersions(name, rows).filter(({ text }) => text !== null)
    : [];

/** A journal row under an id of its own, beside the record's main one. */
export function asOtherVersion(
  name: TableName,
  { row, version }: RowVersion
): Row {
  const draft = row as Draft;
  const otherVersionOf = recordIdOf(draft);
  // A draft must not take the id of an entry's other version, which it would then edit.
  const id = `${otherVersionOf}${name === "drafts" ? "~draft" : ""}${otherVersionSuffix(draft.updatedAt)}`;
  return {
    ...row,
    version,
    otherVersionOf,
    id: draft.id === otherVersionOf ? id : draft.id,
  };
}

export function toRows(
  name: TableName,
  [main, ...others]: RowVersion[]
): Row[] {
  if (!main) {
    return [];
  }
  const { row, text, updatedAt, version } = main;
  if (isJournalRow(row)) {
    return [
      { ...row, version, id: recordIdOf(row), otherVersionOf: null },
      ...others.map((other) => asOtherVersion(name, other)),
    ];
  }
  const spec: TableSpec = BACKED_UP[name];
  if (!spec.text) {
    return [{ ...row, version }];
  }
  const otherVersions = others.map(({ row: _, ...other }) => other);
  return [{ ...row, [spec.text]: text, updatedAt, version, otherVersions }];
}
