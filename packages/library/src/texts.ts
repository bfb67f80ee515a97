export type Edition = "starter" | "full";

export type ParagraphKind =
  | "text"
  | "heading"
  | "divider"
  | "rubric"
  | "verse"
  | "attribution"
  | "note";

export interface Paragraph {
  id: string;
  kind: ParagraphKind;
  /** Verbatim; lines of verse are separated by "\n". */
  text: string;
}

/** A cited run of the Writings: whole paragraphs, or whole sentences of one. */
export interface Piece {
  author: string;
  citation: string;
  isExcerpt: boolean;
  /** Spoken, and taken down by a listener: not the author's own writing. */
  isTalk: boolean;
  paragraphs: Paragraph[];
  /** Reads this very piece back, in any release. */
  reference: string;
}

/** Rowids follow reading order, so a section or a book is one range. */
export const TEXTS_SCHEMA = `
create table meta (key text primary key, value text not null) without rowid;
create table book (
  id text primary key,
  title text not null,
  author text not null,
  sort_order integer not null
);
create table section (
  id text primary key,
  book_id text not null references book (id),
  ordinal integer not null,
  part text,
  title text not null,
  subtitle text,
  author text not null,
  citation text not null
);
create index section_by_book on section (book_id, ordinal);
create table paragraph (
  id text not null unique,
  section_id text not null references section (id),
  ordinal integer not null,
  kind text not null,
  printed_number text,
  text text not null
);
create index paragraph_by_section on paragraph (section_id, ordinal);
`;
