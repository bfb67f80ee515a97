import { formatBadi, formatCivil, toBadi } from "@devotional/almanac";
import { useNavigation } from "@react-navigation/native";
import Compass from "lucide-react-native/icons/compass";
import Settings from "lucide-react-native/icons/settings";
import { PlaceBanner } from "@/components/place/PlaceBanner";
import { DayBanners } from "@/components/today/DayBanners";
import { MonthStrip } from "@/components/today/MonthStrip";
import { NightfallLine } from "@/components/today/NightfallLine";
import { OccasionCards } from "@/components/today/OccasionCards";
import { PassageCard } from "@/components/today/PassageCard";
import { StreakCount } from "@/components/today/StreakCount";
import { useDay } from "@/components/today/useDay";
import { IconButton } from "@/components/ui/icon-button";
import { TabScreen } from "@/components/ui/screen";
import { useMoment } from "@/hooks/useMoment";

export function TodayScreen() {
  const navigation = useNavigation();
  const moment = useMoment();
  const day = useDay();
  const { date, place } = day;
  return (
    <TabScreen
      actions={
        <>
          <StreakCount />

          <IconButton
            icon={Compass}
            label="Qiblih compass"
            onPress={() => navigation.navigate("Qiblih")}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
      barTitle="Today"
      subtitle={formatCivil(date)}
      title={`${formatBadi(toBadi(date))} B.E.`}
    >
      <NightfallLine {...day} />
      <DayBanners {...day} />
      <PlaceBanner place={place} />
      <PassageCard date={date} />

      <OccasionCards moment={moment} />
      <MonthStrip today={date} />
    </TabScreen>
  );
}
