import type { SectionParagraph } from "@devotional/library";
import type { Query } from "@devotional/library/search";
import type { ParagraphMarks } from "@devotional/storage";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import PenLine from "lucide-react-native/icons/pen-line";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { isLongNote, NoteText } from "@/components/marks/NoteText";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { ParagraphText } from "./ParagraphText";

interface Props {
  isPointedOut: boolean;
  marks: ParagraphMarks | undefined;
  onMark: (paragraph: SectionParagraph, view?: "note") => void;
  ordinal: number;
  paragraph: SectionParagraph;
  /** The search that led here, whose words are marked. */
  query: Query | null;
}

function Note({
  marks,
  onPress,
}: {
  marks: ParagraphMarks;
  onPress: () => void;
}) {
  const isDraft = marks.draft !== undefined;
  const text = marks.draft ?? marks.note;
  if (text === undefined) {
    return null;
  }
  return (
    <Touchable
      className="mt-2 flex-row gap-2 rounded-card border border-hairline bg-surface p-3"
      onPress={onPress}
    >
      <View className="pt-0.5">
        <Icon icon={PenLine} size={16} tone="action" />
      </View>
      <View className="flex-1">
        <Text className="font-medium" tone="action" variant="caption">
          {isDraft ? "Your note, not yet saved" : "Your note"}
        </Text>
        <NoteText hasOtherVersions={Boolean(marks.otherVersions)} text={text} />
        {isLongNote(text) ? (
          <Text className="pt-1 font-medium" tone="action" variant="caption">
            Read the whole note
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export const ReaderParagraph = memo(function Row({
  paragraph,
  ordinal,
  marks = {},
  isPointedOut,
  query,
  onMark,
}: Props) {
  const { colour, isBookmarked } = marks;
  const name = [
    `Mark paragraph ${ordinal}`,
    colour && `highlighted ${colour}`,
    isBookmarked && "bookmarked",
  ];
  return (
    <View
      className="min-h-12 py-2 pr-8 pl-6"
      testID={`paragraph-${paragraph.id}`}
      {...(isPointedOut && { "aria-current": "location" })}
    >
      {isPointedOut ? (
        <View className="absolute inset-y-3 left-2 w-1 rounded-full bg-action" />
      ) : null}
      {/* Not a control: the text is read as text, and the dots do the same job. */}
      <Pressable
        accessible={false}
        className="cursor-auto gap-2.5"
        onLongPress={() => onMark(paragraph)}
        tabIndex={-1}
      >
        <ParagraphText colour={colour} paragraph={paragraph} query={query} />
      </Pressable>
      <Touchable
        aria-label={name.filter(Boolean).join(", ")}
        className="absolute top-0 right-0 items-end justify-center pr-2"
        onPress={() => onMark(paragraph)}
      >
        {isBookmarked ? (
          <Icon icon={BookmarkCheck} size={18} tone="action" />
        ) : (
          <Icon icon={EllipsisVertical} size={16} tone="edge" />
        )}
      </Touchable>
      <Note marks={marks} onPress={() => onMark(paragraph, "note")} />
    </View>
  );
});
