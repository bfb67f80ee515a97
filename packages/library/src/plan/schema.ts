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
 * `day` is a day index or a Holy Day's id. A piece is stored once, as JSON, so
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
`;

/** Every day's passage as one JSON object by day, which the app bundles so that Today need not open the library. */
export const PASSAGES_QUERY = `
select json_group_object(day, json(piece)) from plan_slot
join plan_piece on plan_piece.id = piece_id
where slot = 'passage'
`;
