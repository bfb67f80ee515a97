import { type Contents, MESSAGES_ID, sectionIdOf } from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import BookOpen from "lucide-react-native/icons/book-open";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/ui/banner";
import { Text } from "@/components/ui/text";
import { useReadingPosition } from "@/lib/db/reading-position";
import { ContentsRow } from "./ContentsRow";
import { YearGrid } from "./YearGrid";

interface Props {
  book: Contents;
  /** The year whose messages to list. Without one that has any, the years are listed. */
  part?: string;
}

export function ContentsList({ book, part }: Props) {
  const sections =
    book.id === MESSAGES_ID
      ? book.sections.filter((section) => section.part === part)
      : book.sections;
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const position = useReadingPosition(book.id).data;
  const current =
    position && book.sections.find(({ id }) => id === sectionIdOf(position));
  const read = (paragraphId: string) =>
    navigation.navigate("Reader", { paragraphId, isReading: true });

  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingBottom: bottom + 12,
      }}
      data={sections}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={<YearGrid book={book} />}
      ListHeaderComponent={
        <View className="gap-3 pt-4 pb-3">
          <View className="gap-0.5">
            <Text level={2} variant="title">
              {book.title}
            </Text>
            <Text tone="ink-soft">{book.author}</Text>
          </View>
          {current ? (
            <Banner
              accent="action"
              icon={BookOpen}
              message={current.title}
              onPress={() => read(position)}
              title="Continue reading"
            />
          ) : null}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <ContentsRow
          author={item.author === book.author ? null : item.author}
          entry={item}
          isFirstOfPart={sections[index - 1]?.part !== item.part}
          isLastOfPart={sections[index + 1]?.part !== item.part}
          onPress={() => read(item.firstParagraphId)}
        />
      )}
    />
  );
}
