import {
  MARK_COLOURS,
  type MarkTarget,
  type ParagraphMarks,
} from "@devotional/storage";
import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkX from "lucide-react-native/icons/bookmark-x";
import Check from "lucide-react-native/icons/check";
import Eraser from "lucide-react-native/icons/eraser";
import PenLine from "lucide-react-native/icons/pen-line";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useMarkActions } from "@/lib/db/marks";
import { cn } from "@/lib/theme/cn";
import { COLOURS } from "./colours";
import { SendButtons } from "./SendButtons";

function noteAction({ note, draft }: ParagraphMarks): string {
  if (draft !== undefined) {
    return "Continue note";
  }
  return note ? "Edit note" : "Add note";
}

interface Props {
  marks: ParagraphMarks;
  onDone: () => void;
  onNote: () => void;
  target: MarkTarget;
}

export function MarkChoices({ target, marks, onNote, onDone }: Props) {
  const actions = useMarkActions(target);
  const finish = async (write: Promise<boolean>) => (await write) && onDone();
  return (
    <>
      <Text className="pt-1" level={2} variant="label">
        Highlight
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {MARK_COLOURS.map((colour) => {
          const isCurrent = colour === marks.colour;
          return (
            <Touchable
              aria-label={`Highlight ${colour}${isCurrent ? ", current" : ""}`}
              className={cn(
                "grow flex-row items-center justify-center gap-1 rounded-control border px-2",
                COLOURS[colour].className,
                isCurrent ? "border-ink" : "border-hairline"
              )}
              key={colour}
              onPress={() =>
                finish(actions.save({ kind: "highlight", colour }))
              }
            >
              {isCurrent ? <Icon icon={Check} size={16} tone="ink" /> : null}
              <Text className="font-medium" tone="ink" variant="caption">
                {COLOURS[colour].name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Group>
        {marks.colour ? (
          <Row
            icon={Eraser}
            onPress={() => finish(actions.remove("highlight"))}
            title="Remove highlight"
            trailing={null}
          />
        ) : null}
        <Row icon={PenLine} onPress={onNote} title={noteAction(marks)} />
        <Row
          icon={marks.isBookmarked ? BookmarkX : Bookmark}
          onPress={() =>
            finish(
              marks.isBookmarked
                ? actions.remove("bookmark")
                : actions.save({ kind: "bookmark" })
            )
          }
          title={marks.isBookmarked ? "Remove bookmark" : "Bookmark"}
          trailing={null}
        />
      </Group>
      <SendButtons onDone={onDone} paragraphId={target.paragraphId} />
    </>
  );
}
