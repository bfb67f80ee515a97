import {
  formatBadi,
  formatCivil,
  formatSeasonDay,
  seasonDayOf,
  toBadi,
} from "@devotional/almanac";
import { comingObservance } from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTextScale } from "@/lib/device/text-scale";
import { cn } from "@/lib/theme/cn";
import { useColor } from "@/lib/theme/colors";
import { SunsetLine } from "./SunsetLine";
import { SeaBackdrop, SkyBackdrop } from "./seascape/backdrops";
import { type Scene, skyColorOf } from "./seascape/scene";
import type { Day } from "./useDay";
import { describeComing } from "./words";

const COLUMN = "w-full max-w-page self-center px-4";

function ComingLine({ day }: { day: Day }) {
  const navigation = useNavigation();
  const { date } = day.moment;
  const coming = useMemo(() => comingObservance(date), [date]);
  return coming ? (
    <Touchable
      className="-mt-3 -mb-3.5 flex-row items-center gap-0.5 py-3.5"
      onPress={() => navigation.navigate("Day", { date: coming.date })}
    >
      <Text className="shrink font-medium" tone="ink" variant="caption">
        {describeComing(coming, day)}
      </Text>
      <Icon icon={ChevronRight} size={16} tone="ink" />
    </Touchable>
  ) : null;
}

/** Today's date stands in the sky, and what is coming lies on the water. */
export function SkyHeader({ day, scene }: { day: Day; scene: Scene }) {
  const { date } = day.moment;
  const season = seasonDayOf(date);
  const backgroundColor = useColor(skyColorOf(scene));
  // Larger text spans the screen, so it stands clear above the sun.
  const clearsSun = useTextScale() > 1.1;
  return (
    <View style={{ backgroundColor }}>
      {/* Fills the gap that opens when iOS bounces the page. */}
      <View
        className="absolute inset-x-0 -top-200 h-200"
        style={{ backgroundColor }}
      />
      <View>
        <SkyBackdrop {...scene} />
        <View className={cn(COLUMN, "min-h-26", clearsSun ? "pb-22" : "pb-9")}>
          <Text level={1} variant="title">
            {formatBadi(toBadi(date))} B.E.
          </Text>
          <Text>{formatCivil(date)}</Text>
          {season && season.id !== "fast" ? (
            <Text className="font-medium" tone="ink" variant="caption">
              {formatSeasonDay(season)}
            </Text>
          ) : null}
        </View>
      </View>
      <View>
        <SeaBackdrop {...scene} />
        <View
          className={cn(
            COLUMN,
            "pt-5",
            scene.mood === "festive" ? "pb-9" : "pb-6"
          )}
        >
          <SunsetLine {...day} />
          <ComingLine day={day} />
        </View>
      </View>
    </View>
  );
}
