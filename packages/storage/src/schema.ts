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
  OCCASIONS,
  REMINDER_KINDS,
  TEXT_SIZE_RANGE,
  THEMES,
} from "./vocabulary";

const flag = (name: string) => integer(name, { mode: "boolean" }).notNull();
const off = () => false;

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
});

export const readingPosition = sqliteTable("reading_position", {
  bookId: text("book_id").primaryKey(),
  paragraphId: text("paragraph_id").notNull(),
  updatedAt: text("updated_at").notNull(),
});

export const courseProgress = sqliteTable(
  "course_progress",
  {
    courseId: text("course_id").notNull(),
    lessonId: text("lesson_id").notNull(),
    completedAt: text("completed_at").notNull(),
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
    // The body as `foldForSearch` gives it: the web's SQLite has no FTS.
    searchText: text("search_text").notNull(),
    body: text("body").notNull(),
  },
  (table) => [
    index("journal_entry_by_date").on(
      table.localDate,
      table.createdAt,
      table.id
    ),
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
});

export const scheduledReminder = sqliteTable("scheduled_reminder", {
  id: text("id").primaryKey(),
  kind: text("kind", { enum: REMINDER_KINDS }).notNull(),
  targetDate: text("target_date").notNull(),
  fireAt: text("fire_at").notNull(),
});
