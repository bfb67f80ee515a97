import { isCivilDate, toBadi } from "@devotional/almanac";
import type { Column } from "drizzle-orm";
import { z } from "zod";
import { defaultOf } from "../column-default";
import { problemWith, storable } from "../journal/entry";
import { DEFAULT_SETTINGS } from "../settings";
import {
  backedUpColumns,
  mapTables,
  type Records,
  type Row,
  type RowOf,
  SETTINGS,
  type TableName,
  type TableSpec,
} from "../tables";
import { VERSION_PATTERN } from "../versions";
import { TEXT_SIZE_RANGE } from "../vocabulary";

export const HEADER = {
  format: "devotional-journal-backup",
  version: 2,
  // The tick does not survive being saved in another encoding, so it shows
  // whether the user's own text has.
  encoding: "UTF-8 ✓",
} as const;

export interface Backup extends Records {
  createdAt: string;
  /** Set on what could be read of a refused file. Restoring it only adds. */
  isDamaged?: true;
  settings: RowOf<typeof SETTINGS>;
}

/** Every backup has had these. An older file may lack any other list. */
const REQUIRED_LISTS: TableName[] = [
  "devotions",
  "marks",
  "positions",
  "lessons",
  "entries",
  "drafts",
];

const MINUTES_A_DAY = 1440;
const CLOCK_TIME = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

function isInCalendar(given: string): boolean {
  try {
    return isCivilDate(given) && toBadi(given).year > 0;
  } catch {
    return false;
  }
}

const text = z.string().transform(storable);
// Instants are compared as text, so each takes the one form that the app writes.
const instant = z.iso
  .datetime({ offset: true })
  .transform((given) => new Date(given).toISOString());

const version = z.string().regex(VERSION_PATTERN);

/** Fields that take less than their SQL type allows, by name. */
const FIELD_RULES: [RegExp, z.ZodType][] = [
  [/^id$|Id$|^tz$/, z.string().min(1).transform(storable)],
  [/At$/, instant],
  [/Date$/, z.string().refine(isInCalendar)],
  [/Time$/, z.string().regex(CLOCK_TIME)],
  [/OffsetMinutes$/, z.number().min(-MINUTES_A_DAY).max(MINUTES_A_DAY)],
  [/Index$/, z.int().min(0)],
  // A scroll can overshoot, which is no reason to refuse a backup.
  [/^depth$/, z.number().transform((depth) => Math.min(1, Math.max(0, depth)))],
  [/^version$/, version],
  [
    /^otherVersions$/,
    z.array(
      z.object({ text, updatedAt: instant, version: version.nullable() })
    ),
  ],
  [
    /^texts$/,
    z.object({ passage: text, quote: text, reading: text, prayer: text }),
  ],
  [/^lat$/, z.number().min(-90).max(90)],
  [/^lon$/, z.number().min(-180).max(180)],
  [/^textSize$/, z.int().min(TEXT_SIZE_RANGE.min).max(TEXT_SIZE_RANGE.max)],
];

/** Rules for one list's rows, with the field that a refusal names. */
const ROW_RULES: Partial<Record<TableName, [string, (row: Row) => unknown]>> = {
  marks: ["noteText", (row) => row.kind !== "note" || row.noteText],
  entries: ["body", (row) => problemWith(String(row.body)) === null],
};

function typeOf({ enumValues, dataType }: Column): z.ZodType {
  if (enumValues) {
    return z.enum(enumValues);
  }
  if (dataType === "string") {
    return text;
  }
  return dataType === "boolean" ? z.boolean() : z.number();
}

export function fieldSchema(field: string, column: Column): z.ZodType {
  const rule = FIELD_RULES.find(([name]) => name.test(field));
  const type = rule?.[1] ?? typeOf(column);
  const value = column.notNull ? type : type.nullable();
  const fallback = defaultOf(column);
  return fallback === undefined ? value : value.default(fallback);
}

const rowSchema = (spec: TableSpec) =>
  z.object(
    Object.fromEntries(
      Object.entries(backedUpColumns(spec)).map(([field, column]) => [
        field,
        fieldSchema(field, column),
      ])
    )
  );

const ROWS = mapTables((spec, name): z.ZodType => {
  const rule = ROW_RULES[name];
  const row = rowSchema(spec);
  return rule ? row.refine(rule[1], { path: [rule[0]] }) : row;
});

// The type and the schemas come from the same columns, which TypeScript cannot follow.
const asBackup = (shape: z.ZodRawShape) =>
  z.object(shape) as unknown as z.ZodType<Backup>;

export const backupSchema = asBackup({
  createdAt: instant,
  settings: rowSchema(SETTINGS),
  ...mapTables((_, name) => {
    const list = z.array(ROWS[name]);
    return REQUIRED_LISTS.includes(name) ? list : list.default([]);
  }),
});

/** Takes any object, and keeps the rows that are still well formed. */
export const damagedBackupSchema = asBackup({
  isDamaged: z.literal(true).catch(true),
  createdAt: instant.catch(new Date(0).toISOString()),
  settings: rowSchema(SETTINGS).catch(DEFAULT_SETTINGS),
  ...mapTables((_, name) =>
    z
      .array(ROWS[name].catch(null))
      .transform((rows) => rows.filter(Boolean))
      .catch([])
  ),
});
