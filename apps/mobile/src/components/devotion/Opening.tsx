import {
  type CivilDate,
  formatBadi,
  holyDayOn,
  toBadi,
} from "@devotional/almanac";
import type { Occasion } from "@devotional/practice";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { OCCASIONS } from "./occasions";
import { Sky } from "./Sky";

interface Props {
  date: CivilDate;
  occasion: Occasion;
}

/** A moment's pause before the first words. A Holy Day is named, since the texts are its own. */
export function Opening({ date, occasion }: Props) {
  const holyDay = holyDayOn(date);
  return (
    <View className="items-center">
      <Sky occasion={occasion} />
      <Text className="mt-3 text-center" level={1} variant="title">
        {OCCASIONS[occasion].name}
      </Text>
      <Text className="mt-0.5 text-center" variant="caption">
        {formatBadi(toBadi(date))}
        {holyDay ? ` · ${holyDay.name}` : null}
      </Text>
    </View>
  );
}
