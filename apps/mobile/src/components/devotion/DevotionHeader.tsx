import {
  feastOn,
  formatBadi,
  formatCivil,
  holyDayOn,
  toBadi,
} from "@devotional/almanac";
import { type DevotionKey, observedDateOf } from "@devotional/practice";
import { useState } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/useMoment";
import { OCCASIONS } from "./occasions";
import { Sky } from "./Sky";

/** Names the Badí‘ day that the texts belong to, which for an Evening is the next. */
export function DevotionHeader({ date, occasion }: DevotionKey) {
  // Fixed on opening, so that midnight does not move the page.
  const [openedOn] = useState(useToday());
  const observed = observedDateOf({ date, occasion });
  const holyDay = holyDayOn(observed);
  const observance = holyDay?.name ?? feastOn(observed);
  const { name, accent } = OCCASIONS[occasion];
  return (
    <View className="items-center gap-0.5">
      <Sky isSolemn={holyDay?.solemn} occasion={occasion} />
      <Text className="mt-2.5 text-center" level={1} variant="title">
        {name}
      </Text>
      {observance ? (
        <Text
          className="text-center"
          tone={holyDay?.solemn ? "ink" : accent}
          variant="strong"
        >
          {observance}
        </Text>
      ) : null}
      <Text className="text-center" variant="caption">
        {occasion === "evening" ? "The eve of " : null}
        {formatBadi(toBadi(observed))}
      </Text>
      {date === openedOn ? null : (
        <Text className="text-center" variant="caption">
          {formatCivil(date)}
        </Text>
      )}
    </View>
  );
}
