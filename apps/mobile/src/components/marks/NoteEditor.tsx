import { noteProblem, type ParagraphMarks } from "@devotional/storage";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/confirm";
import { TextField } from "@/components/ui/text-field";
import type { Marking } from "@/lib/db/marks";

interface Props {
  marking: Marking;
  marks: ParagraphMarks;
  onDone: () => void;
}

export function NoteEditor({ marks, marking, onDone }: Props) {
  const { note = "", draft } = marks;
  const [text, setText] = useState(draft ?? note);
  const [problem, setProblem] = useState<string | null>(null);

  const change = (typed: string) => {
    setText(typed);
    setProblem(null);
    marking.keepDraft(typed === note || typed.trim() === "" ? null : typed);
  };
  const save = async () => {
    const found = noteProblem(text);
    setProblem(found);
    if (!found && (await marking.save({ kind: "note", noteText: text }))) {
      onDone();
    }
  };
  const discard = async () => {
    const isSure = await confirm({
      title: "Discard what you wrote?",
      message: note
        ? "Your saved note stays as it was."
        : "It was never saved.",
      action: "Discard",
    });
    if (isSure) {
      await marking.keepDraft(null);
      onDone();
    }
  };
  const remove = async () => {
    const isSure = await confirm({
      title: "Delete this note?",
      message: "This cannot be undone.",
      action: "Delete",
    });
    if (isSure && (await marking.remove("note"))) {
      onDone();
    }
  };

  return (
    <View className="gap-3">
      <TextField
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
