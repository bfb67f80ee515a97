import {
  BACKED_UP,
  keyOf,
  mapTables,
  type Records,
  type Row,
  TABLE_NAMES,
  type TableName,
} from "../tables";
import { hasSeen, isLater, versionOf } from "../versions";
import {
  addVersions,
  mergeVersions,
  superseding,
  withoutRepeats,
} from "./merge-rule";
import { isFinishedRelease1Draft } from "./release-1";
import {
  asOtherVersion,
  type RowVersion,
  recordKeyOf,
  type Side,
  toRows,
  toVersions,
} from "./row-versions";

type Deletion = Records["deletions"][number];
/** Each list's rows by the record that they belong to. */
type Phone = Record<TableName, Map<string, Row[]>>;
interface RecordId {
  key: string;
  name: TableName;
}

interface Options {
  /** Whether to leave all of ours as it is, and only add. */
  addOnly: boolean;
  /** The latest instant that a right clock can have given. */
  limit: string;
  newId: () => string;
}
interface Merge extends Options {
  merged: Phone;
  ours: Phone;
  theirs: Phone;
}

const byRecord = (records: Records): Phone =>
  mapTables((spec, name) => {
    const groups = new Map<string, Row[]>();
    for (const row of records[name]) {
      const key = recordKeyOf(name, row);
      const group = groups.get(key) ?? [];
      groups.set(
        key,
        keyOf(spec, row) === key ? [row, ...group] : [...group, row]
      );
    }
    return groups;
  });

/** The record that saving a draft writes. */
function savedAs({ name, key }: RecordId): RecordId | null {
  if (name === "noteDrafts") {
    return {
      name: "marks",
      key: keyOf(BACKED_UP.marks, { paragraphId: key, kind: "note" }),
    };
  }
  return name === "drafts" ? { name: "entries", key } : null;
}

const deletionKey = ({ name, key }: RecordId) =>
  keyOf(BACKED_UP.deletions, { list: name, id: key });
const rowsOf = (phone: Phone, { name, key }: RecordId) =>
  phone[name].get(key) ?? [];
const versionsOf = (phone: Phone, id: RecordId) =>
  toVersions(id.name, rowsOf(phone, id));
const deletionsOf = (phone: Phone, id: RecordId) =>
  rowsOf(phone, { name: "deletions", key: deletionKey(id) }) as Deletion[];

function draftOf({ name, key }: RecordId): RecordId | null {
  const [paragraphId = "", kind] = key.split("/");
  return name === "marks" && kind === "note"
    ? { name: "noteDrafts", key: paragraphId }
    : null;
}

/** What another record says of this one's edits. Its deletion bears on this one only if nothing is left of it. */
function editsOf(phone: Phone, id: RecordId): Side["history"] {
  const [versions, deletions] = [versionsOf(phone, id), deletionsOf(phone, id)];
  // In release 1, a draft and a text of the same age were still different edits.
  return versions.length > 0
    ? [...versions, ...deletions].flatMap(({ version }) =>
        version ? { version } : []
      )
    : deletions;
}

function sideOf(phone: Phone, id: RecordId): Side {
  const versions = versionsOf(phone, id);
  const [saved, draft] = [savedAs(id), draftOf(id)];
  return {
    versions,
    history: [
      ...versions,
      ...deletionsOf(phone, id),
      ...(saved ? editsOf(phone, saved) : []),
    ],
    noteDraft: draft && {
      versions: versionsOf(phone, draft),
      history: editsOf(phone, draft),
    },
  };
}

const isSameList = (one: RowVersion[], other: RowVersion[]) =>
  one.length === other.length &&
  one.every((a) =>
    other.some((b) => a.text === b.text && versionOf(a) === versionOf(b))
  );

/** Between an edit and a deletion that never saw it, the later wins, but words are kept. */
function settleWithDeletion(
  { merged, limit }: Merge,
  id: RecordId,
  versions: RowVersion[]
): RowVersion[] {
  const [deletion] = deletionsOf(merged, id);
  const [only, ...others] = versions;
  if (!(deletion && only) || others.length > 0 || only.text !== null) {
    return versions;
  }
  if (!hasSeen(only, deletion) && isLater(deletion, only, limit)) {
    merged.deletions.set(deletionKey(id), [superseding(deletion, only)]);
    return [];
  }
  merged.deletions.delete(deletionKey(id));
  return [superseding(only, deletion)];
}

