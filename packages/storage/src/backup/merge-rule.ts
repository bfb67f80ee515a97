// The one rule. A version that the other phone has edited or deleted since is
// dropped. Of the rest the later wins, and a different text is kept beside it.
import {
  changedAt,
  hasSeen,
  joinVersions,
  lastEdit,
  type Versioned,
  versionOf,
} from "../versions";
import { isJournalRow, type RowVersion } from "./row-versions";

/** One phone's knowledge of one record. */
export interface Side {
  /** What shows the edits that it has seen: its versions, its deletion and, for a draft, the saved text's. */
  history: (Versioned & { text?: string | null })[];
  noteDraft?: Side | null;
  versions: RowVersion[];
}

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

export const isKnownTo = ({ history }: Side, version: RowVersion): boolean =>
  history.some((later) => hasSeen(later, version));

function hasMovedOnFrom(
  side: Side,
  version: RowVersion,
  limit: string
): boolean {
  const holds = (own: RowVersion) =>
    own.text === version.text || lastEdit(own) === lastEdit(version);
  // Release 1 kept no ancestry, so its row yields only to a later text that holds
  // it all, or to a later deletion of its id. A paragraph's notes may be unrelated.
  const replaces = (later: Side["history"][number]) =>
    isLater(later, version, limit) &&
    (later.deletedAt
      ? isJournalRow(version.row) && side.versions.length === 0
      : later.text?.includes(version.text ?? ""));
  // A note's other version may have begun as its draft.
  const records =
    side.noteDraft && version.text !== version.row.noteText
      ? [side, side.noteDraft]
      : [side];
  return (
    !records.some(({ versions }) => versions.some(holds)) &&
    (records.some((record) => isKnownTo(record, version)) ||
      (version.version === null && side.history.some(replaces)))
  );
}

/** Both phones must settle a tie alike. */
const winnerFirst = (limit: string) => (a: RowVersion, b: RowVersion) => {
  const by = (wins: (one: RowVersion, other: RowVersion) => boolean) =>
    Number(wins(b, a)) - Number(wins(a, b));
  return (
    by(hasSeen) ||
    by((one, other) => isLater(one, other, limit)) ||
    // Salvage can leave a shorter copy of the very same edit.
    (b.text?.length ?? 0) - (a.text?.length ?? 0) ||
    by((one, other) => lastEdit(one) + one.text > lastEdit(other) + other.text)
  );
};

/** `winner`, marked as having seen `loser`. */
export const superseding = <Winner extends Versioned>(
  winner: Winner,
  loser: Versioned
): Winner =>
  hasSeen(winner, loser)
    ? winner
    : {
        ...winner,
        version: joinVersions([versionOf(loser), versionOf(winner)]),
      };

/** Each text once, where it first stands. */
export function withoutRepeats(versions: RowVersion[]): RowVersion[] {
  const byText = new Map<string | null, RowVersion>();
  for (const version of versions) {
    const first = byText.get(version.text);
    byText.set(version.text, first ? superseding(first, version) : version);
  }
  return [...byText.values()];
}

/** The versions that remain of a record, the main one first. */
export function mergeVersions(
  ours: Side,
  theirs: Side,
  limit: string
): RowVersion[] {
  const left = [
    ...ours.versions.filter((one) => !hasMovedOnFrom(theirs, one, limit)),
    ...theirs.versions.filter((one) => !hasMovedOnFrom(ours, one, limit)),
  ];
  // Each phone dropped the version that the other kept, but neither meant to lose both.
  const isCrossed =
    left.length === 0 && ours.versions.length > 0 && theirs.versions.length > 0;
  const kept = isCrossed ? [...ours.versions, ...theirs.versions] : left;
  return withoutRepeats(kept.sort(winnerFirst(limit)));
}

/** For a damaged file: all of ours, then any text of theirs that this phone never had. */
export function addVersions(ours: Side, theirs: Side): RowVersion[] {
  const added = theirs.versions
    .filter(
      (one) =>
        !(
          isKnownTo(ours, one) ||
          ours.versions.some(({ text }) => text === one.text)
        )
    )
    // Its ancestry may be garbled too, and must never outrank a sound text.
    .map((one) => ({ ...one, version: null }));
  return [...ours.versions, ...added];
}
