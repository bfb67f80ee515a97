import type { ParagraphKind } from "@devotional/library";
import type { BookName, ParagraphDraft, SectionName } from "../assemble";

/**
 * What a printed line above the text names. A `part` lasts until the next part,
 * a `group` until the next group or part; the rest open one section.
 */
export type HeadRole = "part" | "group" | "number" | "title" | "subtitle";

export type Role = HeadRole | ParagraphKind | "omit";

/** A section as printed, before it is named. */
export interface PrintedSection {
  groups: string[];
  number: string | null;
  paragraphs: ParagraphDraft[];
  parts: string[];
  subtitles: string[];
  titles: string[];
}

export interface Placement {
  /** From 1, among the sections of the book. */
  inBook: number;
  /** From 1, among the sections of the part. */
  inPart: number;
}

/** All that the importer needs to know of one book. Strings are CSS selectors. */
export interface BookFacts extends BookName {
  /** The last line of a section that nothing else ends. */
  closes?: string;
  /** The first line of the back matter: footnotes and keys to translations. */
  end?: string;
  file: string;
  keepsFootnotes?: boolean;
  /** Lines that stand before the head of the section they belong to. */
  leadIn?: string;
  name: (section: PrintedSection, placement: Placement) => SectionName;
  /** The first line of a section that has no printed head. */
  opens?: string;
  /** For a book with no printed heads: the contents entries that divide it. */
  outline?: { parts: string; sections: string };
  /** These come before the roles that all books share. The first match wins. */
  roles?: [selector: string, role: Role][];
  /** How many sections there are, front matter included. */
  sectionCount: number;
  /** An editor's reference printed at the end of the Author's paragraph. */
  trailingNote?: RegExp;
}
