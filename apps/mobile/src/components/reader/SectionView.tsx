import {
  citationOf,
  openingWordsOf,
  type Section,
  type SectionParagraph,
} from "@devotional/library";
import { matchDepth, parseQuery } from "@devotional/library/search";
import type { ParagraphMarks } from "@devotional/storage";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMarksSheet } from "@/components/marks/useMarksSheet";
import { ReaderParagraph } from "./ReaderParagraph";
import { SectionFooter, SectionHeader } from "./section-ends";
import { useSavedScrollPosition } from "./useSavedScrollPosition";

interface Props {
  isReading: boolean;
  marks: Record<string, ParagraphMarks>;
  onPlace: (paragraphId: string) => void;
  onTurn: (paragraphId: string) => void;
  paragraphId: string;
  /** Where reading has got to. A reloaded page opens there instead. */
  place?: string;
  search: string;
  section: Section;
}

const idOf = ({ id }: SectionParagraph) => id;

export function SectionView({
  section,
  marks,
  onTurn,
  onPlace,
  place,
  ...opening
}: Props) {
  const [resumedAt] = useState(place);
  const { paragraphId, search, isReading } = resumedAt
    ? { paragraphId: resumedAt, search: "", isReading: true }
    : opening;
  const { paragraphs } = section;
  const { bottom } = useSafeAreaInsets();
  const { open, sheet } = useMarksSheet();

  const { query, landing } = useMemo(() => {
    const parsed = parseQuery(search);
    const found = typeof parsed === "string" ? null : parsed;
    // Editions break a few sections differently, so the paragraph may be absent.
    const index = Math.max(0, paragraphs.map(idOf).indexOf(paragraphId));
    const depth = found ? matchDepth(paragraphs[index]?.text ?? "", found) : 0;
    return { query: found, landing: { index, depth, isReading } };
  }, [search, paragraphs, paragraphId, isReading]);
  const placeKeeping = useSavedScrollPosition({ section, landing, onPlace });

  const onMark = useCallback(
    (paragraph: SectionParagraph, view?: "note") =>
      open(
        {
          paragraphId: paragraph.id,
          citation: citationOf(section, paragraph),
          openingWords: openingWordsOf(paragraph.text),
        },
        view
      ),
    [open, section]
  );

  return (
    <>
      <FlashList
        {...placeKeeping}
        contentContainerStyle={{ paddingBottom: bottom }}
        data={paragraphs}
        keyboardShouldPersistTaps="handled"
        keyExtractor={idOf}
        ListFooterComponent={
          <SectionFooter onTurn={onTurn} section={section} />
        }
        ListHeaderComponent={<SectionHeader section={section} />}
        renderItem={({ item, index }) => (
          <ReaderParagraph
            isPointedOut={!isReading && item.id === paragraphId}
            marks={marks[item.id]}
            onMark={onMark}
            ordinal={index + 1}
            paragraph={item}
            query={item.id === paragraphId ? query : null}
          />
        )}
        testID="section"
      />
      {sheet}
    </>
  );
}
