// A row's version lists the edits that led to it, its own last: "9f2c#4 07ab#12".
// An edit is a random name for one run of the app, and a count within that run.
// So a restore can tell which text came from which without trusting any clock.

export const VERSION_PATTERN = /^[^\s#]+#\d+(?: [^\s#]+#\d+){0,99}$/;
/** A text older than this many runs is kept beside its descendant, not dropped. */
const MAX_RUNS = 100;
const RUN_NAME_LENGTH = 12;

export interface Versioned {
  body?: string;
  completedAt?: string;
  createdAt?: string;
  deletedAt?: string;
  noteText?: string | null;
  text?: string | null;
  updatedAt?: string;
  version?: string | null;
}

export function createEditCounter(newId: () => string): () => string {
  const run = newId().slice(-RUN_NAME_LENGTH);
  let count = 0;
  return () => {
    count += 1;
    return `${run}#${count}`;
  };
}

export const changedAt = (row: Versioned): string =>
  row.updatedAt ?? row.completedAt ?? row.deletedAt ?? "";

/** A time after `limit` came from a wrong clock, and is older than any other. */
export function isLater(
  one: Versioned,
  other: Versioned,
  limit: string
): boolean {
  const [time, otherTime] = [changedAt(one), changedAt(other)];
  return time > limit === otherTime > limit
    ? time > otherTime
    : otherTime > limit;
}

/**
 * A row from release 1 has no version, so its time and length name its one known edit. The
 * time alone would not do: its note drafts had none, and it joined notes without changing theirs.
 */
export const versionOf = (row: Versioned): string =>
  row.version ??
  `${changedAt(row)}~${[...(row.text ?? row.noteText ?? row.body ?? "")].length}#0`;

/** A name for a row that all its wordings share. */
export const creationOf = (row: Versioned): Versioned =>
  row.createdAt ? { updatedAt: row.createdAt } : row;

export function lastEdit(row: Versioned): string {
  const version = versionOf(row);
  return version.slice(version.lastIndexOf(" ") + 1);
}

function parseEdit(edit: string) {
  const [run = "", count] = edit.split("#");
  return { run, count: Number(count) };
}

/** Whether `row` was written by a phone that had `earlier`. */
export function hasSeen(row: Versioned, earlier: Versioned): boolean {
  const sought = parseEdit(lastEdit(earlier));
  return versionOf(row)
    .split(" ")
    .map(parseEdit)
    .some(({ run, count }) => run === sought.run && count >= sought.count);
}

/** Two copies of one edit can differ in what else they have seen, since a merge adds to that. */
export const hasSeenAll = (row: Versioned, other: Versioned): boolean =>
  versionOf(other)
    .split(" ")
    .every((version) => hasSeen(row, { version }));

/** One version that has seen them all, and ends in the last one's run. */
export function joinVersions(versions: string[]): string {
  const counts = new Map<string, number>();
  for (const { run, count } of versions.join(" ").split(" ").map(parseEdit)) {
    const highest = Math.max(count, counts.get(run) ?? 0);
    counts.delete(run);
    counts.set(run, highest);
  }
  return [...counts]
    .slice(-MAX_RUNS)
    .map((edit) => edit.join("#"))
    .join(" ");
}
