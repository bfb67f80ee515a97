import type {
  ChangeCounts,
  CountedKind,
  RestorePreview,
} from "@devotional/storage/backup";

const NAMES: Record<CountedKind, [one: string, many: string]> = {
  entries: ["journal entry", "journal entries"],
  drafts: ["draft", "drafts"],
  devotions: ["completed devotion", "completed devotions"],
  marks: ["highlight, note or bookmark", "highlights, notes and bookmarks"],
  noteDrafts: ["unsaved note", "unsaved notes"],
  positions: ["place in a book", "places in books"],
  lessons: ["completed lesson", "completed lessons"],
  otherVersions: [
    "other version of a text that both sides changed",
    "other versions of texts that both sides changed",
  ],
};

const HEADINGS: [keyof ChangeCounts, string][] = [
  ["added", "Will be added"],
  ["replaced", "Will be replaced by a later edit"],
  ["removed", "Will be removed, as deleted or finished since"],
];

/** What a restore would change, under a heading for each kind of change. */
export const reviewSections = (counts: RestorePreview["counts"]) =>
  HEADINGS.map(([change, heading]) => ({
    heading,
    lines: Object.entries(NAMES).flatMap(([kind, [one, many]]) => {
      const count = counts[kind as CountedKind][change];
      return count > 0
        ? `${count.toLocaleString("en-GB")} ${count === 1 ? one : many}`
        : [];
    }),
  })).filter(({ lines }) => lines.length > 0);
