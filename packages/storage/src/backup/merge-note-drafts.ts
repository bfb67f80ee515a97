import type { Records } from "../tables";
import { withLinesOf } from "./merge-texts";

type Side = Pick<Records, "marks" | "noteDrafts">;
type NoteDraft = Side["noteDrafts"][number];

const notesOf = (marks: Side["marks"]) =>
  new Map(
    marks
      .filter(({ kind }) => kind === "note")
      .map((note) => [note.paragraphId, note.noteText])
  );

const withBody = (draft: NoteDraft, body: string) =>
  body === draft.body ? draft : { ...draft, body };

/** Saving a note's draft replaces the note, so a draft gains whatever its note does. */
export function mergeNoteDrafts({
  ours,
  theirs,
  mergedMarks,
}: {
  ours: Side;
  theirs: Side;
  mergedMarks: Side["marks"];
}): NoteDraft[] {
  const notes = notesOf(mergedMarks);
  const drafts = new Map<string, NoteDraft>();

  for (const side of [ours, theirs]) {
    const begunFrom = notesOf(side.marks);
    for (const draft of side.noteDrafts) {
      const { paragraphId } = draft;
      const note = notes.get(paragraphId);
      const gained = note === begunFrom.get(paragraphId) ? null : note;
      const isSavedSince =
        side === theirs && gained && withLinesOf(gained, draft.body) === gained;
      if (!isSavedSince) {
        const body = gained ? withLinesOf(draft.body, gained) : draft.body;
        const present = drafts.get(paragraphId);
        drafts.set(
          paragraphId,
          present
            ? withBody(present, withLinesOf(present.body, body))
            : withBody(draft, body)
        );
      }
    }
  }
  return [...drafts.values()];
}
