import {
  type EntryInput,
  isSameInput,
  problemWith,
} from "@devotional/storage/journal";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { useController, useForm } from "react-hook-form";
import { TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { CARD } from "@/components/ui/card";
import { confirm } from "@/components/ui/confirm";
import { IconButton } from "@/components/ui/icon-button";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Page } from "@/components/ui/page";
import { TopBar } from "@/components/ui/top-bar";
import { cn } from "@/lib/theme/cn";
import { useColor } from "@/lib/theme/colors";
import { EntryHeading } from "./EntryHeading";
import { EntryStatus } from "./EntryStatus";
import { useEntryEditing } from "./useEntryEditing";

const DELETE = {
  title: "Delete this entry?",
  message: "It cannot be brought back, even by restoring a backup here.",
  action: "Delete",
};
const DISCARD = {
  title: "Discard this draft?",
  message: "What you have not saved will be lost.",
  action: "Discard",
};

const canBeSaved = (body: string) =>
  problemWith(body) === null || "Write something first.";

interface Props {
  /** The text to begin with: the draft, the saved entry, or a blank page. */
  initial: EntryInput;
  saved: EntryInput | null;
}

export function EntryEditor({ initial, saved }: Props) {
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: initial,
  });
  const body = useController({
    control,
    name: "body",
    rules: { validate: canBeSaved },
  });
  const link = useController({ control, name: "questionDayIndex" });
  const date = useController({ control, name: "localDate" });
  const writes = useEntryEditing(initial.id);
  const { bottom } = useSafeAreaInsets();
  const isChanged =
    problemWith(body.field.value) !== "blank" &&
    !isSameInput(getValues(), saved);

  function change(setField: (value: unknown) => void, value: unknown) {
    setField(value);
    writes.keepDraft({ ...getValues() });
  }

  return (
    <AboveKeyboard>
      <Page>
        <TopBar
          actions={
            <Button
              label="Save"
              onPress={handleSubmit(writes.save)}
              variant="plain"
            />
          }
          title="Entry"
        />
        <View
          className="w-full max-w-page flex-1 gap-2 self-center px-4 pt-1"
          style={{ paddingBottom: bottom }}
        >
          <EntryHeading
            entry={getValues()}
            isNew={!saved}
            onChangeDate={(chosen) => change(date.field.onChange, chosen)}
            onChangeQuestion={(id) => change(link.field.onChange, id)}
          />
          {/* A page to write on: the caret shows the focus, and scrolled text stops short of the edge. */}
          <View className={cn(CARD, "flex-1 py-2")}>
            <TextInput
              aria-label="Your reflection"
              autoFocus={!saved}
              className="flex-1 web:resize-none px-4 py-2 font-regular text-body text-ink web:outline-none"
              multiline
              onChangeText={(text) => change(body.field.onChange, text)}
              placeholder="Write your reflection"
              placeholderTextColor={useColor("ink-soft")}
              textAlignVertical="top"
              value={body.field.value}
            />
          </View>
          <View className="max-h-[30%] min-h-13 flex-row items-center pb-1 pl-1">
            <EntryStatus
              body={body.field.value}
              error={body.fieldState.error?.message}
              isChanged={isChanged}
              isDraftStored={writes.isDraftStored}
            />
            {isChanged ? (
              <IconButton
                icon={saved ? Undo : Trash}
                label="Discard draft"
                onPress={async () =>
                  (await confirm(DISCARD)) && writes.discard()
                }
                tone="ink-soft"
              />
            ) : null}
            {saved ? (
              <IconButton
                icon={Trash}
                label="Delete entry"
                onPress={async () => (await confirm(DELETE)) && writes.remove()}
                tone="danger"
              />
            ) : null}
          </View>
        </View>
      </Page>
    </AboveKeyboard>
  );
}
