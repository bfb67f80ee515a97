import {
  type MarkTarget,
  noteProblem,
  type ParagraphMarks,
} from "@devotional/storage";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/confirm";
import { SheetTextField } from "@/components/ui/sheet";
import { useMarkActions, useSaveNoteDraft } from "@/lib/db/marks";

interface Props {
  marks: ParagraphMarks;
  onDone: () => void;
  target: MarkTarget;
}

export function NoteEditor({ target, marks, onDone }: Props) {
  const { note = "", draft, otherVersions } = marks;
  const actions = useMarkActions(target);
  const saveDraft = useSaveNoteDraft(target.paragraphId);
  const [text, setText] = useState(draft ?? note);
  const [problem, setProblem] = useState<string | null>(null);

  const change = (typed: string) => {
    setText(typed);
    setProblem(null);
    const isUnchanged = typed === note || typed.trim() === "";
    // Dropping the draft would take its other versions with it, unasked.
    saveDraft(isUnchanged && !otherVersions ? null : typed);
  };
  const save = async () => {
    const found = noteProblem(text);
    setProblem(found);
    if (!found && (await actions.save({ kind: "note", noteText: text }))) {
      onDone();
    }
  };
  const discard = async () => {
    const isSure = await confirm({
      title: "Discard what you wrote?",
      message: `${note ? "Your saved note stays as it was." : "It was never saved."}${otherVersions ? " Any other version of this draft goes with it." : ""}`,
      action: "Discard",
    });
    if (isSure && (await actions.discardDraft())) {
      onDone();
    }
  };
  const remove = async () => {
    const isSure = await confirm({
      title: "Delete this note?",
      message: `${otherVersions ? "Its other versions go with it. " : ""}This cannot be undone.`,
      action: "Delete",
    });
    if (isSure && (await actions.remove("note"))) {
      onDone();
    }
  };

  return (
    <View className="gap-3">
      <SheetTextField
        autoFocus
        className="max-h-48 min-h-32"
        error={problem ?? undefined}
        label="Your note"
        multiline
        onChangeText={change}
        textAlignVertical="top"
        value={text}
      />
      <View className="flex-row flex-wrap gap-2">
        {note ? (
          <Button
            label="Delete note"
            onPress={remove}
            tone="danger"
            variant="outline"
          />
        ) : null}
        {draft === undefined ? null : (
          <Button label="Discard" onPress={discard} variant="outline" />
        )}
        <Button className="grow" label="Save note" onPress={save} />
      </View>
    </View>
  );
}
