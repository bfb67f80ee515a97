import {
  isInPrayer,
  isSigned,
  labelledCitation,
  type Neighbour,
  type Section,
  selectPiece,
} from "@devotional/library";
import { useMemo } from "react";
import { View } from "react-native";
import { Footnotes } from "@/components/scripture/Footnotes";
import { PieceActions } from "@/components/scripture/PieceActions";
import { CARD } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import { useNeighbours } from "./useNeighbours";

export function SectionHeader({ section }: { section: Section }) {
  const { part, title, subtitle } = section;
  return (
    <View className="gap-1 px-6 pt-3 pb-2">
      {part && !title.startsWith(part) ? (
        <Text variant="label">{part}</Text>
      ) : null}
      <Text level={2} variant="title">
        {title}
      </Text>
      {subtitle ? <Text tone="ink-soft">{subtitle}</Text> : null}
    </View>
  );
}

interface StepProps {
  direction: "Previous" | "Next";
  neighbour: Neighbour | null;
  noun: "prayer" | "section";
  onTurn: (paragraphId: string) => void;
}

function Step({ direction, neighbour, noun, onTurn }: StepProps) {
  const hasLargeText = useHasLargeText();
  if (!neighbour) {
    return <View className="flex-1" />;
  }
  const side = direction === "Next" && "text-right";
  return (
    <View className={hasLargeText ? "w-full" : "flex-1"}>
      <Touchable
        aria-label={`${direction} ${noun}: ${neighbour.title}`}
        className={cn(CARD, "grow gap-0.5 px-4 py-3")}
        onPress={() => onTurn(neighbour.firstParagraphId)}
      >
        <Text className={cn(side)} tone="action" variant="strong">
          {direction} {noun}
        </Text>
        <Text className={cn(side)} numberOfLines={3} variant="caption">
          {neighbour.title}
        </Text>
      </Touchable>
    </View>
  );
}

/** Characters. Android fails on a very large intent, so a longer section is sent by paragraphs. */
const LONGEST_SHARED = 100_000;

export function SectionFooter({
  section,
  topicId,
  onTurn,
}: { section: Section; topicId?: string } & Pick<StepProps, "onTurn">) {
  const hasLargeText = useHasLargeText();
  const { previous, next } = useNeighbours(section, topicId);
  const piece = useMemo(() => selectPiece(section, section.id), [section]);
  const noun = isInPrayer(section.id) ? "prayer" : "section";
  const length = piece.paragraphs.reduce(
    (sum, { text }) => sum + text.length,
    0
  );
  return (
    <View className="gap-6 px-6 pt-3 pb-6">
      <View className="flex-row flex-wrap items-center">
        <View className={hasLargeText ? "w-full" : "flex-1"}>
          {isSigned(piece) ? null : (
            <Text className="font-medium" tone="ink" variant="caption">
              {section.author}
            </Text>
          )}
          <Text variant="caption">{labelledCitation(piece)}</Text>
        </View>
        {length > LONGEST_SHARED ? null : <PieceActions piece={piece} />}
      </View>
      <Footnotes sectionId={section.id} />
      <View className="flex-row flex-wrap gap-3">
        <Step
          direction="Previous"
          neighbour={previous}
          noun={noun}
          onTurn={onTurn}
        />
        <Step direction="Next" neighbour={next} noun={noun} onTurn={onTurn} />
      </View>
    </View>
  );
}
