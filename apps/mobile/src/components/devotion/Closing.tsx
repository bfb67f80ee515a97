import { type CivilDate, formatCivil, holyDayOn } from "@devotional/almanac";
import { type Occasion, stillCounts } from "@devotional/practice";
import { StackActions, useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMoment } from "@/hooks/useMoment";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { OCCASIONS } from "./occasions";
import { useCompletion } from "./useCompletion";

interface Props {
  date: CivilDate;
  occasion: Occasion;
  onCelebrate: () => void;
}

/** What follows the prayer: the button, and afterwards a still line. */
export function Closing({ date, occasion, onCelebrate }: Props) {
  const navigation = useNavigation();
  const clock = useMoment();
  const showTime = useTimeFormat();
  const { name, accent } = OCCASIONS[occasion];
  const { isDone, isFullDay, completedTime, complete } = useCompletion({
    date,
    occasion,
    message: `${name} devotion complete`,
    onFullDay: holyDayOn(date)?.solemn ? undefined : onCelebrate,
  });

  if (isDone) {
    return (
      <View className="gap-3">
        <View className="min-h-12 items-center justify-center">
          <View className="max-w-full flex-row items-center gap-2">
            <Icon icon={Check} tone={accent} />
            <Text className="shrink" tone={accent} variant="strong">
              {completedTime
                ? `Completed at ${showTime(completedTime)}`
                : "Completed"}
            </Text>
          </View>
          {isFullDay ? (
            <Text className="text-center" variant="caption">
              Morning and evening, both kept.
            </Text>
          ) : null}
        </View>
        <Button
          icon={NotebookPen}
          label="Write a reflection"
          onPress={() => navigation.navigate("Entry")}
          variant="outline"
        />
        <Button
          label="Back to Today"
          onPress={() =>
            navigation.dispatch(StackActions.popTo("Tabs", { screen: "Today" }))
          }
          variant="plain"
        />
      </View>
    );
  }

  if (!stillCounts({ date, clock })) {
    const todays = { occasion, date: clock.date };
    return (
      <View className="gap-3">
        <Text className="text-center" tone="ink-soft">
          This devotion was for {formatCivil(date)}. A new day has begun.
        </Text>
        <Button
          label={`Open today’s ${name}`}
          onPress={() =>
            navigation.dispatch(StackActions.replace("Devotion", todays))
          }
          variant={accent}
        />
      </View>
    );
  }

  return (
    <Button
      className="min-h-14 rounded-card"
      label="Mark complete"
      onPress={complete}
      variant={accent}
    />
  );
}
