import { useNavigation } from "@react-navigation/native";
import BookHeart from "lucide-react-native/icons/book-heart";
import { ObligatoryPrayerRow } from "@/components/obligatory-prayer/ObligatoryPrayerRow";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";

export function PrayerRows() {
  const navigation = useNavigation();
  return (
    <Group>
      <ObligatoryPrayerRow />
      <Row
        caption="A prayer for every need"
        icon={BookHeart}
        onPress={() => navigation.navigate("PrayerBook")}
        title="Prayer book"
      />
    </Group>
  );
}
