import { type CivilDate, formatBadiDay, toBadi } from "@devotional/almanac";
import {
  isCompleted,
  type Moment,
  type Occasion,
  occasionAt,
  openLastNight,
} from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { OCCASIONS } from "@/components/devotion/occasions";
import { CARD } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tile";
import { Touchable } from "@/components/ui/touchable";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { useDevotionHistory } from "@/lib/db/devotions";
import { useSettings } from "@/lib/db/settings";
import { cn } from "@/lib/theme/cn";
import { WASH } from "@/lib/theme/colors";

interface CardProps {
  caption: string;
  date: CivilDate;
  isDone: boolean;
  isNow: boolean;
  occasion: Occasion;
  title?: string;
}

function OccasionCard({ occasion, date, isDone, isNow, ...text }: CardProps) {
  const navigation = useNavigation();
  const { name, icon, accent } = OCCASIONS[occasion];
  const title = text.title ?? name;
  const caption = isDone ? "Done" : text.caption;
  const isWashed = isNow && !isDone;
  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      className={cn(
        CARD,
        "flex-row items-center gap-3 p-4",
        isWashed && WASH[accent]
      )}
      onPress={() => navigation.navigate("Devotion", { occasion, date })}
    >
      <Tile
        accent={accent}
        className={cn(isWashed && "bg-surface")}
        icon={icon}
      />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text tone={isDone ? accent : "ink-soft"} variant="caption">
          {caption}
        </Text>
      </View>
      <Icon
        icon={isDone ? Check : ChevronRight}
        tone={isDone || isWashed ? accent : "ink-soft"}
      />
    </Touchable>
  );
}

export function OccasionCards({ moment }: { moment: Moment }) {
  const { logs } = useDevotionHistory();
  const { morningTime, eveningTime } = useSettings();
  const showTime = useTimeFormat();
  const { date, time } = moment;
  const lastNight = openLastNight({ logs, clock: moment });
  const current = occasionAt({ time, morningTime, eveningTime });
  const todays = (occasion: Occasion) => ({
    occasion,
    date,
    isDone: isCompleted({ logs, date, occasion }),
    isNow: !lastNight && occasion === current,
  });
  return (
    <>
      {lastNight ? (
        <OccasionCard
          caption={formatBadiDay(toBadi(lastNight))}
          date={lastNight}
          isDone={false}
          isNow
          occasion="evening"
          title="Last night’s Evening"
        />
      ) : null}
      <OccasionCard caption={showTime(morningTime)} {...todays("morning")} />
      <OccasionCard caption={showTime(eveningTime)} {...todays("evening")} />
    </>
  );
}
