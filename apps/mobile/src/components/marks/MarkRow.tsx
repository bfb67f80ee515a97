import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { Text as Span, View } from "react-native";
import { Extract } from "@/components/scripture/Extract";
import { Button } from "@/components/ui/button";
import { CARD } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ListedMark } from "@/lib/db/marks";
import { cn } from "@/lib/theme/cn";
import { COLOURS } from "./colours";
import { isLongNote, NoteText } from "./NoteText";

interface Props {
  mark: ListedMark;
  onChange: () => void;
  onRead: () => void;
}

export function MarkRow({ mark, onRead, onChange }: Props) {
  const colour = mark.colour && COLOURS[mark.colour];
  const hasOtherVersions = mark.otherVersions.length > 0;
  return (
    <View className={cn(CARD, "mb-3 flex-row flex-wrap items-start")}>
      <Touchable
        className="flex-1 gap-1 py-3 pl-4"
        onPress={mark.isPresent ? onRead : onChange}
      >
        <Extract>
          <Span className={colour?.className}>{mark.openingWords}</Span>
        </Extract>
        <Text variant="caption">
          {colour ? `${mark.citation} · ${colour.name}` : mark.citation}
        </Text>
        {mark.isDraft ? (
          <Text className="pt-1 font-medium" tone="action" variant="caption">
            Draft
          </Text>
        ) : null}
        {mark.noteText === null ? null : (
          <NoteText hasOtherVersions={hasOtherVersions} text={mark.noteText} />
        )}
        {mark.isPresent ? null : (
          <Text className="font-medium" variant="caption">
            This passage is not in this edition of the library.
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Change ${mark.kind}: ${mark.citation}`}
        onPress={onChange}
        tone="ink-soft"
      />
      {hasOtherVersions || isLongNote(mark.noteText ?? "") ? (
        <Button
          accessibilityHint={mark.citation}
          className="w-full rounded-none border-hairline border-t"
          label={
            hasOtherVersions ? "Compare the versions" : "Read the whole note"
          }
          onPress={onChange}
          variant="plain"
        />
      ) : null}
    </View>
  );
}
