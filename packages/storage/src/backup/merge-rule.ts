// The one rule. A version that the other phone has edited or deleted since is
// dropped. Of the rest the later wins, and a different text is kept beside it.
import { hasGap } from "../salvage/repair-row";
import {
  hasSeen,
  hasSeenAll,
  isLater,
  joinVersions,
  lastEdit,
  type Versioned,
  versionOf,
} from "../versions";
import { isOutdatedRelease1Row } from "./release-1";
import type { RowVersion, Side } from "./row-versions";

const isKnownTo = ({ history }: Side, version: RowVersion): boolean =>
  history.some((later) => hasSeen(later, version));

function hasMovedOnFrom(
  side: Side,
  version: RowVersion,
  limit: string
): boolean {
  const holds = (own: RowVersion) =>
    own.text === version.text || lastEdit(own) === lastEdit(version);
  // A note's other version may have begun as its draft.
  const records =
    side.noteDraft && version.text !== version.row.noteText
      ? [side, side.noteDraft]
      : [side];
  return (
    !records.some(({ versions }) => versions.some(holds)) &&
    (records.some((record) => isKnownTo(record, version)) ||
      isOutdatedRelease1Row(side, version, limit))
  );
}

/** Both phones order different edits alike. Of two copies of one edit ours stays first, since the file's may be garbled. */
const winnerFirst = (limit: string) => (a: RowVersion, b: RowVersion) => {
  const by = (wins: (one: RowVersion, other: RowVersion) => boolean) =>
    Number(wins(b, a)) - Number(wins(a, b));
  return (
    by(hasSeen) ||
    by((one, other) => isLater(one, other, limit)) ||
    // Salvage can leave a copy of the very same edit with a gap in it.
    by((_, other) => hasGap(other.text)) ||
    ((a.version ?? b.version)
      ? by((one, other) => lastEdit(one) > lastEdit(other))
      : 0)
  );
};

/** `winner`, marked as having seen all that `loser` has. */
export const superseding = <Winner extends Versioned>(
  winner: Winner,
  loser: Versioned
): Winner =>
  hasSeenAll(winner, loser)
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
