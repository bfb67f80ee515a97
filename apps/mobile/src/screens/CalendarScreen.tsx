import { type BadiMonth, formatBadi, toBadi } from "@devotional/almanac";
import { useNavigation, useNavigationState } from "@react-navigation/native";
import Compass from "lucide-react-native/icons/compass";
import Printer from "lucide-react-native/icons/printer";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { ComingUp } from "@/components/calendar/ComingUp";
import { MonthCard } from "@/components/calendar/MonthCard";
import { NewDayLine } from "@/components/calendar/NewDayLine";
import { YearLists } from "@/components/calendar/YearLists";
import { YearStepper } from "@/components/calendar/YearStepper";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { TabScreen } from "@/components/ui/screen";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useToday } from "@/hooks/useMoment";
import { useScroller } from "@/hooks/useScroller";
import { cn } from "@/lib/theme/cn";

export function CalendarScreen() {
  const navigation = useNavigation();
  const today = useToday();
  // Until the user moves, the grid follows today into each new month.
  const [chosen, setChosen] = useState<BadiMonth | null>(null);
  // Leaving the tab resets it, since Today's streak and beads lead to this month.
  const isCurrentTab = useNavigationState(
    ({ routes, index }) => routes[index]?.name === "Calendar"
  );
  if (chosen && !isCurrentTab) {
    setChosen(null);
  }
  const badiToday = toBadi(today);
  const { year, month } = chosen ?? badiToday;
  const hasLargeText = useHasLargeText();
  const { scrollRef, scrollTo } = useScroller();
  const revealMonth = useCallback(
    (shown: BadiMonth) => {
      setChosen(shown);
      scrollTo(0);
    },
    [scrollTo]
  );

  return (
    <TabScreen
      actions={
        <>
          <IconButton
            icon={Printer}
            label="Print"
            onPress={() => navigation.navigate("Print", { year })}
          />
          <IconButton
            icon={Compass}
            label="Compass"
            onPress={() => navigation.navigate("Qiblih")}
          />
        </>
      }
      scrollRef={scrollRef}
      subtitle={`Today is ${formatBadi(badiToday)}`}
      title="Calendar"
    >
      <NewDayLine />
      <View
        className={cn("gap-3", !hasLargeText && "flex-row items-center pl-1.5")}
      >
        <View className={cn(!hasLargeText && "flex-1")}>
          <YearStepper
            onChange={(next) => setChosen({ year: next, month })}
            year={year}
          />
        </View>
        <Button
          aria-label="Back to today"
          label="Today"
          onPress={() => setChosen(null)}
          variant="outline"
        />
      </View>
      <MonthCard onChange={setChosen} shown={{ year, month }} today={today} />
      {year === badiToday.year && <ComingUp today={today} />}
      <YearLists onShowMonth={revealMonth} year={year} />
    </TabScreen>
  );
}
