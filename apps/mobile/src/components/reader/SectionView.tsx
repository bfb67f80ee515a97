import {
  markTargetOf,
  type Section,
  type SectionParagraph,
  selectPiece,
} from "@devotional/library";
import type { ParagraphMarks, ReadingPosition } from "@devotional/storage";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMarksSheet } from "@/components/marks/useMarksSheet";
import { Button } from "@/components/ui/button";
import { openingOf, type ReaderParams } from "./opening";
import { ReaderParagraph } from "./ReaderParagraph";
import { SectionFooter, SectionHeader } from "./section-ends";
import { useSavedScrollPosition } from "./useSavedScrollPosition";

interface Props {
  marks: Record<string, ParagraphMarks>;
  onPlace: (paragraphId: string) => void;
  onTurn: (paragraphId: string) => void;
  params: ReaderParams;
  position: ReadingPosition | null;
  section: Section;
}

const idOf = ({ id }: SectionParagraph) => id;

export function SectionView({
  section,
  marks,
  params,
  position,
  onTurn,
  onPlace,
}: Props) {
  const [opening] = useState(() => openingOf(section, params, position));
  const { listProps, moveHere } = useSavedScrollPosition({
    section,
    opening,
    onPlace,
  });
  const { bottom } = useSafeAreaInsets();
  const { open, sheet } = useMarksSheet();
  const visitedId = opening.arrival === "visit" ? params.paragraphId : null;

  const onMark = useCallback(
    ({ id }: SectionParagraph, view?: "note") =>
      open(markTargetOf(selectPiece(section, id)), view),
    [open, section]
  );

  return (
    <>
      <FlashList
        {...listProps}
        contentContainerStyle={{ paddingBottom: bottom }}
        data={section.paragraphs}
        keyboardShouldPersistTaps="handled"
        keyExtractor={idOf}
        ListFooterComponent={
          <SectionFooter
            onTurn={onTurn}
            section={section}
            topicId={params.topic}
          />
        }
        ListHeaderComponent={<SectionHeader section={section} />}
        renderItem={({ item, index }) => (
          <ReaderParagraph
            isPointedOut={item.id === visitedId}
            marks={marks[item.id]}
            onMark={onMark}
            ordinal={index + 1}
            paragraph={item}
            query={item.id === visitedId ? opening.query : null}
          />
        )}
        testID="section"
      />
      {moveHere ? (
        <View
          className="border-hairline border-t"
          style={{ paddingBottom: bottom }}
        >
          <Button
            accessibilityHint="Continue reading will open this book here"
            label="Move my place here"
            onPress={moveHere}
            variant="plain"
          />
        </View>
      ) : null}
      {sheet}
    </>
  );
}
