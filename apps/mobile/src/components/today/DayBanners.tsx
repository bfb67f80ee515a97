import {
  addDays,
  type CivilDate,
  feastOn,
  holyDayOn,
} from "@devotional/almanac";
import { fastOutlookAt } from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { CARD } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import type { Day } from "./useDay";
import { capitalise, describeEve, describeFast, describeToday } from "./words";

function ObservanceBanner({ date, when }: { date: CivilDate; when: string }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate("Day", { date });
  const holyDay = holyDayOn(date);
  const feast = feastOn(date);
  if (holyDay) {
    return (
      <Banner
        accent={holyDay.solemn ? undefined : "action"}
        icon={Star}
        message={`Holy Day${feast ? ` and ${feast}` : ""}, ${when}`}
        onPress={open}
        title={holyDay.name}
      />
    );
  }
  return feast ? (
    <Banner
      accent="dusk"
      icon={Users}
      message={capitalise(when)}
      onPress={open}
      title={feast}
    />
  ) : null;
}

function FastBanner({ day }: { day: Day }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const outlook = fastOutlookAt(day);
  if (!outlook) {
    return null;
  }
  const { kind, fastDate } = outlook.next;
  const { title, event, note } = describeFast(outlook, day);
  return (
    <Touchable
      className={cn(CARD, "flex-row items-center gap-3 px-4 py-2")}
      onPress={() => navigation.navigate("Day", { date: fastDate })}
    >
      {hasLargeText ? null : (
        <Icon icon={kind === "sunrise" ? Sunrise : Sunset} tone="dawn" />
      )}
      <View className="flex-1">
        <Text className="font-semibold" tone="dawn" variant="caption">
          {title}
        </Text>
        <Text variant="heading">{event}</Text>
        <Text variant="caption">{note}</Text>
      </View>
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

/** Today's Holy Day or Feast, tomorrow's on its eve, and the Fast. No date has all three. */
export function DayBanners({ day }: { day: Day }) {
  const { date } = day.moment;
  return (
    <>
      <ObservanceBanner date={date} when={describeToday(day)} />
      <ObservanceBanner date={addDays(date, 1)} when={describeEve(day)} />
      <FastBanner day={day} />
    </>
  );
}
