// Release 1 kept no ancestry, so what became of its rows is inferred from their ids and times.
import { creationOf, hasSeen, isLater } from "../versions";
import { isJournalRow, type RowVersion, type Side } from "./row-versions";

/** Every other wording of a row descends from the one that it was created with. */
const wasReworded = ({ versions }: Side, { row, updatedAt }: RowVersion) =>
  updatedAt === row.createdAt &&
  updatedAt === row.updatedAt &&
  versions.some(
    (own) =>
      own.row.id === row.id &&
      own.row.createdAt === updatedAt &&
      own.row.updatedAt !== updatedAt &&
      // Where our ancestry names that wording, any other of its time is a joined copy.
      !own.version?.includes(updatedAt)
  );

/** Two phones' notes on one paragraph may be unrelated, so a deletion must name the note's creation. */
const wasDeleted = (side: Side, version: RowVersion, limit: string) =>
  side.versions.length === 0 &&
  side.history.some(
    (later) =>
      later.deletedAt &&
      isLater(later, version, limit) &&
      (isJournalRow(version.row) || hasSeen(later, creationOf(version.row)))
  );

const wasExtended = ({ versions }: Side, version: RowVersion, limit: string) =>
  versions.some(
    (own) =>
      isLater(own, version, limit) && own.text?.includes(version.text ?? "")
  );

export const isOutdatedRelease1Row = (
  side: Side,
  version: RowVersion,
  limit: string
): boolean =>
  version.version === null &&
  (wasReworded(side, version) ||
    wasExtended(side, version, limit) ||
    wasDeleted(side, version, limit));

/** A draft was finished if its entry is younger, or a later text holds it. */
export function isFinishedRelease1Draft(
  { row, text, version, updatedAt }: RowVersion,
  saved: RowVersion
): boolean {
  const becameEntry =
    row.id === saved.row.id && updatedAt <= String(saved.row.createdAt);
  const isHeld =
    updatedAt <= saved.updatedAt && Boolean(saved.text?.includes(text ?? ""));
  return version === null && (becameEntry || isHeld);
}
