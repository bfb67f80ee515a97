import { Text } from "@/components/ui/text";

/** A card shows the first six lines of a longer note, and the sheet all of it. */
export const isLongNote = (text: string): boolean =>
  text.length > 280 || text.split("\n", 7).length > 6;

interface Props {
  hasOtherVersions: boolean;
  text: string;
}

export function NoteText({ text, hasOtherVersions }: Props) {
  return (
    <>
      <Text numberOfLines={isLongNote(text) ? 6 : undefined}>{text}</Text>
      {hasOtherVersions ? (
        <Text className="font-medium" variant="caption">
          A restore kept another version of this note.
        </Text>
      ) : null}
    </>
  );
}
