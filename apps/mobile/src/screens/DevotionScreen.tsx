import { isCivilDate } from "@devotional/almanac";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { Closing } from "@/components/devotion/Closing";
import { DevotionText } from "@/components/devotion/DevotionText";
import { FullDay } from "@/components/devotion/FullDay";
import { Opening } from "@/components/devotion/Opening";
import { OCCASIONS } from "@/components/devotion/occasions";
import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useToday } from "@/hooks/useMoment";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { dayPlanQuery } from "@/lib/db/day-plan";
import type { ScreenProps } from "@/lib/routes";

const OPENING_TITLE_END = 140;

export function DevotionScreen({ route: { params } }: ScreenProps<"Devotion">) {
  const today = useToday();
  const occasion = params.occasion === "evening" ? "evening" : "morning";
  // Fixed on opening, so that the text never changes mid-reading.
  const [date] = useState(
    params.date && isCivilDate(params.date) && params.date <= today
      ? params.date
      : today
  );
  const [isCelebrating, setIsCelebrating] = useState(false);
  const plan = useQuery(dayPlanQuery(date));
  const { name, accent } = OCCASIONS[occasion];
  useScreenAwake();

  return (
    <>
      <Screen
        actions={<TextSizeControl />}
        className="gap-9 px-6 pt-0"
        leading="close"
        title={name}
        titleEnd={OPENING_TITLE_END}
      >
        <Opening date={date} occasion={occasion} />
        <QueryState query={plan} what="this devotion">
          {(dayPlan) => (
            <>
              <DevotionText accent={accent} devotion={dayPlan[occasion]} />
              {/* Room for what replaces the button, so that it appears in view. */}
              <View className="min-h-44">
                <Closing
                  date={date}
                  occasion={occasion}
                  onCelebrate={() => setIsCelebrating(true)}
                />
              </View>
            </>
          )}
        </QueryState>
      </Screen>
      {isCelebrating ? <FullDay onEnd={() => setIsCelebrating(false)} /> : null}
    </>
  );
}
