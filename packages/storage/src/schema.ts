// Instants are ISO strings in UTC, so they sort as text. Dates are "YYYY-MM-DD".
// After a change here, run `pnpm migration`.
import { type SQL, sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  type SQLiteColumn,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";
import {
  LOCATION_MODES,
  MARK_COLOURS,
  MARK_KINDS,
  MAX_ENTRY_LENGTH,
  OBLIGATORY_PRAYERS,
  OCCASIONS,
  TEXT_SIZE_RANGE,
  THEMES,
} from "./vocabulary";

const flag = (name: string) => integer(name, { mode: "boolean" }).notNull();
const off = () => false;

/** References to a day's passage and to the parts of one devotion. */
export type PrayedTexts = Record<
  "passage" | "quote" | "reading" | "prayer",
  string
>;

/** A wording that a restore kept beside a note, because both phones had changed it. */
export interface OtherVersion {
  text: string;
  updatedAt: string;
  version: string | null;
}

/** The edits that led to a row: see versions.ts. Null in rows from release 1. */
const version = () => text("version");
const otherVersions = () =>
  text("other_versions", { mode: "json" })
    .$type<OtherVersion[]>()
    .notNull()
    .default([]);

// A CHECK cannot hold bound parameters, so its constants are written out.
const within = (value: SQL | SQLiteColumn, min: number, max: number) =>
  sql`${value} between ${sql.raw(`${min} and ${max}`)}`;

/**
 * At most one row, absent until something is saved. A new column needs `.default()`,
 * which also fills the existing row; `$default` is for those created without one.
 */
export const settings = sqliteTable(
  "settings",
  {
    id: integer("id").primaryKey(),
    locationMode: text("location_mode", { enum: LOCATION_MODES })
      .notNull()
      .$default(() => "none"),
    lat: real("lat"),
    lon: real("lon"),
    tz: text("tz"),
    placeName: text("place_name"),
    placeUtcOffsetMinutes: integer("place_utc_offset_minutes"),
    morningTime: text("morning_time")
      .notNull()
      .$default(() => "06:00"),
    eveningTime: text("evening_time")
      .notNull()
      .$default(() => "20:00"),
    remindHolyDays: flag("remind_holy_days").$default(off),
    remindFeasts: flag("remind_feasts").$default(off),
    remindMorning: flag("remind_morning").$default(off),
    remindEvening: flag("remind_evening").$default(off),
    journalLock: flag("journal_lock").$default(off),
    theme: text("theme", { enum: THEMES })
      .notNull()
      .$default(() => "system"),
    textSize: integer("text_size")
      .notNull()
      .$default(() => 18),
    onboarded: flag("onboarded").$default(off),
    lastBackupAt: text("last_backup_at"),
    remindFast: flag("remind_fast").default(false),
    hideStreak: flag("hide_streak").default(false),
    obligatoryPrayer: text("obligatory_prayer", { enum: OBLIGATORY_PRAYERS })
      .notNull()
      .default("short"),
    // The last date that Today offered to record, so that it asks only once.
    answeredOfferDate: text("answered_offer_date"),
  },
  (table) => [
    check("settings_one_row", sql`${table.id} = 1`),
    check(
      "settings_text_size",
      within(table.textSize, TEXT_SIZE_RANGE.min, TEXT_SIZE_RANGE.max)
    ),
  ]
);

export const devotionLog = sqliteTable(
  "devotion_log",
  {
    id: text("id").notNull(),
    localDate: text("local_date").notNull(),
    occasion: text("occasion", { enum: OCCASIONS }).notNull(),
    utcOffsetMinutes: integer("utc_offset_minutes").notNull(),
    completedAt: text("completed_at").notNull(),
    texts: text("texts", { mode: "json" }).$type<PrayedTexts>(),
    version: version(),
  },
  (table) => [
    primaryKey({ columns: [table.localDate, table.occasion] }),
    // Covers the streak's read at start-up, which then never touches the table.
    index("devotion_log_days").on(
      table.localDate,
      table.occasion,
      table.utcOffsetMinutes
    ),
  ]
);

/** A paragraph has at most one mark of each kind. */
export const annotation = sqliteTable(
  "annotation",
  {
    id: text("id").primaryKey(),
    paragraphId: text("paragraph_id").notNull(),
    kind: text("kind", { enum: MARK_KINDS }).notNull(),
    colour: text("colour", { enum: MARK_COLOURS }),
    noteText: text("note_text"),
    // These two keep a mark readable if its paragraph leaves the library.
    citation: text("citation").notNull(),
    openingWords: text("opening_words").notNull(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
    version: version(),
    otherVersions: otherVersions(),
  },
  (table) => [
    uniqueIndex("annotation_once").on(table.paragraphId, table.kind),
    index("annotation_recent").on(table.kind, table.updatedAt),
  ]
);

/** A note that is being written. */
export const noteDraft = sqliteTable("note_draft", {
  paragraphId: text("paragraph_id").primaryKey(),
  body: text("body").notNull(),
  updatedAt: text("updated_at").notNull().default("1970-01-01T00:00:00.000Z"),
  version: version(),
  otherVersions: otherVersions(),
});

export const readingPosition = sqliteTable("reading_position", {
  bookId: text("book_id").primaryKey(),
  paragraphId: text("paragraph_id").notNull(),
  updatedAt: text("updated_at").notNull(),
  // How far down its paragraph the top line is, from 0 to 1.
  depth: real("depth").notNull().default(0),
  version: version(),
});

export const courseProgress = sqliteTable(
  "course_progress",
  {
    courseId: text("course_id").notNull(),
    lessonId: text("lesson_id").notNull(),
    completedAt: text("completed_at").notNull(),
    version: version(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.lessonId] })]
);

