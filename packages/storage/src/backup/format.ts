import { isCivilDate, toBadi } from "@devotional/almanac";
import { z } from "zod";
import { problemWith, storable } from "../journal/entry";
import {
  LOCATION_MODES,
  MARK_COLOURS,
  MARK_KINDS,
  OCCASIONS,
  TEXT_SIZE_RANGE,
  THEMES,
} from "../vocabulary";

export const HEADER = {
  format: "devotional-journal-backup",
  version: 1,
  // The tick does not survive being saved in another encoding, so it shows
  // whether the user's own text has.
  encoding: "UTF-8 ✓",
} as const;

const LAST_DAY_INDEX = 365;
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
const key = z.string().min(1).transform(storable);
const date = z.string().refine(isInCalendar);
// Instants are compared as text, so each takes the one form that the app writes.
const instant = z.iso
  .datetime({ offset: true })
  .transform((given) => new Date(given).toISOString());
const utcOffset = z.number().min(-MINUTES_A_DAY).max(MINUTES_A_DAY);
const clockTime = z.string().regex(CLOCK_TIME);

const settings = z.object({
  locationMode: z.enum(LOCATION_MODES),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  tz: key.nullable(),
  placeName: text.nullable(),
  placeUtcOffsetMinutes: utcOffset.nullable(),
  morningTime: clockTime,
  eveningTime: clockTime,
  remindHolyDays: z.boolean(),
  remindFeasts: z.boolean(),
  remindMorning: z.boolean(),
  remindEvening: z.boolean(),
  journalLock: z.boolean(),
  theme: z.enum(THEMES),
  textSize: z.int().min(TEXT_SIZE_RANGE.min).max(TEXT_SIZE_RANGE.max),
});

const draft = z.object({
  id: key,
  localDate: date,
  questionDayIndex: z.int().min(0).max(LAST_DAY_INDEX).nullable(),
  updatedAt: instant,
  body: text,
});

export const backupSchema = z.object({
  createdAt: instant,
  settings,
  devotions: z.array(
    z.object({
      id: key,
      localDate: date,
      occasion: z.enum(OCCASIONS),
      utcOffsetMinutes: utcOffset,
      completedAt: instant,
    })
  ),
  marks: z.array(
    z
      .object({
        id: key,
        paragraphId: key,
        kind: z.enum(MARK_KINDS),
        colour: z.enum(MARK_COLOURS).nullable(),
        noteText: text.nullable(),
        citation: text,
        openingWords: text,
        createdAt: instant,
        updatedAt: instant,
      })
      .refine(({ kind, noteText }) => kind !== "note" || noteText, {
        path: ["noteText"],
      })
  ),
  positions: z.array(
    z.object({ bookId: key, paragraphId: key, updatedAt: instant })
  ),
  lessons: z.array(
    z.object({ courseId: key, lessonId: key, completedAt: instant })
  ),
  entries: z.array(
    draft.extend({
      createdAt: instant,
      body: text.refine((body) => problemWith(body) === null),
    })
  ),
  drafts: z.array(draft),
  noteDrafts: z.array(z.object({ paragraphId: key, body: text })).default([]),
});

export type Backup = z.output<typeof backupSchema>;
export type Records = Omit<Backup, "createdAt" | "settings">;