/**
 * Saving a draft replaces its text. So a draft that was not begun from the text
 * that now stands is kept beside it, as an other version.
 */
function draftRows(
  merge: Merge,
  id: RecordId,
  drafts: RowVersion[]
): Row[] | null {
  const { ours, theirs, merged, addOnly } = merge;
  const savedId = savedAs(id);
  const [saved, ...savedOthers] = savedId ? versionsOf(merged, savedId) : [];
  if (!(savedId && saved)) {
    return null;
  }
  const begunFromSaved = [ours, theirs]
    .filter(
      (phone) =>
        (addOnly && phone === ours) ||
        versionsOf(phone, savedId)[0]?.text === saved.text
    )
    .flatMap((phone) => versionsOf(phone, id));
  const isCurrent = (draft: RowVersion) =>
    begunFromSaved.some(
      ({ text, row }) => text === draft.text && !row.otherVersionOf
    );
  const current = toRows(id.name, drafts.filter(isCurrent));
  const stale = drafts.filter(
    (draft) =>
      !(
        isCurrent(draft) ||
        draft.text === saved.text ||
        isFinishedRelease1Draft(draft, saved)
      )
  );
  if (id.name === "drafts") {
    return [
      ...current,
      ...stale.map((draft) => asOtherVersion(id.name, draft)),
    ];
  }
  // A paragraph has room for one draft, so these join the note itself.
  merged.marks.set(
    savedId.key,
    toRows("marks", withoutRepeats([saved, ...savedOthers, ...stale]))
  );
  return current;
}

function mergeRecord(merge: Merge, id: RecordId): Row[] {
  const { ours, theirs, limit, addOnly } = merge;
  const sides = [sideOf(ours, id), sideOf(theirs, id)] as const;
  const versions = addOnly
    ? addVersions(...sides)
    : settleWithDeletion(merge, id, mergeVersions(...sides, limit));
  // A phone that has just these versions has already settled their order.
  const settled = [ours, theirs].find((phone) =>
    isSameList(versionsOf(phone, id), versions)
  );
  return (
    draftRows(merge, id, versions) ??
    (settled ? rowsOf(settled, id) : toRows(id.name, versions))
  );
}

/** Writing a row under an id that another holds would replace that other. */
function withOwnIds<Item extends Row & { id: string }>(
  rows: Item[],
  newId: () => string
): Item[] {
  const taken = new Set<string>();
  return [...rows]
    .sort(
      (a, b) =>
        Number(Boolean(a.otherVersionOf)) - Number(Boolean(b.otherVersionOf))
    )
    .map((row) => {
      const own = taken.has(row.id) ? { ...row, id: newId() } : row;
      taken.add(own.id);
      return own;
    });
}

/** What this phone holds once it has taken in a backup. */
export function mergeRecords(
  ours: Records,
  theirs: Records,
  options: Options
): Records {
  const merge: Merge = {
    ...options,
    ours: byRecord(ours),
    theirs: byRecord(options.addOnly ? { ...theirs, deletions: [] } : theirs),
    merged: mapTables(() => new Map()),
  };
  // Deletions come before the rows that they bear on, and saved texts before their drafts.
  for (const name of new Set([
    "deletions",
    "marks",
    "entries",
    ...TABLE_NAMES,
  ] as const)) {
    for (const key of new Set([
      ...merge.ours[name].keys(),
      ...merge.theirs[name].keys(),
    ])) {
      merge.merged[name].set(key, mergeRecord(merge, { name, key }));
    }
  }
  const merged = mapTables((_, name) =>
    [...merge.merged[name].values()].flat()
  ) as Records;
  return {
    ...merged,
    marks: withOwnIds(merged.marks, options.newId),
    entries: withOwnIds(merged.entries, options.newId),
    drafts: withOwnIds(merged.drafts, options.newId),
  };
}
