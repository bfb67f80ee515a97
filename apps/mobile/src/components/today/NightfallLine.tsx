import { addDays, formatBadiDay, toBadi } from "@devotional/almanac";
import MoonStar from "lucide-react-native/icons/moon-star";
import Sunset from "lucide-react-native/icons/sunset";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type Day, labelTime } from "./day";

function describe(day: Day): string {
  const next = formatBadiDay(toBadi(addDays(day.date, 1)));
  const { sunset, hasSet } = day.nightfall;
  if (sunset === null) {
    return `No sunset today; ${next} is tomorrow`;
  }
  return hasSet
    ? `${next} has begun, at sunset (${labelTime(sunset, day)})`
    : `${next} from sunset, ${labelTime(sunset, day)}`;
}

export function NightfallLine(day: Day) {
  const { hasSet } = day.nightfall;
  const tone = hasSet ? "dusk" : "ink-soft";
  return (
    <View className="-mt-3 mb-1 flex-row items-center gap-1.5">
      <Icon icon={hasSet ? MoonStar : Sunset} size={16} tone={tone} />
      <Text className="flex-1" tone={tone} variant="caption">
        {describe(day)}
      </Text>
    </View>
  );
}
