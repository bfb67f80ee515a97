import type { Piece } from "../texts";

/** A day's seven pieces, in the order they are read. */
export const PLAN_SLOTS = [
  "passage",
  "morning.quote",
  "morning.reading",
  "morning.prayer",
  "evening.quote",
  "evening.reading",
  "evening.prayer",
] as const;

export type PlanSlot = (typeof PLAN_SLOTS)[number];

/**
 * `day` is a Badí‘ day: its index or a Holy Day's id. A piece is stored once, as JSON, so
 * that showing a day costs one query however many paragraphs it spans.
 */
export const PLAN_SCHEMA = `
create table plan_piece (id integer primary key, piece text not null);
create table plan_slot (
  day text not null,
  slot text not null,
  piece_id integer not null references plan_piece (id),
  primary key (day, slot)
) without rowid;
create table plan_outline (day text primary key, outline text not null) without rowid;
`;

/** What a devotion's card says of it. */
export interface DevotionPreview {
  minutes: number;
  subject: string;
}

export interface DayOutline {
  evening: DevotionPreview;
  morning: DevotionPreview;
  passage: Piece;
}

/** Every day's outline as one JSON object by day, which the app bundles so that Today need not open the library. */
export const PASSAGES_QUERY =
  "select json_group_object(day, json(outline)) from plan_outline";
