import type { CivilDate } from "@devotional/almanac";
import {
  type DevotionKey,
  isCompleted,
  type Logs,
  type Occasion,
} from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { CARD } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { previewOf } from "@/lib/db/day-plan";
import { cn } from "@/lib/theme/cn";
import { WASH } from "@/lib/theme/colors";
import { OCCASIONS } from "./occasions";

const DUE = {
  morning: { card: "border-sun/50", disc: "bg-dawn" },
  evening: { card: "border-moon/40", disc: "bg-dusk" },
};

interface CardProps extends DevotionKey {
  className?: string;
  isDone?: boolean;
  isDue?: boolean;
  title?: string;
  /** Such as "06:00". */
  when?: string;
}

export function DevotionCard(props: CardProps) {
  const navigation = useNavigation();
  const { date, occasion, isDone, isDue, when } = props;
  const { name, icon, accent } = OCCASIONS[occasion];
  const title = props.title ?? name;
  // A finished card has no preview, since the plan may have changed since.
  const { minutes, subject } = previewOf(date, occasion);
  const facts = isDone ? ["Done"] : [when, `${minutes}\u00a0min`];
  const spoken = isDone ? facts : [subject, ...facts];
  const discTone = isDone ? accent : "ink-soft";
  return (
    <Touchable
      aria-label={[title, ...spoken].filter(Boolean).join(", ")}
      className={cn(
        CARD,
        "gap-1.5 p-3.5 pb-2.5",
        isDue && [WASH[accent], DUE[occasion].card],
        props.className
      )}
      onPress={() => navigation.navigate("Devotion", { occasion, date })}
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} tone={accent} />
        <Text className="shrink" variant="heading">
          {title}
        </Text>
      </View>
      {isDone ? null : (
        <Text tone="ink" variant="caption">
          {subject}
        </Text>
      )}
      <View className="mt-auto -mr-1 flex-row items-center gap-1">
        <Text
          className="flex-1 font-medium"
          tone={isDone || isDue ? accent : "ink-soft"}
          variant="caption"
        >
          {facts.filter(Boolean).join(" · ")}
        </Text>
        <View
          className={cn(
            "size-8 items-center justify-center rounded-full",
            isDone && WASH[accent],
            isDue && DUE[occasion].disc
          )}
        >
          <Icon
            icon={isDone ? Check : ArrowRight}
            size={18}
            tone={isDue ? "on-fill" : discTone}
          />
        </View>
      </View>
    </Touchable>
  );
}

interface Props {
  date: CivilDate;
  due?: Occasion;
  logs: Logs;
  when?: Record<Occasion, string>;
}

/** A date's two devotions, side by side. With large text they stack, the due one first. */
export function DevotionCards({ date, logs, due, when }: Props) {
  const isStacked = useHasLargeText();
  const order: Occasion[] = ["morning", "evening"];
  if (isStacked && due === "evening") {
    order.reverse();
  }
  return (
    <View className={cn("gap-3", !isStacked && "flex-row")}>
      {order.map((occasion) => (
        <DevotionCard
          className={cn(!isStacked && "flex-1")}
          date={date}
          isDone={isCompleted({ logs, date, occasion })}
          isDue={occasion === due}
          key={occasion}
          occasion={occasion}
          when={when?.[occasion]}
        />
      ))}
    </View>
  );
}
