import type { CitedText, Lesson } from "@devotional/library";
import LibraryBig from "lucide-react-native/icons/library-big";
import { Fragment } from "react";
import { View } from "react-native";
import { PieceView } from "@/components/scripture/PieceView";
import { IN_FULL_LIBRARY } from "@/components/scripture/SourceRow";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Part } from "@/components/ui/part";
import { Text } from "@/components/ui/text";

function AbsentPassages({ passages }: { passages: CitedText[] }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={LibraryBig} />
        <Text className="flex-1" variant="strong">
          {IN_FULL_LIBRARY}
        </Text>
      </View>
      {passages.map(({ author, citation }) => (
        <View key={citation}>
          <Text className="font-medium" tone="ink" variant="caption">
            {author}
          </Text>
          <Text variant="caption">{citation}</Text>
        </View>
      ))}
      <Divider />
      <Text variant="caption">
        This is the starter edition, which holds three books. The rest are also
        in the Bahá’í Reference Library, at bahai.org/library.
      </Text>
    </Card>
  );
}

export function LessonText({ lesson }: { lesson: Lesson }) {
  const { introduction, sources, passages, prompt } = lesson;
  const absent = passages.filter(({ piece }) => !piece);
  const pieces = passages.flatMap(({ piece }) => piece ?? []);
  return (
    <>
      <View className="gap-3">
        {introduction.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        {sources.length > 0 ? (
          <Text variant="caption">
            Based on: {sources.map(({ citation }) => citation).join("; ")}
          </Text>
        ) : null}
      </View>
      <Part label="Read">
        {absent.length > 0 ? <AbsentPassages passages={absent} /> : null}
        {pieces.map((piece, position) => (
          <Fragment key={piece.paragraphs[0]?.id}>
            {position > 0 ? <Divider /> : null}
            <PieceView piece={piece} />
          </Fragment>
        ))}
      </Part>
      <Part label="Reflect">
        <Text className="font-medium" variant="heading">
          {prompt}
        </Text>
      </Part>
    </>
  );
}
