import type { Settings } from "../settings";
import {
  type Row as AnyRow,
  mapTables,
  type Records,
  keyOf as rowKey,
} from "../tables";
import type { Backup } from "./format";
import { mergeNoteDrafts } from "./merge-note-drafts";
import {
  mergeDrafts,
  mergeEntries,
  newerFirst,
  withLinesOf,
} from "./merge-texts";

type Mark = Records["marks"][number];

function unite<Row>({
  rows,
  keyOf,
  choose = (ours) => ours,
}: {
  rows: Row[];
  keyOf: (row: Row) => string | string[];
  choose?: (ours: Row, theirs: Row) => Row;
}): Row[] {
  const united = new Map<string, Row>();
  for (const row of rows) {
    const key = String(keyOf(row));
    const present = united.get(key);
    united.set(key, present ? choose(present, row) : row);
  }
  return [...united.values()];
}

/** A paragraph has one note, so two different ones are joined. */
function chooseMark(ours: Mark, theirs: Mark): Mark {
  const [newer, older] = newerFirst(ours, theirs);
  const noteText =
    newer.noteText && withLinesOf(newer.noteText, older.noteText ?? "");
  return newer === ours && noteText === ours.noteText
    ? ours
    : { ...newer, id: ours.id, noteText };
}

/** Writing a mark under an id that another holds would replace that other. */
function withOwnIds(marks: Mark[], newId: () => string): Mark[] {
  const taken = new Set<string>();
  return marks.map((mark) => {
    const own = taken.has(mark.id) ? { ...mark, id: newId() } : mark;
    taken.add(own.id);
    return own;
  });
}

/** Both sides together. A row of ours that needs no change is the same object. */
export function mergeRecords({
  ours,
  theirs,
  newId,
}: {
  ours: Records;
  theirs: Records;
  newId: () => string;
}): Records {
  const entries = mergeEntries(ours.entries, theirs.entries);
  const marks = unite({
    rows: [...ours.marks, ...theirs.marks],
    keyOf: (mark) => [mark.paragraphId, mark.kind],
    choose: chooseMark,
  });
  return {
    ...(mapTables((spec, name) =>
      unite<AnyRow>({
        rows: [...ours[name], ...theirs[name]],
        keyOf: (row) => rowKey(spec, row),
      })
    ) as Records),
    entries,
    drafts: mergeDrafts([ours, theirs], entries),
    marks: withOwnIds(marks, newId),
    noteDrafts: mergeNoteDrafts({ ours, theirs, mergedMarks: marks }),
    positions: unite({
      rows: [...ours.positions, ...theirs.positions],
      keyOf: (position) => position.bookId,
      choose: (one, other) => newerFirst(one, other)[0],
    }),
  };
}

/** The backup's settings, without its lock, and without a place that is worse than ours. */
export function settingsFrom(
  { settings }: Backup,
  ours: Settings
): Partial<Settings> {
  const {
    locationMode,
    lat,
    lon,
    tz,
    placeName,
    placeUtcOffsetMinutes,
    journalLock,
    ...choices
  } = settings;
  // Another phone's position is an old one, and this phone has no leave to follow it.
  const isWanted =
    locationMode === "manual" ||
    (locationMode === "device" && ours.locationMode === "none");
  return isWanted && lat !== null && lon !== null
    ? {
        ...choices,
        locationMode: "manual",
        lat,
        lon,
        tz,
        placeName,
        placeUtcOffsetMinutes,
      }
    : choices;
}