export const lessonPosition = sqliteTable(
  "lesson_position",
  {
    courseId: text("course_id").notNull(),
    lessonId: text("lesson_id").notNull(),
    depth: real("depth").notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.lessonId] })]
);

export const journalEntry = sqliteTable(
  "journal_entry",
  {
    id: text("id").primaryKey(),
    localDate: text("local_date").notNull(),
    questionDayIndex: integer("question_day_index"),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
    // The body as `foldJoined` gives it: the web's SQLite has no FTS.
    searchText: text("search_text").notNull(),
    body: text("body").notNull(),
    passageReference: text("passage_reference"),
    version: version(),
    // The id of the entry that a restore kept this one beside.
    otherVersionOf: text("other_version_of"),
  },
  (table) => [
    index("journal_entry_by_date").on(
      table.localDate,
      table.createdAt,
      table.id
    ),
    // Lets a backup's review find these few rows without reading the whole journal.
    index("journal_entry_other_versions").on(table.otherVersionOf),
    check(
      "journal_entry_length",
      within(sql`length(${table.body})`, 1, MAX_ENTRY_LENGTH)
    ),
  ]
);

/** Unsaved text of any length, under the id that its entry has or will have. */
export const journalDraft = sqliteTable("journal_draft", {
  id: text("id").primaryKey(),
  localDate: text("local_date").notNull(),
  questionDayIndex: integer("question_day_index"),
  updatedAt: text("updated_at").notNull(),
  body: text("body").notNull(),
  passageReference: text("passage_reference"),
  version: version(),
  otherVersionOf: text("other_version_of"),
});

/** Entries whose search text was folded by an earlier release. */
export const staleSearchText = sqliteTable("stale_search_text", {
  id: text("id").primaryKey(),
});

/** What has been deleted, by its list's name and its key, so that no restore brings it back. */
export const deletion = sqliteTable(
  "deletion",
  {
    list: text("list").notNull(),
    id: text("id").notNull(),
    deletedAt: text("deleted_at").notNull(),
    version: text("version").notNull(),
  },
  (table) => [primaryKey({ columns: [table.list, table.id] })]
);

/** The latest edit of each text that no backup holds, and since when that has been so. */
export const pendingBackup = sqliteTable("pending_backup", {
  edit: text("edit").primaryKey(),
  since: text("since").notNull(),
});

/** At most one row: the count of 95 that is in progress. */
export const greatestNameCount = sqliteTable("greatest_name_count", {
  id: integer("id").primaryKey(),
  count: integer("count").notNull(),
  updatedAt: text("updated_at").notNull(),
});

export const scheduledReminder = sqliteTable("scheduled_reminder", {
  id: text("id").primaryKey(),
  kind: text("kind").notNull(),
  targetDate: text("target_date").notNull(),
  fireAt: text("fire_at").notNull(),
});
