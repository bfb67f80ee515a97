import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import { MarkRow } from "@/components/marks/MarkRow";
import type { OpenMarks } from "@/components/marks/useMarksSheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { ListedMark } from "@/lib/db/marks";

/** So that a common word's notes do not bury the library's results. */
const SHOWN_AT_FIRST = 2;

interface Props {
  hasHitsBelow: boolean;
  notes: ListedMark[];
  openMarks: OpenMarks;
}

export function FoundNotes({ notes, hasHitsBelow, openMarks }: Props) {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? notes : notes.slice(0, SHOWN_AT_FIRST);
  return (
    <View>
      <Text className="px-1 pb-2" level={2} variant="label">
        Your notes
      </Text>
      {shown.map((note) => (
        <MarkRow
          key={note.id}
          mark={note}
          onChange={() => openMarks(note, "note")}
          onRead={() => {
            Keyboard.dismiss();
            navigation.navigate("Reader", { paragraphId: note.paragraphId });
          }}
        />
      ))}
      {shown.length < notes.length && (
        <Button
          className="mb-3"
          label="Show more notes"
          onPress={() => setShowsAll(true)}
          variant="outline"
        />
      )}
      {hasHitsBelow ? (
        <Text className="px-1 py-2" level={2} variant="label">
          In the library
        </Text>
      ) : null}
    </View>
  );
}
