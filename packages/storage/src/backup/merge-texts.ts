import { type Draft, EARLIER_VERSION, type Entry } from "../journal/entry";

/** The same text always gets the same id, so restoring twice sets it aside once. */
const setAside = <Text extends Draft>(text: Text, kind = ""): Text => ({
  ...text,
  id: `${text.id}${EARLIER_VERSION}${kind}${Date.parse(text.updatedAt)}`,
});

/** Ours first when both are of one age. */
export const newerFirst = <Row extends { updatedAt: string }>(
  ours: Row,
  theirs: Row
): [Row, Row] =>
  theirs.updatedAt > ours.updatedAt ? [theirs, ours] : [ours, theirs];

/** `text`, then the lines of `other` that it lacks. */
export function withLinesOf(text: string, other: string): string {
  if (other.includes(text)) {
    return other;
  }
  const lacking = other
    .split("\n")
    .filter((line) => line.trim() === "" || !text.includes(line.trim()))
    .join("\n")
    .trim();
  return lacking === "" ? text : `${text}\n\n${lacking}`;
}

/** Both phones must settle a tie alike, or each exchange would add a copy. */
const inOrder = <Text extends Draft>(ours: Text, theirs: Text) =>
  theirs.body > ours.body ? newerFirst(theirs, ours) : newerFirst(ours, theirs);

/** The newer text takes the id. Gives back the older, if the newer lacks it. */
function place<Text extends Draft>(texts: Map<string, Text>, text: Text) {
  const present = texts.get(text.id);
  const [newer, older] = present ? inOrder(present, text) : [text];
  texts.set(text.id, newer);
  return older && !newer.body.includes(older.body) ? setAside(older) : null;
}

export function mergeEntries(ours: Entry[], theirs: Entry[]): Entry[] {
  const entries = new Map(ours.map((entry) => [entry.id, entry]));
  for (const entry of theirs) {
    let unplaced: Entry | null = entry;
    while (unplaced) {
      unplaced = place(entries, unplaced);
    }
  }
  return [...entries.values()];
}

const bodiesOf = (entries: Entry[]) =>
  new Map(entries.map(({ id, body }) => [id, body]));

/**
 * Saving a draft replaces its entry. So a draft whose entry now has a text other
 * than the one it was begun from becomes the draft of a new entry.
 */
export function mergeDrafts(
  sides: { drafts: Draft[]; entries: Entry[] }[],
  mergedEntries: Entry[]
): Draft[] {
  const saved = bodiesOf(mergedEntries);
  const drafts = new Map<string, Draft>();

  function add(draft: Draft, begunFrom: Map<string, string>): void {
    const body = saved.get(draft.id);
    let unplaced: Draft | null = null;
    if (body === undefined || body === begunFrom.get(draft.id)) {
      unplaced = place(drafts, draft);
    } else if (!body.includes(draft.body)) {
      unplaced = setAside(draft, "draft-");
    }
    if (unplaced) {
      add(unplaced, begunFrom);
    }
  }

  for (const side of sides) {
    const begunFrom = bodiesOf(side.entries);
    for (const draft of side.drafts) {
      add(draft, begunFrom);
    }
  }
  return [...drafts.values()];
}
