import {
  countKeptDays,
  type Moment,
  streakOn,
  wakingDate,
} from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import Leaf from "lucide-react-native/icons/leaf";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { countDays } from "@/lib/count-days";
import { useKeptRuns, useRecentDevotions } from "@/lib/db/devotions";

/** The bar stays put, so its text grows only as far as it fits. */
const LARGEST_TEXT = 1.35;

/** Neutral until today is kept, then warm. The total joins it once the two differ. */
export function StreakCount({ moment }: { moment: Moment }) {
  const navigation = useNavigation();
  const runs = useKeptRuns();
  const { date: today, time, utcOffsetMinutes } = moment;
  const { count } = streakOn({ logs: runs, today, time, utcOffsetMinutes });
  const total = countKeptDays(runs, today);
  const since = wakingDate(moment);
  const isKept = useRecentDevotions().some((log) => log.localDate >= since);
  return (
    <>
      <Touchable
        accessibilityHint="Opens the calendar"
        aria-label={`Streak: ${countDays(count)}`}
        className="justify-center"
        onPress={() => navigation.navigate("Tabs", { screen: "Calendar" })}
      >
        <View className="flex-row items-center gap-1.5 rounded-full bg-glass px-3 py-1.5">
          <Icon icon={Leaf} size={15} tone={isKept ? "dawn" : "ink"} />
          <Text
            className="font-semibold text-label"
            maxFontSizeMultiplier={LARGEST_TEXT}
            tone={isKept ? "dawn" : "ink"}
          >
            {countDays(count)}
          </Text>
        </View>
      </Touchable>
      {total > count ? (
        <Text
          className="shrink pl-2.5 font-medium text-label"
          maxFontSizeMultiplier={LARGEST_TEXT}
        >
          {total} kept in all
        </Text>
      ) : null}
    </>
  );
}
