import type { Footnote, Paragraph } from "@devotional/library";
import { View } from "react-native";
import { Citation } from "@/components/scripture/Citation";
import { FootnoteText } from "@/components/scripture/Footnotes";
import { ScriptureText } from "@/components/scripture/ScriptureText";
import { SourceRow } from "@/components/scripture/SourceRow";
import { Group } from "@/components/ui/card";
import { PageScroll } from "@/components/ui/page";
import { Text } from "@/components/ui/text";
import type { PrayerText } from "@/lib/db/obligatory-prayers";
import { cn } from "@/lib/theme/cn";
import { PrayerControls } from "./PrayerControls";
import { PrayerHeader } from "./PrayerHeader";
import { splitIntoParts } from "./parts";
import { usePrayerScroll } from "./usePrayerScroll";

/** Its footnotes follow at once, since no one turns to the foot of the page in mid-prayer. */
function PrayerParagraph({
  id,
  kind,
  text,
  footnotes,
}: Paragraph & { footnotes: Footnote[] }) {
  return (
    <View
      className={cn(
        "gap-2",
        kind === "rubric" && "border-edge border-l-2 pl-4"
      )}
    >
      <ScriptureText kind={kind}>{text}</ScriptureText>
      {footnotes
        .filter(({ paragraphId }) => paragraphId === id)
        .map((footnote) => (
          <FootnoteText key={footnote.number} {...footnote} />
        ))}
    </View>
  );
}

export function PrayerView({ text }: { text: PrayerText }) {
  const { prayer, piece, footnotes, notes, laws } = text;
  const parts = splitIntoParts(piece.paragraphs);
  const { scrollRef, ...scroll } = usePrayerScroll(prayer, parts.length);
  return (
    <>
      <PageScroll
        className="gap-0 pt-0"
        onContentSizeChange={scroll.onContentSizeChange}
        onLayout={scroll.onViewportLayout}
        onScroll={scroll.onScroll}
        ref={scrollRef}
      >
        <View className="gap-3 py-3" onLayout={scroll.onBlockLayout(0)}>
          <PrayerHeader {...text} />
        </View>
        {parts.map((part, index) => (
          <View
            className="gap-4 px-2 py-3"
            key={part[0]?.id}
            onLayout={scroll.onBlockLayout(index + 1)}
          >
            {part.map((paragraph) => (
              <PrayerParagraph
                footnotes={footnotes}
                key={paragraph.id}
                {...paragraph}
              />
            ))}
          </View>
        ))}
        <View className="gap-2 px-2 pb-4">
          <Citation piece={piece} />
          {notes.length > 0 && (
            <Text className="pt-5" level={2} variant="label">
              From the book’s notes
            </Text>
          )}
          {notes.map((note) => (
            <ScriptureText key={note.id} kind="note">
              {note.text}
            </ScriptureText>
          ))}
        </View>
        <Group title="In the texts">
          {laws.map((law) => (
            <SourceRow key={law.title} {...law} />
          ))}
        </Group>
      </PageScroll>
      <PrayerControls
        hasParts={parts.length > 1}
        next={scroll.next}
        onNext={scroll.goToNext}
      />
    </>
  );
}
