import type { CivilDate } from "@devotional/almanac";
import { calendarDay, comingUp } from "@devotional/almanac/calendar";
import { useNavigation } from "@react-navigation/native";
import Gift from "lucide-react-native/icons/gift";
import { memo } from "react";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { markersOf } from "./markers";

/** Memoised, so that changing month draws only the grid. */
export const ComingUp = memo(({ today }: { today: CivilDate }) => {
  const navigation = useNavigation();
  return (
    <Group
      note="Each begins at sunset on the evening before."
      title="Coming up"
    >
      {comingUp(today).map(({ date, title, caption }) => {
        const [marker] = markersOf(calendarDay(date));
        return (
          <Row
            accent={marker?.accent}
            caption={caption}
            icon={marker?.icon ?? Gift}
            key={date}
            onPress={() => navigation.navigate("Day", { date })}
            title={title}
          />
        );
      })}
    </Group>
  );
});
