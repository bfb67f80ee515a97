import {
  type MarkTarget,
  noteProblem,
  type ParagraphMarks,
} from "@devotional/storage";
import PenLine from "lucide-react-native/icons/pen-line";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { confirm } from "@/components/ui/confirm";
import { Text } from "@/components/ui/text";
import { useMarkActions } from "@/lib/db/marks";

interface Props {
  marks: ParagraphMarks;
  onEdit: () => void;
  target: MarkTarget;
}

/** A note to be read, with any versions of it that a restore kept. */
export function WholeNote({ target, marks, onEdit }: Props) {
  const { note, draft, otherVersions = [] } = marks;
  const actions = useMarkActions(target);

  const choose = (noteText: string) =>
    actions.save({ kind: "note", noteText, keepsPresent: true });
  const remove = async (text: string) =>
    (await confirm({
      title: "Delete this version?",
      message: "This cannot be undone.",
      action: "Delete",
    })) && actions.removeOtherVersion(text);

  return (
    <>
      <View className="-mr-2 -mb-2 flex-row flex-wrap items-center justify-between">
        <Text level={2} variant="label">
          {draft === undefined ? "Your note" : "Draft"}
        </Text>
        <Button
          icon={PenLine}
          label="Edit note"
          onPress={onEdit}
          variant="plain"
        />
      </View>
      <Text selectable>{draft ?? note}</Text>
      {[...new Set(otherVersions.map(({ text }) => text))].map((text) => (
        <Card className="bg-page" key={text}>
          <Text level={2} variant="label">
            Other version
          </Text>
          <Text selectable>{text}</Text>
          <View className="flex-row flex-wrap gap-2 pt-1">
            <Button
              label="Delete version"
              onPress={() => remove(text)}
              tone="danger"
              variant="outline"
            />
            {noteProblem(text) ? null : (
              <Button
                className="grow"
                label="Use this version"
                onPress={() => choose(text)}
                variant="outline"
              />
            )}
          </View>
        </Card>
      ))}
    </>
  );
}
