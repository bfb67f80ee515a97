import { PRAYER_BOOK_ID, type Shelf } from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";

export function ShelfGroup({ shelf }: { shelf: Shelf }) {
  const navigation = useNavigation();
  return (
    <View className="pb-3">
      <Group title={shelf.author}>
        {shelf.books.map(({ id, title }) => (
          <Row
            key={id}
            onPress={() =>
              id === PRAYER_BOOK_ID
                ? navigation.navigate("PrayerBook")
                : navigation.navigate("Book", { bookId: id })
            }
            title={title}
          />
        ))}
      </Group>
    </View>
  );
}
