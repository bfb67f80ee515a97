import Leaf from "lucide-react-native/icons/leaf";
import { View } from "react-native";
import { DevotionTimes } from "@/components/devotion/DevotionTimes";
import { DailyReminderSwitches } from "@/components/reminders/ReminderSettings";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSaveSettings } from "@/lib/db/settings";

export function WelcomeTimesScreen() {
  const save = useSaveSettings();
  return (
    <Screen title="Your times">
      <Text className="pb-1" tone="ink-soft">
        Each devotion is a quote, a reading and a prayer, and takes a few
        minutes. Choose when you would like them; both stay open all day.
      </Text>
      <DevotionTimes />
      <DailyReminderSwitches />
      <Banner
        icon={Leaf}
        message="Either devotion keeps the day, and both make it a full one."
        title="A gentle streak"
      />
      <View className="grow" />
      <Button label="Begin" onPress={() => save({ onboarded: true })} />
    </Screen>
  );
}
